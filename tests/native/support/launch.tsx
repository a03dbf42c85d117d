import { cleanupAsync, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { App } from "@/app/app";
import { startApp } from "@/app/start";
import { abandonSession } from "@/packages/store/library/session";
import { listeners } from "@/packages/store/listeners";
import { createAppStore } from "@/packages/store/store";
import { pickersCopy } from "./device";

/** Starts the app on whatever the phone holds, as after it was killed. */
export async function launch() {
  await cleanupAsync();
  listeners.clearListeners();
  abandonSession();
  const store = createAppStore();
  await renderAsync(<App store={store} started={startApp(store)} />);
  await screen.findByRole("tab", { name: "Projects" });
  return store;
}

export async function press(name: string | RegExp, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

/** From Home to the editor. Each file is a name and its content. */
export async function importFiles(files: Record<string, string>) {
  const assets = Object.entries(files).map(([name, content]) => pickersCopy(name, content));
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  await press("Import");
  await press("Choose files");
  await screen.findByRole("button", { name: "Export" });
}

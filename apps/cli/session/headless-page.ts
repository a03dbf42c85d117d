import type { PickedFile, StoredFile } from "@/packages/engine/files";
import { serveOverBridge } from "@/packages/platform/host/bridge/page-end";
import { startWatchedWorker } from "@/packages/platform/host/browser/lifeline";

declare global {
  interface Window {
    /** Adds a file input for Node to fill, which gives the page a file without copying it. */
    addPicker(id: string): HTMLInputElement;
    upload(file: StoredFile, url: string): Promise<void>;
  }
}

window.addPicker = (id) =>
  document.head.appendChild(Object.assign(document.createElement("input"), { id, type: "file" }));

window.upload = async (file, url) => {
  const [folderName, name] = file.split("/");
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(folderName);
  const response = await fetch(url, {
    method: "PUT",
    body: await (await folder.getFileHandle(name)).getFile(),
  });
  if (!response.ok) throw new Error(await response.text());
};

serveOverBridge({
  createWorker: () => startWatchedWorker("/engine/worker.js"),
  adaptInput(input) {
    const file = (input as { file?: PickedFile } | null)?.file;
    if (typeof file?.handle === "string") {
      file.handle = (document.getElementById(file.handle) as HTMLInputElement).files![0];
    }
    return input;
  },
});

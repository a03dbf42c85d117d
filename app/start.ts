import { notifyAboutExports } from "@/packages/components/export/notify";
import { setLanguage } from "@/packages/i18n";
import { keepAppOffline } from "@/packages/platform/offline";
import { startAppListening } from "@/packages/store/listeners";
import { reportError } from "@/packages/store/notices";
import { startStore } from "@/packages/store/start";
import type { AppStore } from "@/packages/store/store";

export async function startApp(store: AppStore): Promise<void> {
  const applyLanguage = (): Promise<void> =>
    setLanguage(store.getState().settings.language).catch((error: unknown) =>
      store.dispatch(reportError(error)),
    );

  keepAppOffline();
  await startStore(store).finally(applyLanguage);
  startAppListening({
    predicate: (_action, now, before) => now.settings.language !== before.settings.language,
    effect: applyLanguage,
  });
  notifyAboutExports();
}

import { useState, type ReactElement } from "react";
import { useTranslation } from "@/packages/i18n";
import { picker } from "@/packages/platform/picker";
import { Button, Dialog, Notice, Text } from "../ui";

/** Why the app asks, and the way to allow it. */
export function PermissionNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const [explains, setExplains] = useState(false);
  return (
    <Notice tone="warning" icon="lock-outline" message={message}>
      <Button
        variant="secondary"
        label={t("common.openSettings")}
        onPress={() => void picker.openSettings().then((opened) => setExplains(!opened))}
      />
      <Dialog visible={explains} title={t("common.openSettings")} onClose={() => setExplains(false)}>
        <Text>{t("import.siteSettings")}</Text>
      </Dialog>
    </Notice>
  );
}

import { setStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { useTranslation } from "@/packages/i18n";
import { Button, type IconName } from "../ui";

const COPIED_MS = 2000;

export function CopyButton({
  text,
  label,
  icon = "content-copy",
}: {
  text: string;
  label: string;
  icon?: IconName;
}): ReactElement {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  async function copy(): Promise<void> {
    setIsCopied(await setStringAsync(text));
    setTimeout(() => setIsCopied(false), COPIED_MS);
  }
  return (
    <Button
      variant="secondary"
      icon={isCopied ? "check" : icon}
      label={isCopied ? t("common.copied") : label}
      onPress={() => void copy()}
    />
  );
}

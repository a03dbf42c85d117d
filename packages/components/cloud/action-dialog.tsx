import type { ReactElement } from "react";
import { useTranslation } from "@/packages/i18n";
import { ConfirmDialog, useAction } from "../ui";
import { Failure } from "./loaded";

interface ActionDialogProps {
  title: string;
  message: string;
  /** The title by default. */
  confirmLabel?: string;
  destructive?: boolean;
  action(): Promise<unknown>;
  onClose(): void;
}

/** Asks first, then stays open until the action has succeeded, or says why it has not. */
export function ActionDialog({ action, onClose, confirmLabel, ...rest }: ActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { busy, error, run } = useAction();
  return (
    <ConfirmDialog
      visible
      {...rest}
      confirmLabel={confirmLabel ?? rest.title}
      cancelLabel={t("cloud.notNow")}
      loading={!!busy}
      onConfirm={() => run("action", () => action().then(onClose))}
      onCancel={onClose}
    >
      <Failure error={error} />
    </ConfirmDialog>
  );
}

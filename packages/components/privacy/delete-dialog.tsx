import type { ReactElement } from "react";
import { useTranslation } from "@/packages/i18n";
import { selectUser } from "@/packages/store/cloud";
import { reportError, toast } from "@/packages/store/notices";
import { deleteEverything } from "@/packages/store/privacy";
import { useAppDispatch, useAppSelector } from "@/packages/store/store";
import { ConfirmDialog, Text, useAction } from "../ui";

export function DeleteDialog({ visible, onClose }: { visible: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectUser) !== null;
  const { busy, run } = useAction();

  async function wipe(): Promise<void> {
    await dispatch(deleteEverything()).then(
      () => dispatch(toast("privacy.deleted")),
      (error: unknown) => dispatch(reportError(error)),
    );
    onClose();
  }

  return (
    <ConfirmDialog
      destructive
      visible={visible}
      title={t("privacy.confirmTitle")}
      message={t(isSignedIn ? "privacy.removesWithAccount" : "privacy.removes")}
      confirmLabel={t("privacy.confirm")}
      loading={!!busy}
      onConfirm={() => run("wipe", wipe)}
      onCancel={() => !busy && onClose()}
    >
      <Text tone="muted">{t("privacy.leaves")}</Text>
      <Text tone="muted">{t("privacy.subscription")}</Text>
    </ConfirmDialog>
  );
}

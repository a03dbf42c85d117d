import { useState, type ReactElement } from "react";
import { useTranslation } from "@/packages/i18n";
import { SANDBOX_BEHAVIOURS, sandboxSet } from "@/packages/store/billing";
import { billingService } from "@/packages/store/billing/actions";
import { useAppDispatch, useAppSelector } from "@/packages/store/store";
import { ChoiceChips, Notice } from "../ui";

export function SandboxNotice({ adjustable = false }: { adjustable?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const behaviour = useAppSelector((state) => state.billing.sandbox);
  const [{ isSandbox }] = useState(() => dispatch(billingService()));
  if (!isSandbox) return null;
  return (
    <>
      <Notice icon="science" message={t("billing.sandbox")} />
      {adjustable && (
        <ChoiceChips
          label={t("billing.sandboxAnswers")}
          options={SANDBOX_BEHAVIOURS.map((value) => ({ value, label: t(`billing.behaviours.${value}`) }))}
          value={behaviour}
          onChange={(value) => dispatch(sandboxSet(value))}
        />
      )}
    </>
  );
}

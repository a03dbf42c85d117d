import { Component, type ReactElement, type ReactNode } from "react";
import { describeError, useTranslation } from "@/packages/i18n";
import { Button } from "./button";
import { EmptyState } from "./status";
import { reloadAppAsync } from "expo";

/** In place of what could not be shown. */
export function Failed({ error, children }: { error: unknown; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="error-outline" title={t("app.failed")} message={describeError(t, error)}>
      {children ?? <Button label={t("app.restart")} onPress={() => void reloadAppAsync()} />}
    </EmptyState>
  );
}

export class FailureBoundary extends Component<{ children: ReactNode }, { error?: unknown }> {
  override state = {};

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override render(): ReactNode {
    return "error" in this.state ? <Failed error={this.state.error} /> : this.props.children;
  }
}

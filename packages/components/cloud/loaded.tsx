import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { describeError, useTranslation } from "@/packages/i18n";
import { Button, Notice, Spinner } from "../ui";

export function Failure({ error, children }: { error: unknown; children?: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  if (error === undefined) return null;
  return (
    <Notice tone="error" message={describeError(t, error)}>
      {children}
    </Notice>
  );
}

/** A reply, or that it is loading, or why it failed with a way to try again. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <Failure error={query.error}>
        <Button
          variant="ghost"
          label={t("common.retry")}
          loading={query.isFetching}
          onPress={() => void query.refetch()}
        />
      </Failure>
    );
  }
  return query.isSuccess ? <>{children(query.data)}</> : <Spinner />;
}

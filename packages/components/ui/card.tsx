import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Text } from "./text";

export function Card({ className, ...rest }: ViewProps): ReactElement {
  return <View className={clsx("rounded-lg bg-surface p-4", className)} {...rest} />;
}

/** A titled group of rows. */
export function Section({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text variant="label" tone="muted" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      <View className="rounded-lg bg-surface px-4 py-1">{children}</View>
    </View>
  );
}

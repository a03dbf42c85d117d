import type { ReactElement } from "react";
import { Icon, Text, Touchable } from "../ui";

export function Tick({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3"
    >
      <Icon name={value ? "check-box" : "check-box-outline-blank"} tone="primary" />
      <Text variant="small" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}

import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { haptics } from "@/packages/platform/haptics";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  disabled?: boolean;
  icon?: IconName;
  /** `radio` inside a group where one is chosen. */
  role?: "button" | "radio";
}

export function Chip({ label, onPress, selected, disabled, icon, role = "button" }: ChipProps): ReactElement {
  const tone = selected ? "onPrimary" : "text";
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...(role === "radio"
        ? { "aria-checked": !!selected }
        : { "aria-pressed": selected, accessibilityState: { selected } })}
      disabled={disabled}
      onPress={() => {
        haptics.tick();
        onPress();
      }}
      className="min-h-11 min-w-11 max-w-full justify-center"
    >
      <View
        className={clsx(
          "min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1",
          selected ? "bg-primary" : "bg-raised",
        )}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="small" tone={tone} className="shrink font-medium">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChoiceChipsProps<Value> {
  label: string;
  /** The label is then only the group's accessible name. */
  hideLabel?: boolean;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange(value: Value): void;
  disabled?: boolean;
}

export function ChoiceChips<Value>(props: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View className="gap-1">
      {!props.hideLabel && (
        <Text variant="label" tone="muted">
          {props.label}
        </Text>
      )}
      <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-x-2">
        {props.options.map(({ value, label, icon }) => (
          <Chip
            key={String(value)}
            role="radio"
            label={label}
            icon={icon}
            selected={value === props.value}
            disabled={props.disabled}
            onPress={() => props.onChange(value)}
          />
        ))}
      </View>
    </View>
  );
}

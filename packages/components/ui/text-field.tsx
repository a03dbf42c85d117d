import { clsx } from "clsx";
import { useState, type ReactElement, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { useColours } from "./theme";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is then the placeholder and the accessible name. */
  hideLabel?: boolean;
  error?: string;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  icon,
  className,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps): ReactElement {
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  return (
    <View className={clsx("gap-1", className)}>
      {!hideLabel && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      <View
        className={clsx(
          "flex-row items-center gap-2 rounded-md border bg-raised px-3",
          error ? "border-error" : focused ? "border-primary" : "border-transparent",
        )}
      >
        {icon && <Icon name={icon} size={20} tone="muted" />}
        <TextInput
          aria-label={label}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colours.muted}
          selectionColor={colours.primary}
          textAlignVertical={rest.multiline ? "top" : "center"}
          className={clsx(
            "web:outline-none min-w-0 flex-1 py-2 text-[16px] text-text",
            rest.multiline ? "min-h-24" : "min-h-11",
          )}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
      </View>
      {!!error && (
        <Text variant="small" tone="error" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

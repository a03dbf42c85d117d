import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Switch } from "react-native-paper";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const ROW = "min-h-12 flex-row items-center gap-3 py-2";

interface ListRowProps {
  title: string;
  detail?: string;
  /** Shown at the row's end. */
  value?: string;
  icon?: IconName;
  onPress?(): void;
  destructive?: boolean;
  disabled?: boolean;
  /** In place of the arrow at the row's end. */
  children?: ReactNode;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, detail, value, icon, onPress, destructive, disabled, children } = props;
  const content = (
    <>
      {icon && <Icon name={icon} tone={destructive ? "error" : onPress ? "primary" : "muted"} />}
      <View className="flex-1">
        <Text tone={destructive ? "error" : "text"}>{title}</Text>
        {detail !== undefined && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="small" tone="muted" className="max-w-[50%]">
          {value}
        </Text>
      )}
      {children === undefined ? onPress && <Icon name="navigate-next" tone="muted" /> : children}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Touchable className={ROW} onPress={onPress} disabled={disabled}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ label, detail, value, onChange, disabled }: SwitchRowProps): ReactElement {
  return (
    <ListRow title={label} detail={detail}>
      <Switch aria-label={label} value={value} onValueChange={onChange} disabled={disabled} hitSlop={12} />
    </ListRow>
  );
}

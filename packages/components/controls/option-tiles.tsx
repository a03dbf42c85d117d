import { clsx } from "clsx";
import { memo, useLayoutEffect, useRef, type ReactElement, type ReactNode, type RefObject } from "react";
import { Image, View } from "react-native";
import { haptics } from "@/packages/platform/haptics";
import { Icon, Text, Touchable, type IconName } from "../ui";
import { ChoiceRow } from "./choice-row";

interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  imageUrl?: string;
  picture?: ReactNode;
}

export interface OptionTilesProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

interface OptionTileProps extends Option<unknown> {
  chosen: boolean;
  choose: RefObject<(value: unknown) => void>;
}

/** A panel renders on every step of a slider, which changes none of its tiles. */
const OptionTile = memo(function OptionTile({ chosen, choose, ...option }: OptionTileProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={chosen}
      className="w-[70px] items-center gap-1 py-1"
      onPress={() => {
        haptics.tick();
        choose.current(option.value);
      }}
    >
      <View
        className={clsx(
          "h-14 w-full items-center justify-center overflow-hidden rounded-lg border-2",
          chosen ? "border-primary bg-primarySoft" : "border-transparent bg-raised",
        )}
      >
        {option.imageUrl ? (
          <Image
            aria-hidden
            source={{ uri: option.imageUrl }}
            fadeDuration={0}
            style={{ width: "100%", height: "100%" }}
          />
        ) : (
          (option.picture ??
          (option.icon && <Icon name={option.icon} size={24} tone={chosen ? "primary" : "text"} />))
        )}
      </View>
      <Text variant="caption" tone={chosen ? "primary" : "muted"} numberOfLines={2} className="text-center">
        {option.label}
      </Text>
    </Touchable>
  );
});

/** Choices as pictures or icons. */
export function OptionTiles<Value>({
  label,
  options,
  value,
  onChange,
}: OptionTilesProps<Value>): ReactElement {
  const choose = useRef(onChange as (value: unknown) => void);
  useLayoutEffect(() => void (choose.current = onChange as typeof choose.current));
  return (
    <ChoiceRow label={label}>
      {options.map((option) => (
        <OptionTile key={String(option.value)} {...option} chosen={option.value === value} choose={choose} />
      ))}
    </ChoiceRow>
  );
}

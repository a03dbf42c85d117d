import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { Image, View } from "react-native";
import { haptics } from "@/packages/platform/haptics";
import { Icon, Text, Touchable, type IconName } from "../ui";
import { ChoiceRow } from "./choice-row";

export interface OptionTilesProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly {
    value: Value;
    label: string;
    icon?: IconName;
    imageUrl?: string;
    picture?: ReactNode;
  }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Choices as pictures or icons. */
export function OptionTiles<Value>({
  label,
  options,
  value,
  onChange,
}: OptionTilesProps<Value>): ReactElement {
  return (
    <ChoiceRow label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            className="w-[70px] items-center gap-1 py-1"
            onPress={() => {
              haptics.tick();
              onChange(option.value);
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
            <Text
              variant="caption"
              tone={chosen ? "primary" : "muted"}
              numberOfLines={2}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ChoiceRow>
  );
}

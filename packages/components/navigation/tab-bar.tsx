import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import { haptics } from "@/packages/platform/haptics";
import { Icon, Text, Touchable, useIsWide } from "../ui";

/** Along the bottom on a phone, and a sidebar where there is room. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const tabs = state.routes.map(({ key, name }, index) => {
    const { title, tabBarIcon } = descriptors[key].options;
    const focused = index === state.index;
    return (
      <Touchable
        key={key}
        role="tab"
        aria-label={title}
        aria-selected={focused}
        onPress={() => {
          haptics.tick();
          navigation.navigate(name);
        }}
        className={clsx(
          "items-center",
          isWide ? "min-h-11 flex-row gap-3 rounded-md px-3" : "min-h-14 flex-1 justify-center gap-0.5 px-1",
          isWide && (focused ? "bg-primarySoft" : "web:hover:bg-raised"),
        )}
      >
        {tabBarIcon?.({ focused, color: "", size: 24 })}
        <Text
          variant={isWide ? "label" : "caption"}
          tone={focused ? "primary" : "muted"}
          numberOfLines={1}
          className="shrink font-medium"
        >
          {title}
        </Text>
      </Touchable>
    );
  });

  if (!isWide) {
    return (
      <View
        role="tablist"
        className="flex-row border-t border-border bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        {tabs}
      </View>
    );
  }
  return (
    <View className="bg-surface" style={{ paddingTop: insets.top, paddingLeft: insets.left }}>
      <View className="w-[220px] gap-5 px-3 py-6">
        <View className="flex-row items-center gap-3 px-2">
          <View className="h-8 w-8 items-center justify-center rounded-lg bg-primary">
            <Icon name="play-arrow" tone="onPrimary" />
          </View>
          <Text className="shrink font-bold">{t("app.name")}</Text>
        </View>
        <View role="tablist" className="gap-1">
          {tabs}
        </View>
      </View>
    </View>
  );
}

import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslation } from "@/packages/i18n";
import { IconButton } from "./button";
import { Text } from "./text";

interface ScreenProps {
  title: string;
  /** Beside the title. */
  actions?: ReactNode;
  /** The main action, which stays in reach while the rest scrolls. */
  footer?: ReactNode;
  /** False where the content is a list that scrolls by itself; it then gets the full width, with no padding. */
  scroll?: boolean;
  children: ReactNode;
}

/** A tab gets a large title; any other screen a bar with Back. */
export function Screen({ title, actions, footer, scroll = true, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = navigation.getState()?.type === "tab";
  const column = clsx("w-full self-center", scroll && "max-w-2xl");
  const goBack = (): void => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate("Tabs"));
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: isTab ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View
        className={clsx(column, "flex-row items-center gap-1", isTab ? "px-5 pb-3 pt-5" : "min-h-14 px-2")}
      >
        {!isTab && <IconButton icon="arrow-back" label={t("common.back")} onPress={goBack} />}
        <Text variant={isTab ? "title" : "section"} aria-level={1} numberOfLines={2} className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={clsx(column, "grow gap-6 px-5 pb-6 pt-2")}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View className="w-full max-w-2xl gap-2 self-center px-5 py-3">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

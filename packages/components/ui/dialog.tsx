import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslation } from "@/packages/i18n";
import { Button } from "./button";
import { Direction } from "./direction";
import { Text } from "./text";
import { ThemeScope } from "./theme";

interface DialogProps {
  visible: boolean;
  title: string;
  /** Escape, Android's back button, or a press outside. */
  onClose(): void;
  /** Left out, there is one Close button. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Dialog({ visible, title, onClose, actions, children }: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Direction>
          <View
            className="absolute inset-0 bg-black/60"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <KeyboardAvoidingView
            behavior="padding"
            pointerEvents="box-none"
            style={[styles.centre, { marginTop: insets.top + 20, marginBottom: insets.bottom + 20 }]}
          >
            <View className="w-full max-w-md shrink gap-3 rounded-xl bg-surface py-5">
              <Text variant="section" numberOfLines={3} className="px-5">
                {title}
              </Text>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5">
                {children}
              </ScrollView>
              <View className="flex-row flex-wrap justify-end gap-2 px-5 pt-1">
                {actions ?? <Button variant="ghost" label={t("common.close")} onPress={onClose} />}
              </View>
            </View>
          </KeyboardAvoidingView>
        </Direction>
      </ThemeScope>
    </Modal>
  );
}

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  confirmDisabled?: boolean;
  loading?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button variant="ghost" label={props.cancelLabel ?? t("common.cancel")} onPress={props.onCancel} />
      <Button
        variant={props.destructive ? "destructive" : "primary"}
        label={props.confirmLabel}
        disabled={props.confirmDisabled}
        loading={props.loading}
        onPress={props.onConfirm}
      />
    </>
  );
  return (
    <Dialog visible={props.visible} title={props.title} onClose={props.onCancel} actions={actions}>
      {props.message !== undefined && <Text tone="muted">{props.message}</Text>}
      {props.children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 20 },
});

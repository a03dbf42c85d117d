import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "@/packages/i18n";
import { selectUser } from "@/packages/store/cloud";
import { useAppSelector } from "@/packages/store/store";
import { Button, EmptyState } from "../ui";

/** A link can lead a guest to any screen. */
export function SignedInOnly({ message, children }: { message?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useAppSelector(selectUser)) return <>{children}</>;
  return (
    <EmptyState icon="account-circle" title={message ?? t("errors.cloud.signInRequired")}>
      <Button icon="login" label={t("cloud.signIn.title")} onPress={() => navigation.navigate("SignIn")} />
    </EmptyState>
  );
}

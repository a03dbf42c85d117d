import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "@/packages/i18n";
import { selectUser } from "@/packages/store/cloud";
import { useAppSelector } from "@/packages/store/store";
import { ListRow, Notice } from "../ui";

export function AccountRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  return (
    <>
      <ListRow
        icon="account-circle"
        title={t(user ? "cloud.account" : "cloud.signIn.title")}
        detail={user?.displayName}
        onPress={() => (user ? navigation.navigate("Account") : navigation.navigate("SignIn"))}
      />
      <ListRow icon="group-add" title={t("cloud.join.title")} onPress={() => navigation.navigate("Join")} />
    </>
  );
}

export function ContentPolicy(): ReactElement {
  const { t } = useTranslation();
  return <Notice icon="policy" title={t("cloud.policy.title")} message={t("cloud.policy.text")} />;
}

import { createURL } from "expo-linking";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { groupedCode } from "@/packages/api/codes";
import { MEMBER_ROLES, type MemberRole } from "@/packages/api/shapes";
import { useFormat, useTranslation } from "@/packages/i18n";
import { callApi } from "@/packages/store/cloud";
import { useAppDispatch, type AppThunk } from "@/packages/store/store";
import { Button, Card, ChoiceChips, Text, useAction } from "../ui";
import { CodeText } from "./code-text";
import { CopyButton } from "./copy-button";
import { Failure, Loaded } from "./loaded";
import { reload, useApi } from "./queries";
import { JOIN_PATH } from "./routes";

/** The owner makes, copies and revokes a project's invites. */
export function Invites({ projectId: id }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { busy, error, run } = useAction();
  const [role, setRole] = useState<MemberRole>("editor");
  const query = useApi("invites", { id });
  const change = (name: string, request: AppThunk<Promise<unknown>>): void =>
    run(name, () => dispatch(request).then(() => reload("invites")));
  return (
    <View className="gap-3">
      <ChoiceChips
        label={t("cloud.invite.role")}
        options={MEMBER_ROLES.map((value) => ({ value, label: t(`cloud.roles.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      <Button
        icon="person-add"
        label={t("cloud.invite.create")}
        loading={busy === "create"}
        onPress={() => change("create", callApi("invite", { id, body: { role } }))}
      />
      <Failure error={error} />
      <Loaded query={query}>
        {(invites) =>
          [...invites].reverse().map(({ code, role, expiresAt }) => (
            <Card key={code} className="gap-1">
              <View className="flex-row flex-wrap items-center justify-between">
                <CodeText code={code} />
                <Button
                  variant="ghost"
                  label={t("cloud.invite.revoke")}
                  loading={busy === code}
                  onPress={() => change(code, callApi("revokeInvite", { id, code }))}
                />
              </View>
              <Text variant="small" tone="muted">
                {t("cloud.invite.until", {
                  role: t(`cloud.roles.${role}`),
                  date: format.date(Date.parse(expiresAt)),
                })}
              </Text>
              <View className="flex-row flex-wrap gap-2 pt-2">
                <CopyButton
                  icon="link"
                  label={t("cloud.invite.copyLink")}
                  text={createURL(`${JOIN_PATH}/${groupedCode(code)}`)}
                />
                <CopyButton label={t("cloud.invite.copyCode")} text={groupedCode(code)} />
              </View>
            </Card>
          ))
        }
      </Loaded>
    </View>
  );
}

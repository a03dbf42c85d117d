import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { tidyCode } from "@/packages/api/codes";
import { SignedInOnly } from "@/packages/components/cloud/signed-in-only";
import type { ScreenProps } from "@/packages/components/navigation/routes";
import { Button, Screen, Text, TextField, useAction } from "@/packages/components/ui";
import { describeError, useTranslation } from "@/packages/i18n";
import { joinProject } from "@/packages/store/cloud";
import { useAppDispatch } from "@/packages/store/store";

export function JoinScreen({ navigation, route }: ScreenProps<"Join">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState<string>();
  const { busy, error, run } = useAction();
  const text = typed ?? route.params?.code ?? "";
  const code = tidyCode(text);

  // A link never joins by itself, since joining shows the user's name to the project's people.
  function join(): void {
    if (code)
      run("join", async () => navigation.replace("Editor", { projectId: await dispatch(joinProject(code)) }));
  }

  return (
    <Screen title={t("cloud.join.title")}>
      <SignedInOnly message={t("cloud.join.signIn")}>
        <View className="gap-3">
          <TextField
            label={t("cloud.join.field")}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            value={text}
            error={error === undefined ? undefined : describeError(t, error)}
            onChangeText={setTyped}
            onSubmitEditing={join}
          />
          <Button
            icon="group-add"
            label={t("cloud.join.action")}
            disabled={!code}
            loading={!!busy}
            onPress={join}
          />
          <Text variant="small" tone="muted">
            {t("cloud.invite.mediaNote")}
          </Text>
        </View>
      </SignedInOnly>
    </Screen>
  );
}

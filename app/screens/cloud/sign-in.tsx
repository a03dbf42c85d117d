import { maybeCompleteAuthSession } from "expo-web-browser";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { failedBecause } from "@/packages/api/api-error";
import { ContentPolicy } from "@/packages/components/cloud";
import { Failure, Loaded } from "@/packages/components/cloud/loaded";
import { usePublicApi } from "@/packages/components/cloud/queries";
import { ServerAddressField, SignInForm, type Grant } from "@/packages/components/cloud/sign-in-form";
import type { ScreenProps } from "@/packages/components/navigation/routes";
import { Button, Screen, Spinner, Text, useAction } from "@/packages/components/ui";
import { useTranslation } from "@/packages/i18n";
import { ownOrigin } from "@/packages/platform/origin";
import { selectServerAddress, selectUser, signIn } from "@/packages/store/cloud";
import { useAppDispatch, useAppSelector } from "@/packages/store/store";

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const baseUrl = useAppSelector(selectServerAddress);
  const isSignedIn = useAppSelector(selectUser) !== null;
  const query = usePublicApi(baseUrl, "signInMethod", {}, { enabled: !!baseUrl });
  const { busy, error, run } = useAction();

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  async function finish(asked: Promise<Grant | undefined>): Promise<void> {
    const grant = await asked;
    if (grant) await dispatch(signIn(grant, route.params?.saveProjectId));
  }

  return (
    <Screen title={t("cloud.signIn.title")}>
      <Text>{t("cloud.signIn.why")}</Text>
      <View className="gap-3">
        {!ownOrigin && <ServerAddressField />}
        <Failure error={error}>
          {failedBecause(error, "suspended") && (
            <Button
              variant="ghost"
              label={t("privacy.title")}
              onPress={() => navigation.navigate("YourData")}
            />
          )}
        </Failure>
        {!!baseUrl && (
          <Loaded query={query}>
            {(method) => (
              <SignInForm
                method={method}
                isBusy={!!busy}
                onGrant={(asked) => run("signIn", () => finish(asked))}
              />
            )}
          </Loaded>
        )}
      </View>
      <ContentPolicy />
    </Screen>
  );
}

/** In a browser's popup it hands the code to the app, which closes it. A phone has the code already. */
export function SignedInScreen({ navigation }: ScreenProps<"SignedIn">): ReactElement {
  useEffect(() => {
    if (maybeCompleteAuthSession().type !== "success") navigation.goBack();
  }, [navigation]);
  return <Spinner />;
}

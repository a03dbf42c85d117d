import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { tidyCode } from "@/packages/api/codes";
import { OwnDeletion, ReceiptState } from "@/packages/components/cloud/receipt";
import { ServerAddressField } from "@/packages/components/cloud/sign-in-form";
import { Button, Card, Screen, TextField } from "@/packages/components/ui";
import { useTranslation } from "@/packages/i18n";
import { keepDeletion, selectServerAddress } from "@/packages/store/cloud";
import { useAppDispatch, useAppSelector } from "@/packages/store/store";

export function ReceiptScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const baseUrl = useAppSelector(selectServerAddress);
  const deletion = useAppSelector((state) => state.account.deletion);
  const [needsAddress] = useState(!baseUrl);
  const [text, setText] = useState("");
  const [code, setCode] = useState("");
  const check = (): void => setCode(tidyCode(text));
  return (
    <Screen title={t("cloud.receipt.title")}>
      {deletion && (
        <Card className="gap-3">
          <OwnDeletion deletion={deletion} />
          {deletion.state !== "pending" && (
            <Button
              variant="ghost"
              label={t("cloud.receipt.forget")}
              onPress={() => void dispatch(keepDeletion(null))}
            />
          )}
        </Card>
      )}
      <View className="gap-3">
        {needsAddress && <ServerAddressField />}
        <TextField
          label={t("cloud.receipt.code")}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          onSubmitEditing={check}
        />
        <Button
          variant="secondary"
          label={t("cloud.receipt.check")}
          disabled={!baseUrl || !tidyCode(text)}
          onPress={check}
        />
        {!!code && <ReceiptState baseUrl={baseUrl} code={code} />}
      </View>
    </Screen>
  );
}

import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { LANGUAGES, useTranslation } from "@/packages/i18n";
import { languageChosen } from "@/packages/store/settings";
import { useAppDispatch, useAppSelector } from "@/packages/store/store";
import { Dialog, Icon, ListRow, Text, Touchable } from "../ui";

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.settings.language);
  const [isOpen, setIsOpen] = useState(false);
  const choices = [{ code: null, name: t("settings.deviceLanguage") }, ...LANGUAGES];
  return (
    <>
      <ListRow
        icon="language"
        title={t("settings.language")}
        value={choices.find(({ code }) => code === chosen)?.name}
        onPress={() => setIsOpen(true)}
      />
      <Dialog visible={isOpen} title={t("settings.language")} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t("settings.language")}>
          {choices.map(({ code, name }) => (
            <Touchable
              key={code}
              role="radio"
              aria-checked={code === chosen}
              className="min-h-11 flex-row items-center justify-between gap-3"
              onPress={() => {
                dispatch(languageChosen(code));
                setIsOpen(false);
              }}
            >
              <Text tone={code === chosen ? "primary" : "text"}>{name}</Text>
              {code === chosen && <Icon name="check" tone="primary" />}
            </Touchable>
          ))}
        </View>
      </Dialog>
    </>
  );
}

import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import { ChoiceChips } from "../../ui";
import { Histogram, Trace } from "./scope-views";

const SCOPES = ["histogram", "waveform", "vectorscope"] as const;
const HEIGHT_PT = 200;

export function ScopesPanel(): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>("histogram");
  return (
    <View className="gap-2">
      <ChoiceChips
        hideLabel
        label={t("tools.scopes.name")}
        options={SCOPES.map((value) => ({ value, label: t(`scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      {scope === "histogram" ? <Histogram height={HEIGHT_PT} /> : <Trace scope={scope} height={HEIGHT_PT} />}
    </View>
  );
}

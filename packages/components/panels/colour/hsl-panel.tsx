import { clsx } from "clsx";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import { BAND_HUES, HUE_BANDS, type BandChange, type hsl, type HueBand } from "@/packages/tools/colour/hsl";
import { Slider } from "../../controls";
import { Touchable } from "../../ui";
import type { PanelProps } from "../panel";
import { hueColour } from "./colour-wheel";

export function HslPanel({ values, change, commit }: PanelProps<typeof hsl.params>): ReactElement {
  const { t } = useTranslation();
  const [band, setBand] = useState<HueBand>("red");
  const hue = BAND_HUES[band];
  const slider = (
    name: keyof BandChange,
    label: string,
    gradient: [string, string, ...string[]],
  ): ReactElement => (
    <Slider
      label={t(label)}
      value={values[band][name]}
      min={-100}
      max={100}
      gradient={gradient}
      onChange={(value) => change({ [band]: { ...values[band], [name]: value } })}
      onCommit={commit}
    />
  );
  return (
    <View>
      <View role="radiogroup" aria-label={t("controls.hue")} className="flex-row flex-wrap justify-between">
        {HUE_BANDS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={t(`tools.hsl.params.${option}`)}
            aria-checked={option === band}
            className={clsx(
              "h-11 w-11 rounded-full border-2 p-1",
              option === band ? "border-primary" : "border-transparent",
            )}
            onPress={() => setBand(option)}
          >
            <View className="flex-1 rounded-full" style={{ backgroundColor: hueColour(BAND_HUES[option]) }} />
          </Touchable>
        ))}
      </View>
      {slider("hue", "controls.hue", [hueColour(hue - 40), hueColour(hue), hueColour(hue + 40)])}
      {slider("saturation", "controls.saturation", ["#808080", hueColour(hue, 100)])}
      {slider("lightness", "controls.brightness", ["#000000", hueColour(hue), "#ffffff"])}
    </View>
  );
}

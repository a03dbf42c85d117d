import { clsx } from "clsx";
import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import { IconButton, Text, TextField, Touchable } from "../ui";
import { hexOfHsv, hsvOfHex, type Hsv } from "./hsv";
import { Slider } from "./slider";

export interface ColourFieldProps {
  label: string;
  /** `#rrggbb` */
  value: string;
  swatches?: readonly string[];
  onChange(value: string): void;
  onCommit?(): void;
  /** Before the swatches: an eyedropper, for one. */
  children?: ReactNode;
}

const SWATCHES = [
  "#ffffff",
  "#000000",
  "#facc15",
  "#f97316",
  "#ef4444",
  "#ec4899",
  "#8b5cf6",
  "#3b82f6",
  "#06b6d4",
  "#22c55e",
];
const HUES = ["#ff0000", "#ffff00", "#00ff00", "#00ffff", "#0000ff", "#ff00ff", "#ff0000"] as const;

function Mixer({ value, onChange, onCommit }: ColourFieldProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  // Grey has no hue and black no saturation, so the sliders remember what the colour cannot.
  const [mixed, setMixed] = useState(() => hsvOfHex(value));
  const hsv = hexOfHsv(mixed) === value ? mixed : hsvOfHex(value);
  const slider = (name: keyof Hsv, max: number, gradient?: typeof HUES): ReactElement => (
    <Slider
      label={t(`controls.${name}`)}
      value={hsv[name]}
      min={0}
      max={max}
      gradient={gradient ?? [hexOfHsv({ ...hsv, [name]: 0 }), hexOfHsv({ ...hsv, [name]: max })]}
      onChange={(amount) => {
        setMixed({ ...hsv, [name]: amount });
        onChange(hexOfHsv({ ...hsv, [name]: amount }));
      }}
      onCommit={onCommit}
    />
  );
  return (
    <View className="pb-2">
      {slider("hue", 360, HUES)}
      {slider("saturation", 100)}
      {slider("brightness", 100)}
      <TextField
        hideLabel
        label={t("controls.hex")}
        value={typed ?? value}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(text) => {
          setTyped(text);
          const digits = /^#?([0-9a-f]{6})$/i.exec(text.trim())?.[1];
          if (digits) onChange(`#${digits.toLowerCase()}`);
        }}
        onBlur={() => {
          setTyped(null);
          onCommit?.();
        }}
      />
    </View>
  );
}

export function ColourField(props: ColourFieldProps): ReactElement {
  const { label, swatches = SWATCHES, onChange, onCommit, children } = props;
  const value = props.value.toLowerCase();
  const { t } = useTranslation();
  const [mixing, setMixing] = useState(false);
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Text variant="small" tone="muted" numberOfLines={2} className="w-[23%] leading-4">
          {label}
        </Text>
        {children}
        <ScrollView horizontal showsHorizontalScrollIndicator={false} className="flex-1">
          <View role="radiogroup" aria-label={label} className="flex-row">
            {(swatches.includes(value) ? swatches : [value, ...swatches]).map((colour) => (
              <Touchable
                key={colour}
                role="radio"
                aria-label={colour}
                aria-checked={colour === value}
                className="h-11 w-11 items-center justify-center"
                onPress={() => {
                  onChange(colour);
                  onCommit?.();
                }}
              >
                <View
                  className={clsx(
                    "rounded-full border-2 p-0.5",
                    colour === value ? "border-primary" : "border-transparent",
                  )}
                >
                  <View
                    className="h-7 w-7 rounded-full border border-muted"
                    style={{ backgroundColor: colour }}
                  />
                </View>
              </Touchable>
            ))}
          </View>
        </ScrollView>
        <IconButton
          icon="palette"
          label={t("controls.mix")}
          selected={mixing}
          onPress={() => setMixing(!mixing)}
        />
      </View>
      {mixing && <Mixer {...props} value={value} />}
    </View>
  );
}

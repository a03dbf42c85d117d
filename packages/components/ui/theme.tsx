import { clsx } from "clsx";
import { vars } from "nativewind";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { DefaultTheme, ThemeProvider, useTheme, type MD3Theme } from "react-native-paper";
import { palettes } from "@/theme.config";

export type Scheme = keyof typeof palettes;
export type Colours = (typeof palettes)[Scheme];
/** Colours that come with a soft ground of their own. */
export type Tint = "primary" | "ai" | "success" | "warning" | "error";
export type Tone = Tint | "text" | "muted" | "onPrimary";

const WIDE_FROM_PT = 768;
const SCROLL_BARS = { light: "web:[color-scheme:light]", dark: "web:[color-scheme:dark]" };

function paperTheme(scheme: Scheme): MD3Theme {
  const colours = palettes[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    roundness: 2,
    colors: {
      ...DefaultTheme.colors,
      primary: colours.primary,
      onPrimary: colours.onPrimary,
      primaryContainer: colours.primarySoft,
      onPrimaryContainer: colours.primary,
      secondaryContainer: colours.primarySoft,
      onSecondaryContainer: colours.primary,
      background: colours.background,
      onBackground: colours.text,
      surface: colours.surface,
      onSurface: colours.text,
      surfaceVariant: colours.raised,
      onSurfaceVariant: colours.muted,
      outline: colours.muted,
      outlineVariant: colours.border,
      error: colours.error,
    },
  };
}

function colourVariables(colours: Colours): ReturnType<typeof vars> {
  const channels = (hex: string): string =>
    [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");
  return vars(
    Object.fromEntries(Object.entries(colours).map(([name, hex]) => [`--colour-${name}`, channels(hex)])),
  );
}

export const paperThemes: Record<Scheme, MD3Theme> = {
  light: paperTheme("light"),
  dark: paperTheme("dark"),
};
const variables = { light: colourVariables(palettes.light), dark: colourVariables(palettes.dark) };

export function useScheme(): Scheme {
  return useTheme().dark ? "dark" : "light";
}

export function useColours(): Colours {
  return palettes[useScheme()];
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM_PT;
}

interface ThemeScopeProps {
  /** Left out, the scheme around it is carried on, which whatever is drawn in a portal needs. */
  scheme?: Scheme;
  className?: string;
  children?: ReactNode;
}

export function ThemeScope({ scheme, className = "flex-1", children }: ThemeScopeProps): ReactElement {
  const inherited = useScheme();
  const chosen = scheme ?? inherited;
  return (
    <ThemeProvider theme={paperThemes[chosen]}>
      <View
        className={clsx(className, SCROLL_BARS[chosen])}
        style={variables[chosen]}
        pointerEvents="box-none"
      >
        {children}
      </View>
    </ThemeProvider>
  );
}

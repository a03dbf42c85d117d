import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { MediaAsset } from "@/packages/timeline/schema";

export const THEMES = ["system", "light", "dark"] as const;

interface SettingsState {
  /** Null follows the device. */
  language: string | null;
  theme: (typeof THEMES)[number];
  /** Choices that carry over between projects. */
  remembered: Record<string, unknown>;
  /** Media that carries over, such as the user's logo. Its file is kept while it is named here. */
  rememberedAssets: Record<string, MediaAsset | undefined>;
}

const initialState: SettingsState = { language: null, theme: "system", remembered: {}, rememberedAssets: {} };

const slice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<string | null>) {
      state.language = payload;
    },
    themeChosen(state, { payload }: PayloadAction<SettingsState["theme"]>) {
      state.theme = payload;
    },
    remember(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state.remembered[payload.key] = payload.value;
    },
    rememberAsset(state, { payload }: PayloadAction<{ key: string; asset: MediaAsset | undefined }>) {
      state.rememberedAssets[payload.key] = payload.asset;
    },
  },
});

export const settingsReducer = slice.reducer;
export const { languageChosen, themeChosen, remember, rememberAsset } = slice.actions;

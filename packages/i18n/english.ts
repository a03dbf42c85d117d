import coreWords from "./locales/en/core.json";
import shellWords from "./locales/en/shell.json";
import editorWords from "./locales/en/editor.json";
import renderWords from "./locales/en/render.json";
import importWords from "./locales/en/import.json";
import pictureWords from "./locales/en/picture.json";
import soundWords from "./locales/en/sound.json";
import looksWords from "./locales/en/looks.json";
import cloudWords from "./locales/en/cloud.json";
import graphicsWords from "./locales/en/graphics.json";
import aiWords from "./locales/en/ai.json";

export const english = {
  ...coreWords,
  ...shellWords,
  ...editorWords,
  ...renderWords,
  ...importWords,
  ...pictureWords,
  ...soundWords,
  ...looksWords,
  ...cloudWords,
  ...graphicsWords,
  ...aiWords,
};

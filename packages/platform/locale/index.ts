export { applyLanguage, deviceLanguageTags } from "./locale";

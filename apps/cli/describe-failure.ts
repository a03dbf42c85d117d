import english from "@/packages/i18n/locales/en.json";
import { EditorError } from "@/packages/timeline/errors";
import { SourceError } from "./render/render-project";

/** One line, in the app's own English words. */
export function describeFailure(thrown: unknown): string {
  if (thrown instanceof SourceError) return `${thrown.path}: ${describeFailure(thrown.cause)}`;
  const words = thrown instanceof EditorError && (english as Record<string, string>)[`errors.${thrown.code}`];
  const text = words
    ? words.replace(/\{\{(\w+)[^}]*\}\}/g, (_token, name: string) => String(thrown.details[name] ?? ""))
    : ((thrown as Error).message ?? String(thrown));
  return text.replace(/\s*\n\s*/g, " ").trim();
}

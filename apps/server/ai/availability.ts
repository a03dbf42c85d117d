import type { AiFeature } from "@/packages/api/ai-features";
import type { AiAvailability } from "@/packages/api/ai/results";
import type { Abilities, Engine } from "./engines/abilities";
import { FEATURES } from "./features";

export function availabilityOf(feature: AiFeature, abilities: Abilities): AiAvailability {
  const { needs } = FEATURES[feature];
  const missing = [...needs, "media" as const]
    .map((ability) => abilities[ability])
    .find((found) => typeof found === "string");
  if (missing) return { available: false, missing };
  const engines = (needs.length > 0 ? needs : ["media" as const]).map(
    (ability) => abilities[ability] as Engine,
  );
  const languagesOf = (ability: "transcribe" | "speak"): string[] | undefined =>
    needs.includes(ability) ? (abilities[ability] as Engine).languages : undefined;
  const names = [...new Set(engines.map(({ name }) => name))];
  if (!needs.includes("translate")) {
    // A cloned voice speaks the model server's languages, whatever recognised the sample.
    const languages = needs.includes("cloneVoice")
      ? undefined
      : (languagesOf("transcribe") ?? languagesOf("speak"));
    return { available: true, engines: names, languages };
  }
  const [heard, voiced] = [languagesOf("transcribe"), languagesOf("speak")];
  const { pairs } = abilities.translate as Engine;
  if (!pairs) return { available: true, engines: names, languages: heard, toLanguages: voiced };
  const usable = Object.keys(pairs)
    .map((pair) => pair.split("-"))
    .filter(([from, to]) => (heard?.includes(from) ?? true) && (voiced?.includes(to) ?? true));
  if (usable.length === 0) return { available: false, missing: "setup" };
  const [languages, toLanguages] = [0, 1].map((side) => [...new Set(usable.map((pair) => pair[side]))]);
  return { available: true, engines: names, languages, toLanguages };
}

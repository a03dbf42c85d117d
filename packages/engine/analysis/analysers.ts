import type { Analyser } from "./analyser";

export const footageAnalysers: Analyser[] = [];

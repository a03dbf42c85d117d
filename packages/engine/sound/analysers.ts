import type { Analyser } from "../analysis/analyser";

export const soundAnalysers: Analyser[] = [];

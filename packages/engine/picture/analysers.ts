import type { Analyser } from "../analysis/analyser";

export const pictureAnalysers: Analyser[] = [];

// This brings in the tool catalogue. Code that Home loads imports ./slice alone.
export * from "./run-edit";
export * from "./selectors";
export * from "./slice";

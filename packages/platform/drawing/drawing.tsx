// For TypeScript only: the bundler picks the .web or .native twin.
export * from "./drawing.web";

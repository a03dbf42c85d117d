/** Files served beside the browser's engine, by their name there, with their paths from the project's root. */
export const ENGINE_RESOURCES: Record<string, string> = {};

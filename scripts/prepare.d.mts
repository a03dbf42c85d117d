export function prepare(targetNames: ("engine" | "web")[]): Promise<void>;

/** On a phone, only the engine can tell what its web view has. */
export function missingAbilities(): string[] {
  return [];
}

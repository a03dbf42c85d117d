export function SafeArea(): null {
  return null;
}

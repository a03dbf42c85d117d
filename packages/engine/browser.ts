/** For faults that Firefox's frames and decoders give no sign of. */
export function isFirefox(): boolean {
  return navigator.userAgent.includes("Firefox/");
}

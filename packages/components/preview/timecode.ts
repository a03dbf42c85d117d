const twoDigits = (value: number): string => String(value).padStart(2, "0");

/** 0:07, 1:02:03. In the same digits in every language, as the timeline's direction is. */
export function clockTime(seconds: number): string {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

/** To the hundredth of a second, which tells any two frames apart: 0:07.40. */
export function timecode(timeMs: number): string {
  const hundredths = Math.max(0, Math.round(timeMs / 10));
  return `${clockTime(Math.floor(hundredths / 100))}.${twoDigits(hundredths % 100)}`;
}

import { frameOnScreen } from "@/packages/timeline/time";

const twoDigits = (value: number): string => String(value).padStart(2, "0");

/** 0:07, 1:02:03. In the same digits in every language, as the timeline's direction is. */
export function clockTime(seconds: number): string {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

/** The clock time, then the frame within that second: 0:07.12. */
export function timecode(timeMs: number, fps: number): string {
  const frame = Math.max(0, frameOnScreen(timeMs, fps));
  return `${clockTime(Math.floor(frame / fps))}.${twoDigits(frame % fps)}`;
}

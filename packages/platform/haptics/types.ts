export interface Haptics {
  /** A snap, or a step of a choice. */
  tick(): void;
  /** A button. */
  tap(): void;
  success(): void;
}

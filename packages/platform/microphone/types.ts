import type { PickedFile } from "@/packages/engine/files";

export interface Recording {
  /** How loud it is now, in decibels under full scale. */
  levelDb(): number;
  /** Lets go of the microphone. */
  stop(): Promise<PickedFile["handle"]>;
}

export interface Microphone {
  /** Settles once sound is being taken. Throws `microphoneRefused` without permission. */
  record(): Promise<Recording>;
}

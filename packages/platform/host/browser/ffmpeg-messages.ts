export interface FfmpegRequest {
  args: string[];
  inputs: Record<string, Blob>;
  outputNames: string[];
}

export type FfmpegMessage =
  | { type: "written"; name: string; bytes: Uint8Array; positionByte: number }
  /** A blob address, to be revoked once everything sent before it has been dealt with. */
  | { type: "receipt"; url: string }
  | { type: "progress"; doneMs: number }
  | { type: "ended"; succeeded: boolean; log: string }
  | { type: "crashed"; cause: string };

export const INPUT_FOLDER = "/in";
export const OUTPUT_FOLDER = "/out";

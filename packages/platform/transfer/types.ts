import type { PickedFile, StoredFile } from "@/packages/engine/files";

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** Moves media between the device and the server without holding it in memory. Both reject with no connection. */
export interface Transfer {
  upload(
    file: StoredFile,
    request: TransferRequest,
    onProgress: (fraction: number) => void,
  ): Promise<{ status: number; body: string }>;
  /** Like a file that the user picked, so it is imported and released like one. */
  download(name: string, request: TransferRequest): Promise<PickedFile>;
  /** Lets a file of the media store be imported. */
  asPicked(file: StoredFile, name: string): Promise<PickedFile>;
}

import type { ByteReader } from "../../host";
import { asText } from "./sniff";

export interface Box {
  type: string;
  /** Of its content. */
  startByte: number;
  endByte: number;
}

const WINDOW_BYTES = 16 * 1024;
/** Far more than any box that is read here really has. */
const MAX_CHILDREN = 256;

export interface Boxes {
  view(startByte: number, length: number): Promise<DataView>;
  children(parent: Omit<Box, "type">): AsyncGenerator<Box>;
  /** The first box down a path of types. */
  find(parent: Omit<Box, "type">, path: string[]): Promise<Box | undefined>;
  /** The start of that box's content. */
  content(parent: Box, path: string[], length: number): Promise<DataView | undefined>;
}

/** Headers lie close together, and on a phone each read crosses the bridge. */
function windowed({ read, sizeBytes }: ByteReader): (startByte: number, length: number) => Promise<DataView> {
  let window: Uint8Array = new Uint8Array();
  let windowStart = 0;
  return async (startByte, length) => {
    if (startByte < windowStart || startByte + length > windowStart + window.length) {
      window = await read(startByte, Math.min(sizeBytes, startByte + Math.max(length, WINDOW_BYTES)));
      windowStart = startByte;
    }
    // Past the end of the file, it reads as zeros.
    const bytes = new Uint8Array(length);
    bytes.set(window.subarray(startByte - windowStart, startByte - windowStart + length));
    return new DataView(bytes.buffer);
  };
}

export function fourCc(view: DataView, offset: number): string {
  return asText(new Uint8Array(view.buffer, offset, 4));
}

/** Walks the boxes of an MP4 or QuickTime file. */
export function boxesOf(reader: ByteReader): Boxes {
  const view = windowed(reader);

  async function* children(parent: Omit<Box, "type">): AsyncGenerator<Box> {
    const lastByte = Math.min(parent.endByte, reader.sizeBytes);
    for (
      let position = parent.startByte, count = 0;
      position + 8 <= lastByte && count < MAX_CHILDREN;
      count++
    ) {
      const header = await view(position, 16);
      const wide = header.getUint32(0) === 1;
      const size = wide ? Number(header.getBigUint64(8)) : header.getUint32(0) || lastByte - position;
      if (size < 8) return;
      yield { type: fourCc(header, 4), startByte: position + (wide ? 16 : 8), endByte: position + size };
      position += size;
    }
  }

  async function find(parent: Omit<Box, "type">, [type, ...deeper]: string[]): Promise<Box | undefined> {
    for await (const box of children(parent)) {
      if (box.type === type) return deeper.length ? find(box, deeper) : box;
    }
  }

  async function content(parent: Box, path: string[], length: number): Promise<DataView | undefined> {
    const box = await find(parent, path);
    return box && view(box.startByte, length);
  }

  return { view, children, find, content };
}

import fc from "fast-check";

/** A valid input with some bytes changed and its end cut off. */
export const damaged = (valid: Uint8Array) =>
  fc
    .tuple(
      fc.array(fc.tuple(fc.nat(valid.length - 1), fc.nat(255)), { maxLength: 8 }),
      fc.nat(2 * valid.length),
    )
    .map(([changes, length]) => {
      const bytes = Uint8Array.from(valid);
      for (const [index, value] of changes) bytes[index] = value;
      return bytes.subarray(0, length);
    });

export const readerOf = (bytes: Uint8Array) => ({
  sizeBytes: bytes.length,
  read: async (startByte: number, endByte: number) => bytes.subarray(startByte, endByte),
});

import fc from "fast-check";
import { expect, it, vi } from "vitest";
import { damaged, readerOf } from "@/tests/support/damage";
import { listArchive } from "./archive";
import { BLOCK_BYTES, encodeHeader } from "./tar";

vi.mock("@/packages/platform/files", () => ({ files: { open: async ({ handle }) => readerOf(handle) } }));
vi.mock("@/packages/platform/gallery", () => ({}));

/** Each entry has one block of content, whatever size its header claims. */
const archiveOf = (sizes: number[]) =>
  Buffer.concat([
    ...sizes.flatMap((sizeBytes, index) => [
      encodeHeader({ name: `media/${index}`, sizeBytes }),
      new Uint8Array(BLOCK_BYTES).fill(7),
    ]),
    new Uint8Array(2 * BLOCK_BYTES),
  ]);
const entriesOf = async (handle: Uint8Array) => [
  ...(await listArchive({ name: "a.tar", handle }, 4)).values(),
];

it("finds each entry's bytes", async () => {
  expect(await entriesOf(archiveOf([1, 512]))).toMatchObject([
    { startByte: 512, endByte: 513 },
    { startByte: 1536, endByte: 2048 },
  ]);
});

it("names the fault, or gives ranges inside the file, however it is damaged and whatever its headers claim", () => {
  const sizes = fc.array(
    fc.oneof({ arbitrary: fc.integer({ min: 1, max: 512 }), weight: 5 }, fc.nat(4000), fc.maxSafeNat()),
    { maxLength: 6 },
  );
  return fc.assert(
    fc.asyncProperty(sizes.map(archiveOf).chain(damaged), async (bytes) => {
      const entries = await entriesOf(bytes).catch((error: Error) => {
        expect(error.message).toMatch(/cut short|corrupt|more than 4/);
        return [];
      });
      for (const { startByte, endByte } of entries)
        expect(startByte <= endByte && endByte <= bytes.length).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

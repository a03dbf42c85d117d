import { afterEach, expect, it, vi } from "vitest";
import { decodesInTrueColour } from "./colour-space";

afterEach(() => vi.unstubAllGlobals());

const trackOf = (width: number, height: number, tags: VideoColorSpaceInit) =>
  ({
    getColorSpace: async () => tags,
    getCodedWidth: async () => width,
    getCodedHeight: async () => height,
  }) as never;

it.each([
  ["Chrome/140.0 Safari/537.36", [true, true, true, true]],
  ["Gecko/20100101 Firefox/153.0", [true, true, false, false]],
])("knows which footage %s shows in true colour", async (userAgent, expected) => {
  vi.stubGlobal("navigator", { userAgent });
  const tracks = [
    trackOf(1920, 1080, {}),
    trackOf(640, 360, { matrix: "smpte170m" }),
    trackOf(640, 360, {}),
    trackOf(1920, 1080, { matrix: "bt709", fullRange: true }),
  ];
  expect(await Promise.all(tracks.map(decodesInTrueColour))).toEqual(expected);
});

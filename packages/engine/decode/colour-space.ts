import type { InputVideoTrack } from "mediabunny";

export const BT709 = {
  primaries: "bt709",
  transfer: "bt709",
  matrix: "bt709",
  fullRange: false,
} as const satisfies VideoColorSpaceInit;

/** What players take untagged video to be: BT.601 up to SD sizes, BT.709 above. */
export function assumedMatrix({ width, height }: { width: number; height: number }): "bt709" | "smpte170m" {
  return height > 576 || width > 1024 ? "bt709" : "smpte170m";
}

/** The track's own tags, with any that it lacks filled in. */
export async function colourSpaceOf(track: InputVideoTrack): Promise<Required<VideoColorSpaceInit>> {
  const tags = await track.getColorSpace();
  const size = { width: await track.getCodedWidth(), height: await track.getCodedHeight() };
  return {
    primaries: tags.primaries ?? BT709.primaries,
    transfer: tags.transfer ?? BT709.transfer,
    matrix: tags.matrix ?? assumedMatrix(size),
    fullRange: tags.fullRange ?? false,
  };
}

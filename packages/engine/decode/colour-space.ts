import type { InputVideoTrack } from "mediabunny";

export const BT709 = {
  primaries: "bt709",
  transfer: "bt709",
  matrix: "bt709",
  fullRange: false,
} as const satisfies VideoColorSpaceInit;

/** The track's own tags, and for any that it lacks what players assume: BT.601 up to SD sizes, BT.709 above. */
export async function colourSpaceOf(track: InputVideoTrack): Promise<Required<VideoColorSpaceInit>> {
  const tags = await track.getColorSpace();
  const highDefinition = (await track.getCodedHeight()) > 576 || (await track.getCodedWidth()) > 1024;
  return {
    primaries: tags.primaries ?? BT709.primaries,
    transfer: tags.transfer ?? BT709.transfer,
    matrix: tags.matrix ?? (highDefinition ? BT709.matrix : "smpte170m"),
    fullRange: tags.fullRange ?? false,
  };
}

import type { VideoCodec } from "mediabunny";

/** What a stream's own headers say, which its container may leave out or get wrong. */
export interface PictureFormat {
  /** 8 bits, 4:2:0 and progressive: the one form that the engine reads. */
  plain: boolean;
  /** A pixel's width over its height. */
  pixelAspect?: number;
}

/** H.264, table E-1. */
const PIXEL_ASPECTS = [
  ...[1, 1, 12 / 11, 10 / 11, 16 / 11, 40 / 33, 24 / 11, 20 / 11, 32 / 11],
  ...[80 / 33, 18 / 11, 15 / 11, 64 / 33, 160 / 99, 4 / 3, 3 / 2, 2],
];
const EXPLICIT_ASPECT = 255;
const PROFILES_WITH_FORMAT = [44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244];

/** H.264, section 7.3.2.1. Throws where the bytes run out. */
function parseSequenceParameters(unit: Uint8Array): PictureFormat {
  const bytes = unit.filter((byte, index) => !(byte === 3 && unit[index - 1] === 0 && unit[index - 2] === 0));
  let position = 8;
  const bits = (count: number): number => {
    if (position + count > 8 * bytes.length) throw new RangeError("The parameter set ends early.");
    let value = 0;
    for (const end = position + count; position < end; position++) {
      value = 2 * value + ((bytes[position >> 3] >> (7 - (position & 7))) & 1);
    }
    return value;
  };
  const golomb = (): number => {
    let zeros = 0;
    while (!bits(1)) zeros++;
    return 2 ** zeros - 1 + bits(zeros);
  };
  const skipGolombs = (count: number): void => {
    for (let index = 0; index < count; index++) golomb();
  };
  const skipScalingList = (length: number): void => {
    for (let index = 0, scale = 8; index < length && scale !== 0; index++) {
      const code = golomb();
      scale = (scale + (code % 2 ? (code + 1) / 2 : -code / 2)) & 255;
    }
  };

  const profile = bits(8);
  bits(16);
  skipGolombs(1);
  if (PROFILES_WITH_FORMAT.includes(profile)) {
    if (golomb() !== 1 || golomb() !== 0 || golomb() !== 0) return { plain: false };
    bits(1);
    if (bits(1)) for (let list = 0; list < 8; list++) if (bits(1)) skipScalingList(list < 6 ? 16 : 64);
  }
  skipGolombs(1);
  const orderType = golomb();
  if (orderType === 0) skipGolombs(1);
  if (orderType === 1) {
    bits(1);
    skipGolombs(2);
    skipGolombs(golomb());
  }
  skipGolombs(1);
  bits(1);
  skipGolombs(2);
  const framesOnly = bits(1);
  if (!framesOnly) return { plain: false };
  bits(1);
  if (bits(1)) skipGolombs(4);
  const aspectCode = bits(1) && bits(1) && bits(8);
  const pixelAspect = aspectCode === EXPLICIT_ASPECT ? bits(16) / bits(16) : PIXEL_ASPECTS[aspectCode];
  return { plain: true, pixelAspect: pixelAspect > 0 && pixelAspect < Infinity ? pixelAspect : 1 };
}

function avcFormat(record: Uint8Array): PictureFormat {
  try {
    return parseSequenceParameters(record.subarray(8, 8 + 256 * record[6] + record[7]));
  } catch {
    return { plain: false };
  }
}

export function pictureFormatOf(codec: VideoCodec, config: VideoDecoderConfig): PictureFormat {
  const { description = new ArrayBuffer(0) } = config;
  const record = ArrayBuffer.isView(description)
    ? new Uint8Array(description.buffer, description.byteOffset, description.byteLength)
    : new Uint8Array(description);
  switch (codec) {
    case "avc":
      return avcFormat(record);
    case "hevc":
      // The record gives the chroma format, and the depths of luma and chroma over 8.
      return { plain: (record[16] & 3) === 1 && (record[17] & 7) === 0 && (record[18] & 7) === 0 };
    case "vp9":
      return { plain: config.codec.startsWith("vp09.00.") };
    case "av1":
      return { plain: /^av01\.0\.\w+\.08($|\.0)/.test(config.codec) };
    default:
      return { plain: codec === "vp8" };
  }
}

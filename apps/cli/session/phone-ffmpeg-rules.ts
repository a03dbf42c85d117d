/** FFmpeg 6.0's filters that need `--enable-gpl`. */
const GPL_FILTERS =
  "blackframe boxblur colormatrix cover_rect cropdetect delogo eq find_rect fspp histeq hqdn3d interlace kerndeint " +
  "mcdeint mpdecimate mptestsrc nnedi owdenoise perspective phase pp pp7 pullup repeatfields sab signature smartblur " +
  "spp stereo3d super2xsai tinterlace uspp vaguedenoiser";
/** Those that need a library which the phone's `min` build leaves out. */
const EXTERNAL_FILTERS =
  "ass azmq bs2b drawtext flite frei0r ladspa lensfun libplacebo libvmaf lv2 ocr ocv rubberband sofalizer subtitles " +
  "vidstabdetect vidstabtransform zmq zscale";
const MISSING_FILTERS = new Set(`${GPL_FILTERS} ${EXTERNAL_FILTERS}`.split(" "));

const CODEC_OPTION = /^-(c|codec|[av]codec)(:|$)/;
const FILTER_OPTION = /^-(vf|af|lavfi|filter(_complex)?)(:|$)/;
const X264_OPTION = /^-(crf|preset|tune|x264)/;

function filterNames(graph: string): string[] {
  const bare = graph.replace(/'[^']*'|\\.|\[[^\]]*\]/g, "");
  return bare.split(/[,;]/).map((filter) => filter.trim().split(/[=@]/)[0]);
}

/**
 * What a command uses that the phone's LGPL FFmpeg lacks. A desktop build would run it happily.
 * `standInEncoders` play the part of the phone's hardware encoder.
 */
export function missingOnPhone(args: readonly string[], standInEncoders: readonly string[]): string[] {
  return args.flatMap((option, index) => {
    const value = args[index + 1] ?? "";
    if (CODEC_OPTION.test(option))
      return value.startsWith("lib") && !standInEncoders.includes(value) ? [value] : [];
    if (X264_OPTION.test(option)) return [option];
    if (!FILTER_OPTION.test(option)) return [];
    return [
      ...filterNames(value).filter((name) => MISSING_FILTERS.has(name)),
      ...(value.includes("soxr") ? ["soxr"] : []),
    ];
  });
}

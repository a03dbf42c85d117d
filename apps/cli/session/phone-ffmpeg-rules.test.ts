import { expect, it } from "vitest";
import { missingOnPhone } from "./phone-ffmpeg-rules";

// Every engine test on the phone platform runs its FFmpeg commands through this check.
it.each([
  ["-i in -vf [0:v]yadif,eq=gamma=2[a];[a]zscale=t=linear out", ["eq", "zscale"]],
  ["-i in -c:v libx265 -crf 20 out", ["libx265", "-crf"]],
  ["-i in -af aresample=48000:resampler=soxr -c:a libopus out", ["soxr", "libopus"]],
  ["-i in -vf select='eq(n,1),eq',lut3d=file=a,scale=w=2 -c:v libopenh264 -c:a aac out", []],
])("finds what the phone lacks in %s", (command, missing) => {
  expect(missingOnPhone(command.split(" "), ["libopenh264"])).toEqual(missing);
});

import { fromByteArray, toByteArray } from "base64-js";
import { File, FileMode, Paths } from "expo-file-system";
import { readAsStringAsync } from "expo-file-system/legacy";
import { FFmpegKit, FFmpegKitConfig, ReturnCode, type FFmpegSession } from "ffmpeg-kit-react-native";
import { Platform } from "react-native";
import type { FfmpegResult } from "@/packages/engine/host";
import type { FfmpegRun, OpenFile, PhoneDevice } from "./contract";
import { whileOpen } from "./file-parts";

/** The call that reads base64 natively takes its position as a 32-bit integer on Android. */
const NATIVE_BASE64_LIMIT_BYTES = 2 ** 31 - 1;

/** The most that ffmpeg-kit allows. By default it forgets a run once ten more begin, and that run never ends. */
const RUNS_REMEMBERED = 999;

function open(uri: string, mode: "read" | "update"): OpenFile {
  const handle = new File(uri).open(mode === "read" ? FileMode.ReadOnly : FileMode.ReadWrite);
  return {
    read({ startByte, lengthBytes }) {
      handle.offset = startByte;
      return handle.readBytes(lengthBytes);
    },
    write(bytes, positionByte) {
      handle.offset = positionByte;
      handle.writeBytes(bytes);
    },
    close: () => handle.close(),
  };
}

function withFolder(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function runFfmpeg({ args, signal, onOutputTime }: FfmpegRun): Promise<FfmpegResult> {
  await FFmpegKitConfig.setSessionHistorySize(RUNS_REMEMBERED);
  // A run still keeps its log. Otherwise each line, a clip's location included, also goes to the system's log.
  await FFmpegKitConfig.disableLogs();
  const session = await new Promise<FFmpegSession>((resolve, reject) => {
    FFmpegKit.executeWithArgumentsAsync(args, resolve, undefined, (statistics) =>
      onOutputTime(statistics.getTime()),
    )
      .then((started) => {
        const cancel = (): void => void FFmpegKit.cancel(started.getSessionId());
        if (signal.aborted) cancel();
        else signal.addEventListener("abort", cancel);
      })
      .catch(reject);
  });
  return {
    succeeded: ReturnCode.isSuccess(await session.getReturnCode()),
    log: await session.getAllLogsAsString(),
  };
}

export const nativeDevice: PhoneDevice = {
  storeUri: Paths.document.uri,
  h264Encoders: [Platform.OS === "ios" ? "h264_videotoolbox" : "h264_mediacodec"],
  async sizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  open,
  readBase64: async (uri, position, length) =>
    position <= NATIVE_BASE64_LIMIT_BYTES
      ? readAsStringAsync(uri, { encoding: "base64", position, length })
      : whileOpen(open(uri, "read"), (file) =>
          fromByteArray(file.read({ startByte: position, lengthBytes: length })),
        ),
  create: async (uri) => withFolder(uri).create({ overwrite: true }),
  async writeBase64(uri, positionByte, base64) {
    const file = new File(uri);
    // Nearly every write appends, and then the decoding is native. The rest patch a header.
    if (positionByte === file.size) file.write(base64, { encoding: "base64", append: true });
    else whileOpen(open(uri, "update"), (opened) => opened.write(toByteArray(base64), positionByte));
  },
  copy: (fromUri, toUri) => new File(fromUri).copy(withFolder(toUri), { overwrite: true }),
  move: (fromUri, toUri) => new File(fromUri).move(withFolder(toUri), { overwrite: true }),
  async remove(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  runFfmpeg,
};

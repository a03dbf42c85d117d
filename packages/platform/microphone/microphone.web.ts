import { EditorError } from "@/packages/timeline/errors";
import type { Microphone } from "./types";

/** The browser's defaults are for calls, and make a voice pump. */
const VOICE = { channelCount: 1, autoGainControl: false, noiseSuppression: false };

function refusal({ name }: Error): never {
  throw new EditorError(name === "NotAllowedError" ? "microphoneRefused" : "microphoneMissing");
}

export const microphone: Microphone = {
  async record() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: VOICE }).catch(refusal);
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(analyser);
    const latest = new Float32Array(analyser.fftSize);
    const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 128_000 });
    // It also comes by itself if the microphone is unplugged, with all that was taken until then.
    const taken = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
    recorder.start();
    return {
      levelDb() {
        analyser.getFloatTimeDomainData(latest);
        return 20 * Math.log10(latest.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
      },
      async stop() {
        recorder.stop();
        for (const track of stream.getTracks()) track.stop();
        await context.close();
        return taken;
      },
    };
  },
};

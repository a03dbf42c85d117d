import { SAMPLE_RATE_HZ } from "../sound/contract";
import { SPEAKER_CODE, SPEAKER_PROCESSOR } from "./speaker-processor";

/** A running audio device costs battery, and a sleeping one takes a moment to wake. */
const SLEEP_AFTER_MS = 10_000;

export interface Speaker {
  /** Call it during the user's press, which is when a browser allows sound to start. */
  wake(): void;
  sleepSoon(): void;
  close(): void;
}

/** The worker feeds it through `port`, straight to the audio thread, so a busy page cannot interrupt the sound. */
export function createSpeaker(port: MessagePort, onLatency: (latencyMs: number) => void): Speaker {
  let context: AudioContext | undefined;
  let sleepTimer: ReturnType<typeof setTimeout> | undefined;

  async function connect(audio: AudioContext): Promise<void> {
    await audio.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(SPEAKER_CODE)}`);
    const node = new AudioWorkletNode(audio, SPEAKER_PROCESSOR, {
      numberOfInputs: 0,
      outputChannelCount: [2],
    });
    node.port.postMessage(port, [port]);
    node.connect(audio.destination);
  }

  return {
    wake() {
      clearTimeout(sleepTimer);
      sleepTimer = undefined;
      if (!context) {
        // Without this, an iPhone's silent switch mutes the preview.
        Object.assign((navigator as { audioSession?: object }).audioSession ?? {}, { type: "playback" });
        context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ, latencyHint: "interactive" });
        // The worker notices that nothing answers, and plays the picture alone.
        connect(context).catch((error: unknown) => console.warn("The preview has no sound.", error));
      }
      const audio = context;
      audio.resume().then(
        () => onLatency(1000 * (audio.baseLatency + (audio.outputLatency ?? 0))),
        () => {},
      );
    },
    sleepSoon() {
      sleepTimer ??= setTimeout(() => void context?.suspend(), SLEEP_AFTER_MS);
    },
    close() {
      clearTimeout(sleepTimer);
      void context?.close();
      context = undefined;
    },
  };
}

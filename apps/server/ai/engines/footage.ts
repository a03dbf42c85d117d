import { readFrames, sizeWithin, type Frame } from "./frames";
import { stage, type Job } from "./job";
import { readSound, SPEECH_RATE_HZ } from "./sound";
import { startLooking } from "./vision";

export const MOMENT_MS = 500;
const LOOKING_SIZE_PX = 320;
/** The most moments that are searched for faces, however long the footage. */
const MOST_FACE_LOOKS = 600;

/** Each measure is 0 to 1, relative to the best in this footage. */
export interface Moment {
  atMs: number;
  sharpness: number;
  /** 0 for a frame that is all black or all white. */
  exposure: number;
  motion: number;
  face: number;
  loudness: number;
  startsScene: boolean;
}

const HISTOGRAM_BINS = 16;
const SCENE_CHANGE = 0.35;

function measureFrame(
  { pixels, widthPx }: Frame,
  previous: Uint8Array,
): Pick<Moment, "sharpness" | "exposure" | "motion" | "startsScene"> {
  const row = widthPx * 3;
  const shifts = new Array<number>(HISTOGRAM_BINS).fill(0);
  let [detail, wellLit, change, count] = [0, 0, 0, 0];
  // Green stands for brightness.
  for (let at = row + 1; at < pixels.length - row; at += 3, count++) {
    detail += (4 * pixels[at] - pixels[at - 3] - pixels[at + 3] - pixels[at - row] - pixels[at + row]) ** 2;
    wellLit += Number(pixels[at] > 24 && pixels[at] < 245);
    change += Math.abs(pixels[at] - previous[at]);
    shifts[pixels[at] >> 4]++;
    shifts[previous[at] >> 4]--;
  }
  const startsScene = shifts.reduce((sum, shift) => sum + Math.abs(shift), 0) / (2 * count) > SCENE_CHANGE;
  return {
    sharpness: Math.sqrt(detail / count),
    exposure: wellLit / count,
    motion: startsScene ? 0 : change / count,
    startsScene,
  };
}

/** Two moments a second, by picture and sound. */
export async function measureFootage(job: Job): Promise<Moment[]> {
  const look = await startLooking();
  const faceEvery = Math.ceil(job.media.durationMs / MOMENT_MS / MOST_FACE_LOOKS);
  const moments: Moment[] = [];
  let previous: Uint8Array | undefined;
  let face = 0;
  for await (const frame of readFrames(
    stage(job, 0, 0.9),
    sizeWithin(job, LOOKING_SIZE_PX),
    1000 / MOMENT_MS,
  )) {
    if (moments.length % faceEvery === 0) face = Number((await look(frame)).faces.length > 0);
    moments.push({ atMs: frame.atMs, face, loudness: 0, ...measureFrame(frame, previous ?? frame.pixels) });
    previous = frame.pixels;
  }
  if (job.media.hasSound) {
    let index = 0;
    for await (const samples of readSound(
      stage(job, 0.9, 1),
      SPEECH_RATE_HZ,
      (SPEECH_RATE_HZ * MOMENT_MS) / 1000,
    )) {
      const moment = moments[index++];
      if (moment) moment.loudness = Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0));
    }
  }
  for (const measure of ["sharpness", "motion", "loudness"] as const) {
    const best = moments.reduce((most, moment) => Math.max(most, moment[measure]), 0) || 1;
    for (const moment of moments) moment[measure] /= best;
  }
  return moments;
}

import { readFrames, sizeWithin } from "../engines/frames";
import { startLooking } from "../engines/vision";
import type { Feature } from "./feature";

const MOST_LOOKS = 120;

export const tagFootage: Feature<"tagFootage"> = {
  needs: ["see"],
  async run(job) {
    const look = await startLooking({ things: true });
    const seen = new Map<string, number[]>();
    let looks = 0;
    for await (const frame of readFrames(
      job,
      sizeWithin(job, 512),
      Math.min(1, (MOST_LOOKS * 1000) / job.media.durationMs),
    )) {
      const { faces, things } = await look(frame);
      looks++;
      for (const label of new Set([...things, ...faces.map(() => "face")]))
        seen.set(label, [...(seen.get(label) ?? []), frame.atMs]);
    }
    const tags = [...seen].map(([label, timesMs]) => ({
      label,
      firstMs: timesMs[0],
      share: timesMs.length / looks,
    }));
    return { tags: tags.sort((a, b) => b.share - a.share) };
  },
};

import { z } from "zod";
import { languageName } from "../engines/language";
import { chat } from "../engines/model-server";
import type { Feature } from "./feature";

const planSchema = z.object({
  shots: z
    .array(z.object({ description: z.string().max(500), seconds: z.number().min(1).max(600) }))
    .min(1)
    .max(30),
});

export const shotPlan: Feature<"shotPlan"> = {
  needs: ["chat"],
  run: (job, { prompt, language }) =>
    chat(
      job,
      `Plan the shots for the user's video: what to film, how to frame it, and for how long. Write in ${languageName(language)}.`,
      prompt,
      planSchema,
    ),
};

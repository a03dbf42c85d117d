import { z } from "zod";
import { records } from "@/packages/platform/records";
import { tabs } from "@/packages/platform/tabs";
import { EditorError } from "@/packages/timeline/errors";
import { parseDocument } from "@/packages/timeline/parse";
import { projectDurationMs } from "@/packages/timeline/queries";
import { ASPECTS, idSchema, type ProjectDocument } from "@/packages/timeline/schema";
import type { ProjectSummary } from "./slice";

const summarySchema = z.object({
  id: z.string(),
  name: z.string(),
  aspect: z.enum(ASPECTS),
  durationMs: z.number(),
  updatedAtMs: z.number(),
  deletedAtMs: z.number().optional(),
});

export function parseProjectText(text: string): ProjectDocument {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (error) {
    throw new EditorError("invalidProject", { path: "JSON", cause: (error as Error).message });
  }
  return parseDocument(value);
}

export async function readDocument(id: string): Promise<ProjectDocument> {
  // The id can come from a link, and on a phone it names a file.
  const text = idSchema.safeParse(id).success ? await records.read("projects", id) : undefined;
  if (text === undefined) throw new EditorError("projectNotHere");
  return parseProjectText(text);
}

function summarise(document: ProjectDocument): ProjectSummary {
  const { id, name, aspect } = document.project;
  return { id, name, aspect, durationMs: projectDurationMs(document), updatedAtMs: Date.now() };
}

export async function writeDocument(document: ProjectDocument): Promise<ProjectSummary> {
  const summary = summarise(document);
  await records.write([
    { table: "projects", key: summary.id, text: JSON.stringify(document) },
    { table: "summaries", key: summary.id, text: JSON.stringify(summary) },
  ]);
  tabs.announce({ type: "projectChanged", projectId: summary.id });
  return summary;
}

export async function writeSummary(summary: ProjectSummary): Promise<void> {
  await records.write([{ table: "summaries", key: summary.id, text: JSON.stringify(summary) }]);
  tabs.announce({ type: "projectChanged", projectId: summary.id });
}

/** A summary that is lost or damaged is made again. A damaged project is still listed, so that it can say so. */
async function summaryFrom(id: string, text = ""): Promise<ProjectSummary> {
  try {
    return summarySchema.parse(JSON.parse(text));
  } catch {
    const unreadable = { id, name: id, aspect: ASPECTS[0], durationMs: 0, updatedAtMs: 0 };
    return readDocument(id).then(summarise, () => unreadable);
  }
}

export async function readSummary(id: string): Promise<ProjectSummary | undefined> {
  const text = await records.read("summaries", id);
  return text === undefined ? undefined : summaryFrom(id, text);
}

/** Deleted projects that await their purge are among them. */
export async function readSummaries(): Promise<ProjectSummary[]> {
  const [ids, stored] = await Promise.all([records.keys("projects"), records.readAll("summaries")]);
  const texts = new Map(stored);
  return Promise.all(ids.map((id) => summaryFrom(id, texts.get(id))));
}

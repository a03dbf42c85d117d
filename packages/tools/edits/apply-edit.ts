import { changesBetween, type Change } from "@/packages/timeline/changes";
import type { Edit, EditContext } from "@/packages/timeline/edits/edit";
import { checkEdit } from "@/packages/timeline/edits/guard";
import { withoutOverlaps } from "@/packages/timeline/edits/place";
import type { ProjectDocument } from "@/packages/timeline/schema";
import { bindTool } from "../bind";
import type { Values } from "../params";

const splitParams: NonNullable<EditContext["splitParams"]> = (entry, cut) => {
  const { tool, stored } = bindTool(entry);
  const [left, right] = tool.split?.(stored as Values, cut) ?? [{}, {}];
  const merged = (half: Partial<Values> | null): typeof entry.params | null =>
    half && (Object.keys(half).length === 0 ? entry.params : { ...entry.params, ...half });
  return [merged(left), merged(right)];
};

/** The one way in for an edit: it gets the tools' own rules, and is held to locks and limits. */
export function applyEdit(
  document: ProjectDocument,
  edit: Edit,
  context: EditContext,
): { document: ProjectDocument; changes: Change[] } {
  const result = edit(document, { ...context, splitParams });
  // A document with an overlap could not be opened again, so none is ever let through.
  const edited = result.clips === document.clips ? result : withoutOverlaps(result);
  const changes = changesBetween(document, edited);
  checkEdit(document, edited, changes);
  return { document: changes.length === 0 ? document : edited, changes };
}

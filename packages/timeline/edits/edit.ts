import { EditorError } from "../errors";
import type { Effect, ProjectDocument } from "../schema";

export type Tier = "free" | "pro";

/** Where a clip or graphic is cut, in its own time. */
export interface Cut {
  atMs: number;
  durationMs: number;
}

/** What an edit needs from outside, passed in so that it stays pure. */
export interface EditContext {
  newId(): string;
  tier: Tier;
  /** The parameters for each half of a cut, or null to drop the effect there. `applyEdit` asks the tools. */
  splitParams?(
    entry: Pick<Effect, "type" | "params">,
    cut: Cut,
  ): [left: Effect["params"] | null, right: Effect["params"] | null];
}

/**
 * Returns the edited document, sharing every entry that it leaves alone, or throws an EditorError.
 * The code `proRequired` opens the Paywall.
 */
export type Edit = (document: ProjectDocument, context: EditContext) => ProjectDocument;

export function inSequence(edits: readonly Edit[]): Edit {
  return (document, context) => edits.reduce((edited, edit) => edit(edited, context), document);
}

export function requireTier(needed: Tier, { tier }: Pick<EditContext, "tier">): void {
  if (needed === "pro" && tier !== "pro") throw new EditorError("proRequired");
}

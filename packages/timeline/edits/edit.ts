import type { ProjectDocument } from "../schema";

export type Tier = "free" | "pro";

/** What an edit needs from outside, passed in so that it stays pure. */
export interface EditContext {
  newId(): string;
  tier: Tier;
}

/**
 * Returns the edited document, sharing every entry that it leaves alone, or throws an EditorError.
 * The code `proRequired` opens the Paywall.
 */
export type Edit = (document: ProjectDocument, context: EditContext) => ProjectDocument;

import { createSelector } from "@reduxjs/toolkit";
import { findItem, type Item } from "@/packages/timeline/edits/items";
import { projectDurationMs } from "@/packages/timeline/queries";
import type { ProjectDocument } from "@/packages/timeline/schema";
import type { RootState } from "../store";

/** For the editor's own components, which are only mounted while a project is open. */
export function selectDocument(state: RootState): ProjectDocument {
  return state.editor.document!;
}

const selectOpenDocument = (state: RootState): ProjectDocument | null => state.editor.document;

export const selectDurationMs = createSelector([selectOpenDocument], (document) =>
  document ? projectDurationMs(document) : 0,
);

/** The clip or graphic that tools work on. */
export const selectActiveItem = createSelector(
  [selectOpenDocument, (state: RootState) => state.editor.selectedIds.at(-1)],
  (document, id): Item | undefined => (document && id ? findItem(document, id) : undefined),
);

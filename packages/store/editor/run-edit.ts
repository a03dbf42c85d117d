import { newId } from "@/packages/platform/ids";
import { changesBetween } from "@/packages/timeline/changes";
import type { Edit } from "@/packages/timeline/edits/edit";
import { withFollowers } from "@/packages/timeline/edits/follow";
import { revertStep } from "@/packages/timeline/edits/revert";
import { EditorError } from "@/packages/timeline/errors";
import type { ProjectDocument } from "@/packages/timeline/schema";
import { applyEdit } from "@/packages/tools/edits";
import { selectTier } from "../billing";
import { reportError } from "../notices";
import type { AppThunk, RootState } from "../store";
import { documentEdited, selected, UNDO_LIMIT, type History } from "./slice";

export interface EditOptions {
  /** Edits that name the same gesture are one undo step, until `endGesture`. */
  gesture?: string;
  /** Starts again from where the gesture began, for a drag that knows its whole distance. */
  fromStart?: boolean;
  /** Selects the clips and graphics that the edit adds. */
  selectAdded?: boolean;
}

/** What an edit would give, with nothing stored. Throws where it would be refused. */
export function tryEdit(
  state: RootState,
  edit: Edit,
  document: ProjectDocument,
): ReturnType<typeof applyEdit> {
  if (state.editor.readOnly) throw new EditorError("readOnly");
  return applyEdit(document, state.editor.magnetic ? withFollowers(edit) : edit, {
    newId,
    tier: selectTier(state),
  });
}

/** Returns whether the edit was accepted. A refusal has been shown to the user. */
export function runEdit(edit: Edit, options: EditOptions = {}): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { document: current, history } = getState().editor;
    if (!current) return false;
    const { gesture = null, fromStart, selectAdded } = options;
    const open = gesture !== null && gesture === history.gesture ? history.past.at(-1) : undefined;
    const base = open && fromStart ? open.before : current;
    try {
      const edited = tryEdit(getState(), edit, base);
      const changes = base === current ? edited.changes : changesBetween(current, edited.document);
      if (changes.length === 0) return true;
      const step = { before: open?.before ?? current, after: edited.document };
      const earlier = open ? history.past.slice(0, -1) : history.past.slice(1 - UNDO_LIMIT);
      // A drag that comes back to where it began leaves nothing to undo.
      const next: History =
        open && fromStart && edited.changes.length === 0
          ? { past: earlier, future: [], gesture: null }
          : { past: [...earlier, step], future: [], gesture };
      dispatch(documentEdited({ document: edited.document, changes, history: next }));
      if (selectAdded) {
        const known = new Set([...base.clips, ...base.graphics].map(({ id }) => id));
        const added = [...step.after.clips, ...step.after.graphics].filter(({ id }) => !known.has(id));
        if (added.length > 0) dispatch(selected(added.map(({ id }) => id)));
      }
      return true;
    } catch (error) {
      dispatch(reportError(error));
      return false;
    }
  };
}

function travel(from: "past" | "future", to: "past" | "future"): AppThunk {
  return (dispatch, getState) => {
    const { document: current, history, readOnly } = getState().editor;
    const step = history[from].at(-1);
    if (!current || !step || readOnly) return;
    const document = revertStep(current, step);
    const moved = {
      [from]: history[from].slice(0, -1),
      [to]: [...history[to], { before: current, after: document }],
    };
    const changes = changesBetween(current, document);
    dispatch(documentEdited({ document, changes, history: { ...history, ...moved, gesture: null } }));
  };
}

export function undo(): AppThunk {
  return travel("past", "future");
}

export function redo(): AppThunk {
  return travel("future", "past");
}

import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { applyChanges, type Change } from "@/packages/timeline/changes";
import type { Clipboard } from "@/packages/timeline/edits/arrange";
import { findItems } from "@/packages/timeline/edits/items";
import type { Step } from "@/packages/timeline/edits/revert";
import type { ProjectDocument } from "@/packages/timeline/schema";

export const UNDO_LIMIT = 100;

export interface History {
  past: Step[];
  future: Step[];
  /** While set, further edits of this gesture join the last step. */
  gesture: string | null;
}

export interface EditorState {
  document: ProjectDocument | null;
  /** Clips and graphics. Tools work on the last. */
  selectedIds: string[];
  readOnly: boolean;
  history: History;
  clipboard: Clipboard | null;
  /** A tool's key, or one of the editor's own panels. */
  openPanel: string | null;
  /** The main track closes up and makes room by itself, and takes along what lies on its clips. */
  magnetic: boolean;
  snapping: boolean;
  /** A tap adds to the selection, for where there is no Shift key. */
  selectingSeveral: boolean;
}

const initialState: EditorState = {
  document: null,
  selectedIds: [],
  readOnly: false,
  history: { past: [], future: [], gesture: null },
  clipboard: null,
  openPanel: null,
  magnetic: true,
  snapping: true,
  selectingSeveral: false,
};

function withDocument(state: EditorState, document: ProjectDocument, history: History): EditorState {
  const present = new Set(findItems(document, state.selectedIds).map(({ id }) => id));
  const kept = state.selectedIds.filter((id) => present.has(id));
  if (kept.length === state.selectedIds.length) return { ...state, document, history };
  const selectingSeveral = state.selectingSeveral && kept.length > 0;
  return { ...state, document, history, selectedIds: kept, selectingSeveral };
}

const slice = createSlice({
  name: "editor",
  initialState,
  reducers: {
    projectOpened: (_, { payload }: PayloadAction<{ document: ProjectDocument; readOnly?: boolean }>) => ({
      ...initialState,
      document: payload.document,
      readOnly: payload.readOnly ?? false,
    }),
    projectClosed: () => initialState,
    readOnlySet(state, { payload }: PayloadAction<boolean>) {
      state.readOnly = payload;
    },
    /** Every local edit, undo and redo. */
    documentEdited: (
      state,
      { payload }: PayloadAction<{ document: ProjectDocument; changes: Change[]; history: History }>,
    ) => withDocument(original(state)!, payload.document, payload.history),
    remoteChangesReceived(draft, { payload: changes }: PayloadAction<Change[]>) {
      const state = original(draft)!;
      if (!state.document) return state;
      const { past, gesture } = state.history;
      const open = gesture ? past.at(-1) : undefined;
      // The open step goes on growing, and must not take these in as its own.
      const rebased = open && {
        before: applyChanges(open.before, changes),
        after: applyChanges(open.after, changes),
      };
      const history = rebased ? { ...state.history, past: [...past.slice(0, -1), rebased] } : state.history;
      return withDocument(state, applyChanges(state.document, changes), history);
    },
    endGesture(state) {
      state.history.gesture = null;
    },
    selected(state, { payload }: PayloadAction<string[]>) {
      state.selectedIds = payload;
      if (payload.length === 0) state.selectingSeveral = false;
    },
    copied(state, { payload }: PayloadAction<Clipboard>) {
      state.clipboard = payload;
    },
    panelOpened(state, { payload }: PayloadAction<string | null>) {
      state.openPanel = payload;
      state.history.gesture = null;
    },
    modeToggled(state, { payload }: PayloadAction<"magnetic" | "snapping" | "selectingSeveral">) {
      state[payload] = !state[payload];
    },
  },
});

export const editorReducer = slice.reducer;
export const {
  projectOpened,
  projectClosed,
  readOnlySet,
  documentEdited,
  remoteChangesReceived,
  endGesture,
  selected,
  copied,
  panelOpened,
  modeToggled,
} = slice.actions;

import { endGesture, runEdit } from "@/packages/store/editor";
import { useAppDispatch } from "@/packages/store/store";
import type { Edit } from "@/packages/timeline/edits";

export interface ClipEdits {
  /** Edits up to the next `finish` are one undo step. Returns whether the edit was accepted. */
  drag(edit: Edit): boolean;
  finish(): void;
  /** One undo step of its own. */
  apply(edit: Edit): boolean;
}

/** For a panel that edits the clip itself, and not only one effect's values. */
export function useClipEdits(gesture: string): ClipEdits {
  const dispatch = useAppDispatch();
  return {
    drag: (edit) => dispatch(runEdit(edit, { gesture })),
    finish: () => void dispatch(endGesture()),
    apply: (edit) => dispatch(runEdit(edit)),
  };
}

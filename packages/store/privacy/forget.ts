import { createAction, type Middleware, type ThunkDispatch, type UnknownAction } from "@reduxjs/toolkit";
import { EditorError } from "@/packages/timeline/errors";

/** Resets every slice. */
export const deviceWiped = createAction("privacy/deviceWiped");

type Thunk = (dispatch: ThunkDispatch<unknown, undefined, UnknownAction>, getState: () => unknown) => unknown;

/** Work that began before a wipe cannot bring anything back after it: whatever it dispatches is refused. */
export const silenceWorkFromBeforeWipe: Middleware = () => {
  let wipes = 0;
  return (next) => (action) => {
    if (deviceWiped.match(action)) wipes++;
    if (typeof action !== "function") return next(action);
    const wipesAtStart = wipes;
    const guarded: Thunk = (dispatch, getState) =>
      (action as Thunk)(
        ((later: UnknownAction) => (wipes === wipesAtStart ? dispatch(later) : refused())) as typeof dispatch,
        getState,
      );
    return next(guarded);
  };
};

/** Stops a caller that awaits it, and goes unnoticed by one that does not. */
function refused(): Promise<never> {
  const refusal = Promise.reject(new EditorError("cancelled"));
  refusal.catch(() => {});
  return refusal;
}

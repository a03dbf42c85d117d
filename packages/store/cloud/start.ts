import { onConnectivityChange } from "@/packages/platform/connectivity";
import { projectSaved } from "../library/slice";
import { startAppListening } from "../listeners";
import { reportError } from "../notices";
import type { AppDispatch, AppThunk, RootState } from "../store";
import { syncAccount } from "./account";
import { loadCredentials } from "./credentials";
import { loadDeletion, sendPendingDeletion } from "./deletion";
import { syncEntitlement } from "./entitlement";
import { startLiveEditing } from "./follow-editor";
import { beginCloudWork, endCloudWork, inSyncTurn, leaveToNextCheck } from "./lifetime";
import { selectSyncState, selectUser } from "./selectors";
import { accountChanged, prompted } from "./slices";
import { syncProjects } from "./sync";

const CHECK_EVERY_MS = 30_000;
const RETRY_MS = 5000;
const SOON_MS = 250;

/** Checks the account and its projects now and then. For a guest a check sends nothing. */
function startChecks(
  dispatch: AppDispatch,
  getState: () => RootState,
  signal: AbortSignal,
  afterCheck: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAtMs = Infinity;

  function checkIn(delayMs: number): void {
    if (signal.aborted || Date.now() + delayMs >= dueAtMs) return;
    clearTimeout(timer);
    dueAtMs = Date.now() + delayMs;
    timer = setTimeout(async () => {
      await inSyncTurn(async () => {
        dueAtMs = Infinity;
        await dispatch(sendPendingDeletion());
        if (!selectUser(getState())) return;
        await dispatch(syncProjects());
        afterCheck();
        await Promise.all([dispatch(syncEntitlement()), dispatch(syncAccount())]);
      }).catch(leaveToNextCheck);
      const { isReachable, deletion, credentials } = getState().account;
      if (deletion?.state === "pending") checkIn(RETRY_MS);
      else if (credentials?.user) checkIn(isReachable ? CHECK_EVERY_MS : RETRY_MS);
    }, delayMs);
  }

  signal.addEventListener("abort", () => clearTimeout(timer));
  checkIn(0);
  return () => checkIn(SOON_MS);
}

function watchForChanges(dispatch: AppDispatch, signal: AbortSignal, checkSoon: () => void): void {
  const stops = [
    onConnectivityChange((isOnline) =>
      isOnline ? checkSoon() : dispatch(accountChanged({ isReachable: false })),
    ),
    startAppListening({
      predicate: (_action, now, before) => now.cloud.sessionStamp !== before.cloud.sessionStamp,
      effect: () => dispatch(loadCredentials()).then(checkSoon, leaveToNextCheck),
    }),
    startAppListening({
      predicate: (action, now, before) =>
        now.billing.entitlement !== before.billing.entitlement ||
        now.settings.language !== before.settings.language ||
        (before.account.isReachable && !now.account.isReachable) ||
        (projectSaved.match(action) &&
          action.payload.id !== now.editor.document?.project.id &&
          selectSyncState(now, action.payload.id) === "syncing"),
      effect: checkSoon,
    }),
  ];
  signal.addEventListener("abort", () => stops.forEach((stop) => stop()));
}

/** Runs once the store has been read from the device, and again after a wipe. */
export function startCloud(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const signal = beginCloudWork();
    try {
      await dispatch(loadCredentials());
      if ((await dispatch(loadDeletion()))?.state === "pending") dispatch(prompted({ kind: "deletion" }));
    } catch (error) {
      dispatch(reportError(error));
    }
    if (signal.aborted) return;
    const checkSoon = startChecks(dispatch, getState, signal, () => retryLive());
    const retryLive = startLiveEditing({ dispatch, getState, checkSoon }, signal);
    watchForChanges(dispatch, signal, checkSoon);
  };
}

export function stopCloud(): AppThunk {
  return endCloudWork;
}

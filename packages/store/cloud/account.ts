import { failedBecause } from "@/packages/api/api-error";
import type { Input } from "@/packages/api/client";
import { reportError } from "../notices";
import type { AppThunk } from "../store";
import { credentialsOf, forgetSession, keepCredentials, loadCredentials } from "./credentials";
import { sendPendingDeletion } from "./deletion";
import { inSyncTurn } from "./lifetime";
import { saveToCloud } from "./projects";
import { callApi, callServer } from "./requests";
import { selectServerAddress, selectSyncState } from "./selectors";
import { prompted, signedIn } from "./slices";
import { listProjects } from "./sync";

/** Saves the project that the user signed in for, and asks about the device's others. */
function offerUploads(saveProjectId: string | undefined): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (saveProjectId) await dispatch(saveToCloud([saveProjectId]));
    else await inSyncTurn(() => dispatch(listProjects()));
    const state = getState();
    const projectIds = Object.keys(state.library.projects).filter(
      (id) => selectSyncState(state, id) === "localOnly",
    );
    if (projectIds.length > 0) dispatch(prompted({ kind: "upload", projectIds }));
  };
}

export function signIn(body: Input<"signIn">["body"], saveProjectId?: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const baseUrl = selectServerAddress(getState());
    // Otherwise this would open the very account that is about to be deleted.
    await dispatch(sendPendingDeletion());
    const session = await callServer({ baseUrl }, "signIn", { body }).catch(async (error: unknown) => {
      const deletionToken = failedBecause(error, "suspended") && error.refusal?.deletionToken;
      if (deletionToken) await dispatch(keepCredentials({ baseUrl, deletionToken }));
      throw error;
    });
    const credentials = credentialsOf(baseUrl, session);
    await dispatch(keepCredentials(credentials));
    dispatch(signedIn(session.user.id));
    dispatch(offerUploads(saveProjectId)).catch((error: unknown) => dispatch(reportError(error)));
  };
}

/** Works offline too: the device forgets its tokens either way. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callApi("signOut", {})).catch(() => {});
    await dispatch(forgetSession(null));
  };
}

/** Takes over a changed role, and gives the server the chosen language. */
export function syncAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let user = await dispatch(callApi("account", {}));
    const locale = getState().settings.language;
    const known = getState().account.credentials?.user;
    // Only a change is sent, so that two devices in different languages do not take turns.
    if (locale && locale !== known?.locale)
      user = await dispatch(callApi("updateAccount", { body: { locale } }));
    user = { ...user, locale: locale ?? user.locale };
    if (JSON.stringify(user) === JSON.stringify(known)) return;
    const credentials = await dispatch(loadCredentials());
    if (credentials?.user && credentials.user.id === user.id)
      await dispatch(keepCredentials({ ...credentials, user }));
  };
}

import type { Reducer } from "@reduxjs/toolkit";
import { getStoredState, persistReducer, REHYDRATE, type PersistConfig, type Storage } from "redux-persist";
import { records } from "@/packages/platform/records";
import { tabs } from "@/packages/platform/tabs";
import type { AppThunk } from "./store";

const storage: Storage = {
  getItem: (key: string) => records.read("state", key),
  async setItem(key: string, text: string) {
    if (text === (await records.read("state", key))) return;
    await records.write([{ table: "state", key, text }]);
    tabs.announce({ type: "stateChanged", key });
  },
  removeItem: (key: string) => records.write([{ table: "state", key, text: null }]),
};

const configOf = <State>(key: string): PersistConfig<State> => ({ key, storage, keyPrefix: "", timeout: 0 });

/** Keeps a slice on the device, the same in every tab. */
export function persistSlice<State extends object>(key: string, reducer: Reducer<State>): Reducer<State> {
  const following: Reducer<State> = (state, action) =>
    action.type === FOLLOW && action.key === key
      ? { ...reducer(state, action), ...(action.payload as State) }
      : reducer(state, action);
  return persistReducer(configOf<State>(key), following) as unknown as Reducer<State>;
}

const FOLLOW = `${REHYDRATE}/fromOtherTab`;

/** Takes over what another tab has stored. */
export function followSlice(key: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch({ type: FOLLOW, key, payload: await getStoredState(configOf(key)) });
  };
}

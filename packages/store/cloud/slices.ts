import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Presence } from "@/packages/api/live-messages";
import type { CloudProject, Session } from "@/packages/api/shapes";
import type { Failure } from "../notices";

/** Ties a project on this device to its cloud copy. */
export interface Link {
  /** The cloud's revision when the two last matched. */
  revision: number;
  /** Of that version, and of any that live editing has confirmed since. None, if they never matched. */
  fingerprints: string[];
  /** The project's `updatedAtMs` when the two last matched. */
  matchedAtMs: number;
  isConflict?: boolean;
}

export type SessionEnding = "signInRequired" | "suspended" | "accountDeleted";

interface CloudState {
  /** Only a phone needs one. */
  serverAddress: string;
  /** Whose projects and links these are. They outlast a sign-out, for the same person's return. */
  accountId: string | null;
  /** Changes at each sign-in and sign-out, which tells the other tabs. */
  sessionStamp: number;
  projects: CloudProject[];
  links: Record<string, Link>;
  /** What the user has yet to be told. */
  ending: SessionEnding | null;
  lostProjectNames: string[];
  /** The entitlement that the server last agreed with. */
  recordedPurchase: string | null;
}

const initialCloud: CloudState = {
  serverAddress: process.env.EXPO_PUBLIC_SERVER_URL ?? "",
  accountId: null,
  sessionStamp: 0,
  projects: [],
  links: {},
  ending: null,
  lostProjectNames: [],
  recordedPurchase: null,
};

const cloud = createSlice({
  name: "cloud",
  initialState: initialCloud,
  reducers: {
    serverAddressSet(state, { payload }: PayloadAction<string>) {
      state.serverAddress = payload;
    },
    signedIn: (state, { payload: accountId }: PayloadAction<string>) => ({
      ...(accountId === state.accountId ? state : initialCloud),
      serverAddress: state.serverAddress,
      accountId,
      sessionStamp: state.sessionStamp + 1,
      ending: null,
    }),
    sessionEnded: (state, { payload: ending }: PayloadAction<SessionEnding | null>) => ({
      ...(ending === "accountDeleted" ? initialCloud : state),
      serverAddress: state.serverAddress,
      sessionStamp: state.sessionStamp,
      ending,
    }),
    signedOut(state) {
      state.sessionStamp++;
      state.projects = [];
    },
    projectsListed(state, { payload }: PayloadAction<CloudProject[]>) {
      state.projects = payload;
    },
    linkSet(state, { payload }: PayloadAction<{ id: string; link: Link }>) {
      state.links[payload.id] = payload.link;
    },
    /** With a name, the user is told. */
    unlinked(state, { payload }: PayloadAction<{ id: string; name?: string }>) {
      delete state.links[payload.id];
      state.projects = state.projects.filter(({ id }) => id !== payload.id);
      if (payload.name !== undefined) state.lostProjectNames.push(payload.name);
    },
    newsRead(state) {
      state.ending = null;
      state.lostProjectNames = [];
    },
    purchaseRecorded(state, { payload }: PayloadAction<string>) {
      state.recordedPurchase = payload;
    },
  },
});

/** What the secure store holds. A suspended user keeps only the means to ask for deletion. */
export type Credentials = { baseUrl: string; deletionToken: string } & (
  (Session & { refreshAtMs: number }) | { user?: undefined }
);

export type DeletionRecord =
  | { state: "pending"; baseUrl: string; deletionToken: string }
  | { state: "sent"; baseUrl: string; code: string }
  | { state: "refused" };

export type Prompt =
  | { kind: "upload"; projectIds: string[] }
  | { kind: "conflict" | "removeCopy"; projectId: string }
  | { kind: "deletion" };

export interface LiveState {
  projectId: string;
  isSynced: boolean;
  people: Presence[];
}

interface AccountState {
  credentials: Credentials | null;
  isReachable: boolean;
  uploadingIds: string[];
  /** Why the server refuses a project. */
  problems: Record<string, Failure | undefined>;
  live: LiveState | null;
  deletion: DeletionRecord | null;
  prompt: Prompt | null;
}

const initialAccount: AccountState = {
  credentials: null,
  isReachable: true,
  uploadingIds: [],
  problems: {},
  live: null,
  deletion: null,
  prompt: null,
};

const account = createSlice({
  name: "account",
  initialState: initialAccount,
  reducers: {
    accountChanged: (state, { payload }: PayloadAction<Partial<AccountState>>) => ({ ...state, ...payload }),
    problemSet(state, { payload }: PayloadAction<{ id: string; failure: Failure | undefined }>) {
      state.problems[payload.id] = payload.failure;
    },
    prompted(state, { payload }: PayloadAction<Prompt | null>) {
      state.prompt = payload;
    },
  },
});

export const cloudReducers = { account: account.reducer, cloud: cloud.reducer };
export const { accountChanged, problemSet, prompted } = account.actions;
export const {
  serverAddressSet,
  signedIn,
  sessionEnded,
  signedOut,
  projectsListed,
  linkSet,
  unlinked,
  newsRead,
  purchaseRecorded,
} = cloud.actions;

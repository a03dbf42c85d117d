import { readFile } from "node:fs/promises";
import { WebSocket as NodeWebSocket } from "ws";
import { callRoute, type Input } from "@/packages/api/client";
import { LiveSession, type LiveHost } from "@/packages/api/live-session";
import { ROUTES, type RouteName } from "@/packages/api/routes";
import type { MemberRole } from "@/packages/api/shapes";
import { applyChanges, type Change } from "@/packages/timeline/changes";
import { parseDocument } from "@/packages/timeline/parse";
import type { ProjectDocument } from "@/packages/timeline/schema";

export type TestUser = Awaited<ReturnType<typeof signIn>>;

/** A user of the stand-in sign-in, with the app's own client. */
export async function signIn(baseUrl: string, code: string = crypto.randomUUID()) {
  const session = await callRoute({ baseUrl }, "signIn", { body: { code } });
  return {
    ...session,
    id: session.user.id,
    code,
    baseUrl,
    call: <Name extends RouteName>(name: Name, input = {} as Input<Name>) =>
      callRoute({ baseUrl, token: session.accessToken }, name, input),
  };
}

export async function uploadMedia({ baseUrl, accessToken }: TestUser, path: string) {
  const headers = { authorization: `Bearer ${accessToken}` };
  const response = await fetch(`${baseUrl}/media/upload`, {
    method: "POST",
    headers,
    body: await readFile(path),
  });
  return ROUTES.uploadMedia.reply.parse(await response.json());
}

/** Clips of one second, two seconds apart. */
export function spacedClips(name = "Beach", clipCount = 3): ProjectDocument {
  return parseDocument({
    formatVersion: 1,
    project: { id: crypto.randomUUID(), name },
    assets: [{ id: "asset", name: "beach.mp4", durationMs: 60_000, width: 640, height: 360, fps: 30 }],
    tracks: [{ id: "track", slot: "V1" }],
    clips: Array.from({ length: clipCount }, (_, index) => ({
      id: `clip${index}`,
      trackId: "track",
      assetId: "asset",
      outMs: 1000,
      startMs: index * 2000,
    })),
  });
}

export async function saveNew(owner: TestUser, document = spacedClips()) {
  const { id } = document.project;
  await owner.call("saveProject", { id, body: { revision: 0, document } });
  return { id, document };
}

export async function share(owner: TestUser, id: string, guest: TestUser, role: MemberRole = "editor") {
  const { code } = await owner.call("invite", { id, body: { role } });
  await guest.call("acceptInvite", { code });
}

export type LiveEditor = Awaited<ReturnType<typeof editLive>>;

/** The app's live session on a plain document. Resolves once it is connected. */
export async function editLive(
  baseUrl: string,
  user: TestUser,
  document: ProjectDocument,
  { onRemote = (_changes: Change[]) => {}, direction = "pull" as ReturnType<LiveHost["meet"]> } = {},
) {
  const sockets: NodeWebSocket[] = [];
  class WatchedSocket extends NodeWebSocket {
    constructor(address: string) {
      super(address);
      sockets.push(this);
    }
  }
  const editor = {
    document,
    endedWith: undefined as unknown,
    session: undefined as unknown as LiveSession,
    apply(changes: Change[]) {
      editor.document = applyChanges(editor.document, changes);
      editor.session.notice(editor.document);
    },
    move(id: string, startMs: number) {
      const clip = editor.document.clips.find((clip) => clip.id === id)!;
      editor.apply([{ list: "clips", id, value: { ...clip, startMs } }]);
    },
    dropSocket: () => sockets.at(-1)?.terminate(),
  };
  await new Promise<void>((resolve, reject) => {
    const options = {
      baseUrl,
      projectId: document.project.id,
      accessToken: async () => user.accessToken,
      WebSocket: WatchedSocket as unknown as typeof WebSocket,
    };
    editor.session = new LiveSession(options, document, {
      meet: () => direction,
      applyRemote(changes) {
        onRemote(changes);
        return (editor.document = applyChanges(editor.document, changes));
      },
      onStatus: ({ isConnected }) => isConnected && resolve(),
      onEnd: (error) => reject((editor.endedWith = error)),
    });
  });
  return editor;
}

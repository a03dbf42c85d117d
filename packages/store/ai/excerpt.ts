import type { AiInput } from "@/packages/api/ai/requests";
import { engine, type StoredFile } from "@/packages/platform/engine";
import { parseDocument } from "@/packages/timeline/parse";
import { FORMAT_VERSION, type MediaAsset, type ProjectDocument } from "@/packages/timeline/schema";
import type { TimeRange } from "@/packages/timeline/time";

const AS_IT_IS = { resolution: "1080p", fps: 30, quality: "source", compositor: "auto" } as const;

export interface Part extends TimeRange {
  asset: MediaAsset;
}

/** A project of one picture, one sound, or both, with no effects. */
function bareProject(picture: Part | undefined, sound: Part | undefined): ProjectDocument {
  const parts = Object.entries({ V1: picture, A1: sound }).flatMap(([slot, part]) =>
    part ? { slot, ...part } : [],
  );
  return parseDocument({
    formatVersion: FORMAT_VERSION,
    project: { id: "excerpt", originalSoundMuted: true },
    assets: parts.map(({ slot, asset }) => ({ ...asset, id: slot })),
    tracks: parts.map(({ slot }) => ({ id: slot, slot })),
    clips: parts.map(({ slot, startMs, endMs }) => ({
      id: slot,
      trackId: slot,
      assetId: slot,
      inMs: startMs,
      outMs: endMs,
    })),
  });
}

export function whole(asset: MediaAsset): Part {
  return { asset, startMs: 0, endMs: asset.durationMs };
}

/** An MP4 of a picture under a sound. Like every export, it has no frame outside its range and no metadata. */
export async function joinedVideo(
  picture: Part,
  sound: Part | undefined,
  signal: AbortSignal,
): Promise<StoredFile> {
  return (
    await engine.call(
      "exportVideo",
      { document: bareProject(picture, sound), settings: AS_IT_IS },
      { signal },
    )
  ).file;
}

/** Exactly what may leave the device. */
export async function excerptFile(
  part: Part,
  input: AiInput,
  withSound: boolean,
  signal: AbortSignal,
): Promise<{ file: StoredFile; contentType: string }> {
  if (input === "sound") {
    const { file } = await engine.call(
      "exportAudio",
      { document: bareProject(undefined, part), format: "m4a" },
      { signal },
    );
    return { file, contentType: "audio/mp4" };
  }
  if (part.asset.kind === "image") {
    return {
      ...(await engine.call("bareStill", { asset: part.asset }, { signal })),
      contentType: "image/png",
    };
  }
  const sound = withSound && part.asset.hasAudio ? part : undefined;
  return { file: await joinedVideo(part, sound, signal), contentType: "video/mp4" };
}

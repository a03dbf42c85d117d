import type { PictureRequest } from "../decode/footage";
import type { Course } from "./course";
import type { Scene, SceneOptions } from "./scene";

const LEAD_S = 1;
/** A decoder gets over a gap of this size without help. */
const HOP_MS = 150;

interface Reading {
  request: PictureRequest;
  file: string;
  /** How far it moved since the tick before. */
  stepMs?: number;
}

/** Watches the course a little ahead of playback, and sends a decoder to every cut and wrap that it sees. */
export class LookAhead {
  private tick = 0;
  private readings: Reading[] = [];

  constructor(
    private readonly scene: Scene,
    private readonly course: Course,
  ) {}

  advance(playingTick: number, proxies: SceneOptions["proxies"]): void {
    const lastTick = playingTick + LEAD_S * this.scene.fps;
    // Backwards, frames come from stretches that are kept, not from running decoders.
    for (
      this.tick = Math.max(this.tick, playingTick);
      this.tick <= lastTick && this.course.rate > 0;
      this.tick++
    ) {
      const frame = this.course.frameAt(this.tick);
      if (frame === undefined) return;
      const earlier = this.readings;
      this.readings = this.scene
        .requestsAt(frame, proxies)
        .map((request) => this.follow(request, earlier, playingTick));
    }
  }

  restart(): void {
    this.tick = 0;
  }

  private follow(request: PictureRequest, earlier: Reading[], playingTick: number): Reading {
    const file = request.proxy?.file ?? request.asset.localUri;
    const sameFile = earlier.filter((reading) => reading.file === file);
    const stepFrom = (reading: Reading): number => request.sourceMs - reading.request.sourceMs;
    const own = sameFile.find((reading) => reading.request.readerId === request.readerId);
    const stepMs = own && stepFrom(own);
    const keepsPace =
      own && Math.abs(stepMs! - (own.stepMs ?? stepMs!)) <= HOP_MS && stepMs! * (own.stepMs ?? 0) >= 0;
    const carriesOn =
      keepsPace || sameFile.some((reading) => stepFrom(reading) >= 0 && stepFrom(reading) <= HOP_MS);
    if (!carriesOn && this.tick > playingTick) void this.scene.prepareRead(request);
    return { request, file, stepMs: carriesOn ? stepMs : undefined };
  }
}

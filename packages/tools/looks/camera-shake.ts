import { percentParam } from "../colour/grade";
import { wanderAt } from "../hash";
import { numberParam } from "../params";
import { chain } from "../plan/layer";
import { sourceSize } from "../plan/placement";
import { nudgeMap, zoomToCover } from "../smart/nudge";
import { defineTool } from "../tool";
import { LOOK, seedParam } from "./look";

/** In short sides of the picture. */
const FULL_SHIFT = 0.05;
const FULL_TURN_RADIANS = 0.025;

export const cameraShake = defineTool({
  ...LOOK,
  key: "cameraShake",
  icon: "vibration",
  params: {
    amount: percentParam(40, { animatable: true }),
    speed: numberParam({ min: 0.2, max: 5, step: 0.1, initial: 1, unit: "times" }),
    seed: seedParam,
  },
  picture(layer, { amount, speed, seed }, { output, timelineMs }) {
    if (amount === 0) return;
    const { widthPx, heightPx } = sourceSize(layer.source, output);
    const aspect = widthPx / heightPx;
    const time = (speed * timelineMs) / 1000;
    // A slow sway with a tremor on top, as a hand gives.
    const sway = (axis: number): number =>
      0.7 * wanderAt(10 * seed + axis, 3 * time) + 0.3 * wanderAt(10 * seed + axis + 3, 11 * time);
    const shift = (FULL_SHIFT * Math.min(1, aspect) * amount) / 100;
    const turn = (FULL_TURN_RADIANS * amount) / 100;
    const zoom = Math.max(
      ...[turn, -turn].map((most) => zoomToCover({ x: shift, y: shift, turn: most }, aspect)),
    );
    const nudge = { x: shift * sway(0), y: shift * sway(1), turn: turn * sway(2) };
    layer.geometry.steady = chain(layer.geometry.steady, nudgeMap(nudge, zoom));
  },
});

import { haptics } from "@/packages/platform/haptics";
import { endGesture, runEdit, selectActiveItem, selectDocument, selected } from "@/packages/store/editor";
import type { AppStore } from "@/packages/store/store";
import { findItem, isClip, isMainTrack, type Item } from "@/packages/timeline/edits";
import type { ProjectDocument } from "@/packages/timeline/schema";
import { clamp } from "@/packages/timeline/time";
import { bindTool } from "@/packages/tools/bind";
import { entryOf, keyframeTimeAt, setEffect } from "@/packages/tools/edits";
import type { NumberParam } from "@/packages/tools/params";
import type { Point } from "@/packages/tools/plan/layer";
import type { DragHandlers, DragPoint } from "../controls/drag-area";
import { caughtAngle, caughtShift, centreOf, contains, cornersInPoints } from "./layer-geometry";
import { layerOutlines, type PictureSize } from "./on-picture";
import { pause, playhead } from "./playback";
import { createSignal } from "./signal";

type Transform = Record<"x" | "y" | "scale" | "rotation", number>;

const KNOB_REACH_PT = 22;
export const KNOB_PT = 24;

/** In points on the picture. */
export const guides = createSignal<{ x?: number; y?: number }>({});

/** At the bottom right corner, but inside the picture, where it can be reached. */
export function knobOf(corners: readonly Point[], { width, height }: PictureSize): Point {
  const inset = KNOB_PT / 2 + 2;
  return [clamp(corners[2][0], inset, width - inset), clamp(corners[2][1], inset, height - inset)];
}

export function isBackdrop(document: ProjectDocument, item: Item): boolean {
  return isClip(item) && isMainTrack(document, item.trackId);
}

interface Grip {
  item: Item;
  corners: Point[];
  from: Transform;
  byKnob: boolean;
}

/** Moves, scales and turns layers right on the picture, through their `transform` effect. */
export function createLayerDrags(store: AppStore, size: PictureSize): DragHandlers {
  let grip: Grip | undefined;
  let pinch = { scale: 1, degrees: 0 };

  function layers(): { item: Item; corners: Point[] }[] {
    const document = selectDocument(store.getState());
    return layerOutlines.get().flatMap((outline) => {
      const item = findItem(document, outline.id);
      return item ? [{ item, corners: cornersInPoints(outline, size) }] : [];
    });
  }

  const activeLayer = (): ReturnType<typeof layers>[number] | undefined =>
    layers().find(({ item }) => item === selectActiveItem(store.getState()));
  const layerAt = ({ x, y }: DragPoint): ReturnType<typeof layers>[number] | undefined =>
    layers()
      .filter(({ corners }) => contains(corners, x, y))
      .at(-1);
  const boundTransform = (item: Item): ReturnType<typeof bindTool> =>
    bindTool(entryOf(item, "transform") ?? { type: "transform", params: {} });

  function take(layer: ReturnType<typeof activeLayer>, byKnob: boolean): void {
    if (!layer || store.getState().editor.readOnly) return;
    pause();
    store.dispatch(selected([layer.item.id]));
    const from = boundTransform(layer.item).valuesAt(keyframeTimeAt(layer.item, playhead.get())) as Transform;
    grip = { ...layer, from, byKnob };
  }

  function set({ item }: Grip, changes: Partial<Transform>): void {
    const { params } = boundTransform(item).tool;
    const limited = Object.entries(changes).map(([name, value]) => {
      const { min, max } = params[name] as NumberParam;
      return [name, clamp(Math.round(value * 1e4) / 1e4, min, max)];
    });
    const edit = setEffect(
      item.id,
      "transform",
      Object.fromEntries(limited),
      keyframeTimeAt(item, playhead.get()),
    );
    if (!store.dispatch(runEdit(edit, { gesture: "layer" }))) grip = undefined;
  }

  function scaleAndTurn(held: Grip, scale: number, degrees: number): void {
    set(held, { scale: held.from.scale * scale, rotation: caughtAngle(held.from.rotation + degrees) });
  }

  function letGo(): void {
    grip = undefined;
    pinch = { scale: 1, degrees: 0 };
    guides.set({});
    store.dispatch(endGesture());
  }

  return {
    onTap(point) {
      const layer = layerAt(point);
      store.dispatch(selected(layer ? [layer.item.id] : []));
    },
    onStart(point) {
      const active = activeLayer();
      const [knobX, knobY] = active ? knobOf(active.corners, size) : [NaN, NaN];
      if (Math.hypot(point.x - knobX, point.y - knobY) < KNOB_REACH_PT) return take(active, true);
      const document = selectDocument(store.getState());
      if (active && !isBackdrop(document, active.item) && contains(active.corners, point.x, point.y))
        return take(active, false);
      // The main picture is moved only on purpose, once it is selected.
      const top = layerAt(point);
      if (top && (!isBackdrop(document, top.item) || top.item === active?.item)) take(top, false);
    },
    onMove({ x, y, dx, dy }) {
      if (!grip) return;
      const { corners, from } = grip;
      if (grip.byKnob) {
        const [centreX, centreY] = centreOf(corners);
        const [nowX, nowY, thenX, thenY] = [x - centreX, y - centreY, x - dx - centreX, y - dy - centreY];
        const degrees = ((Math.atan2(nowY, nowX) - Math.atan2(thenY, thenX)) * 180) / Math.PI;
        return scaleAndTurn(grip, Math.hypot(nowX, nowY) / Math.max(1, Math.hypot(thenX, thenY)), degrees);
      }
      const { width, height } = size;
      const across = caughtShift(
        corners.map(([cornerX]) => cornerX),
        dx,
        width,
      );
      const down = caughtShift(
        corners.map(([, cornerY]) => cornerY),
        dy,
        height,
      );
      const shown = guides.get();
      if ((across.guide ?? shown.x) !== shown.x || (down.guide ?? shown.y) !== shown.y) haptics.tick();
      guides.set({ x: across.guide, y: down.guide });
      set(grip, { x: from.x + across.shift / width, y: from.y + down.shift / height });
    },
    onEnd: letGo,
    onPinch({ scale, degrees }) {
      if (!grip) take(activeLayer(), false);
      pinch = { scale: pinch.scale * scale, degrees: pinch.degrees + degrees };
      if (grip) scaleAndTurn(grip, pinch.scale, pinch.degrees);
    },
    onPinchEnd: letGo,
  };
}

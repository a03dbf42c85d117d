import { clsx } from "clsx";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTranslation } from "@/packages/i18n";
import { selectPeopleHere } from "@/packages/store/cloud";
import { selectDocument } from "@/packages/store/editor";
import { useAppSelector, useAppStore } from "@/packages/store/store";
import { isClip, startingAt, type Item } from "@/packages/timeline/edits";
import type { MediaAsset, ProjectDocument } from "@/packages/timeline/schema";
import type { TimeRange } from "@/packages/timeline/time";
import { cuesOf } from "@/packages/tools/graphics/cues";
import { personColour } from "../cloud";
import { useSignal } from "../preview/signal";
import { timecode } from "../preview/timecode";
import { Badge, Icon, Text, useColours } from "../ui";
import { activatable } from "../controls/activatable";
import { carried, draft } from "./drags";
import { openTransition } from "./gestures";
import { hasTransitionButton } from "./hit-test";
import { INSET_PT, ItemView } from "./item-view";
import { layOutLanes, selectLanes, type Lane } from "./lanes";
import { TrimHandles } from "./trim-handles";
import type { Page } from "./viewport";

/** Narrower things are drawn together as one block, which bounds what any zoom costs. */
const NARROWEST_PT = 12;

function onPage<Range extends TimeRange>(
  ranges: readonly Range[],
  page: Page,
  alwaysDrawn: (range: Range) => boolean = () => false,
): { drawn: Range[]; blocks: TimeRange[] } {
  const drawn: Range[] = [];
  const blocks: TimeRange[] = [];
  const narrowestMs = NARROWEST_PT / page.ptPerMs;
  for (const range of ranges) {
    const { startMs, endMs } = range;
    if (endMs < page.startMs || startMs > page.endMs) continue;
    const last = blocks.at(-1);
    if (endMs - startMs >= narrowestMs || alwaysDrawn(range)) drawn.push(range);
    else if (last && endMs - last.startMs < 2 * narrowestMs && startMs - last.endMs < 2 / page.ptPerMs)
      last.endMs = endMs;
    else blocks.push({ startMs, endMs });
  }
  return { drawn, blocks };
}

function boxOf(
  { startMs, endMs }: TimeRange,
  lane: Lane,
  page: Page,
): Record<"left" | "top" | "width" | "height", number> {
  const fromMs = Math.max(startMs, page.startMs);
  return {
    left: (fromMs - page.startMs) * page.ptPerMs,
    top: lane.top + INSET_PT,
    width: Math.max(2, (Math.min(endMs, page.endMs) - fromMs) * page.ptPerMs - 1),
    height: lane.height - 2 * INSET_PT,
  };
}

function Blocks({
  blocks,
  lane,
  page,
}: {
  blocks: TimeRange[];
  lane: Lane;
  page: Page;
}): ReactElement | null {
  const colours = useColours();
  if (blocks.length === 0) return null;
  const path = blocks
    .map((block) => boxOf(block, lane, page))
    .map(
      ({ left, width, height }) =>
        `M${left.toFixed(1)} ${INSET_PT}h${width.toFixed(1)}v${height}h-${width.toFixed(1)}z`,
    );
  return (
    <View pointerEvents="none" className="absolute" style={{ top: lane.top }}>
      <Svg width={(page.endMs - page.startMs) * page.ptPerMs} height={lane.height}>
        <Path d={path.join("")} fill={colours.muted} fillOpacity={0.5} />
      </Svg>
    </View>
  );
}

function CaptionCues({
  document,
  lane,
  page,
}: {
  document: ProjectDocument;
  lane: Lane;
  page: Page;
}): ReactElement {
  const { drawn, blocks } = onPage(document.captions.flatMap(cuesOf), page);
  return (
    <>
      <Blocks blocks={blocks} lane={lane} page={page} />
      {drawn.map((cue, index) => (
        <View
          key={index}
          pointerEvents="none"
          className="absolute justify-center overflow-hidden rounded-md bg-primarySoft"
          style={boxOf(cue, lane, page)}
        >
          <Text variant="caption" numberOfLines={2} className="px-1.5">
            {cue.text}
          </Text>
        </View>
      ))}
    </>
  );
}

const TRANSITION_ICON = <Icon name="animation" size={16} tone="onPrimary" />;
const PLAIN_CUT_ICON = <View className="h-3 w-0.5 rounded-full bg-onPrimary" />;

function TransitionButtons({ lane, page }: { lane: Lane; page: Page }): ReactElement[] {
  const { t } = useTranslation();
  const store = useAppStore();
  const selectedIds = useAppSelector((state) => state.editor.selectedIds);
  return lane.items.flatMap((placed, index) => {
    const { item, startMs } = placed;
    if (startMs < page.startMs || startMs > page.endMs) return [];
    if (!hasTransitionButton(lane, index, selectedIds, page.ptPerMs)) return [];
    const isSet = item.effects.some(({ type, enabled }) => enabled && type === "transitions");
    return (
      <View
        key={item.id}
        {...activatable(t("timeline.transitionAt", { time: timecode(startMs) }), () =>
          openTransition(store, placed),
        )}
        className={clsx(
          "web:cursor-pointer absolute h-6 w-6 items-center justify-center rounded-md",
          isSet ? "bg-primary" : "bg-text",
        )}
        style={{ left: (startMs - page.startMs) * page.ptPerMs - 12, top: lane.top + lane.height / 2 - 12 }}
      >
        {isSet ? TRANSITION_ICON : PLAIN_CUT_ICON}
      </View>
    );
  });
}

/** Everything on the lanes within a page. It does not render while the page merely scrolls or plays. */
export function LaneItems({ page }: { page: Page }): ReactElement {
  const restingLanes = useAppSelector(selectLanes);
  const colours = useColours();
  const saved = useAppSelector(selectDocument);
  const selectedIds = useAppSelector((state) => state.editor.selectedIds);
  const readOnly = useAppSelector((state) => state.editor.readOnly);
  const people = useAppSelector(selectPeopleHere);
  const drafted = useSignal(draft);
  const inHand = useSignal(carried);
  const document = drafted ?? saved;
  const { fps, originalSoundMuted } = document.project;
  const lanes = useMemo(
    () => (drafted ? layOutLanes(drafted, restingLanes) : restingLanes),
    [drafted, restingLanes],
  );
  const assets = useMemo(() => new Map(document.assets.map((asset) => [asset.id, asset])), [document.assets]);
  const assetOf = (item: Item): MediaAsset | undefined =>
    isClip(item) ? assets.get(item.assetId) : undefined;
  const selection = new Set(selectedIds);
  const outlineOf = (id: string): string | undefined => {
    const person = people.find((candidate) => candidate.selectedIds.includes(id));
    return selection.has(id) ? colours.primary : person && personColour(person.userId);
  };

  return (
    <>
      {lanes.flatMap((lane) => {
        const { slot, track, top, height } = lane;
        if (slot === "CAP") return [<CaptionCues key={slot} document={document} lane={lane} page={page} />];
        const { drawn, blocks } = onPage(lane.items, page, ({ item }) => item.id === selectedIds.at(-1));
        return [
          <Blocks key={lane.key} blocks={blocks} lane={lane} page={page} />,
          ...drawn.map(({ item }) => (
            <ItemView
              key={item.id}
              {...{ item, slot, page, top, height }}
              asset={assetOf(item)}
              selected={selection.has(item.id)}
              outline={outlineOf(item.id)}
              silenced={track?.muted || (originalSoundMuted && slot?.startsWith("V"))}
              dimmed={track?.locked || (!!inHand && selection.has(item.id))}
            />
          )),
        ];
      })}
      {!drafted && lanes.map((lane) => <TransitionButtons key={lane.key} lane={lane} page={page} />)}
      {selectedIds.length === 1 &&
        !readOnly &&
        !inHand &&
        lanes.map((lane) => {
          const placed = lane.items.find(({ item }) => item.id === selectedIds[0]);
          return (
            placed && !lane.track?.locked && <TrimHandles key={lane.key} {...{ lane, placed, page, fps }} />
          );
        })}
      {inHand && (
        <View pointerEvents="none" className="absolute opacity-90">
          <ItemView
            {...{ page, slot: inHand.slot, top: inHand.top, height: inHand.height }}
            item={startingAt(inHand.item, inHand.startMs)}
            asset={assetOf(inHand.item)}
            outline={colours.text}
          />
          {inHand.slot && (
            <View
              className="absolute w-12"
              style={{ left: (inHand.startMs - page.startMs) * page.ptPerMs + 4, top: inHand.top + 6 }}
            >
              <Badge label={inHand.slot} tone="primary" />
            </View>
          )}
        </View>
      )}
    </>
  );
}

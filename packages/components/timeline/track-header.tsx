import { memo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import { runEdit } from "@/packages/store/editor";
import { useAppDispatch } from "@/packages/store/store";
import { closeGaps, updateTrack } from "@/packages/timeline/edits";
import { Dialog, Icon, IconButton, ListRow, SwitchRow, Text, Touchable } from "../ui";
import type { LaneFrame } from "./lanes";

export const NARROW_HEADER_PT = 44;
export const WIDE_HEADER_PT = 136;

/** A track's name, which opens its menu. Where there is room, mute and lock stand beside it. */
export const TrackHeader = memo(function TrackHeader({
  slot,
  track,
  height,
  wide,
}: Pick<LaneFrame, "slot" | "track" | "height"> & { wide: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [menuOpen, setMenuOpen] = useState(false);
  if (!slot) {
    return (
      <View className="w-11 items-center justify-center" style={{ height }}>
        <Icon name="title" size={16} tone="muted" />
      </View>
    );
  }
  const { muted = false, locked = false } = track ?? {};
  const setMuted = (value: boolean): void => void dispatch(runEdit(updateTrack(slot, { muted: value })));
  const setLocked = (value: boolean): void => void dispatch(runEdit(updateTrack(slot, { locked: value })));
  const [title, muteLabel, lockLabel] = ["track", "mute", "lock"].map((key) =>
    t(`timeline.${key}`, { slot }),
  );
  const hasSound = slot !== "CAP";
  return (
    <View className="flex-row items-center" style={{ height }}>
      <Touchable
        aria-label={title}
        className="h-11 w-11 items-center justify-center"
        onPress={() => setMenuOpen(true)}
      >
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2} className="font-semibold">
          {slot}
        </Text>
        {!wide && (
          <View className="flex-row gap-0.5">
            {muted && <Icon name="volume-off" size={12} tone="primary" />}
            {locked && <Icon name="lock" size={12} tone="primary" />}
          </View>
        )}
      </Touchable>
      {wide && (
        <>
          <IconButton
            icon={locked ? "lock" : "lock-open"}
            size={16}
            tone="muted"
            label={lockLabel}
            selected={locked}
            onPress={() => setLocked(!locked)}
          />
          {hasSound && (
            <IconButton
              icon={muted ? "volume-off" : "volume-up"}
              size={16}
              tone="muted"
              label={muteLabel}
              selected={muted}
              onPress={() => setMuted(!muted)}
            />
          )}
        </>
      )}
      <Dialog visible={menuOpen} title={title} onClose={() => setMenuOpen(false)}>
        {hasSound && <SwitchRow label={muteLabel} value={muted} onChange={setMuted} />}
        <SwitchRow label={lockLabel} value={locked} onChange={setLocked} />
        {hasSound && track && (
          <ListRow
            icon="format-indent-decrease"
            title={t("commands.closeGaps")}
            onPress={() => {
              setMenuOpen(false);
              dispatch(runEdit(closeGaps(track.id)));
            }}
          >
            {null}
          </ListRow>
        )}
      </Dialog>
    </View>
  );
});

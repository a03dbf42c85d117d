import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { describeError, useFormat, useTranslation } from "@/packages/i18n";
import { engine, type EngineTasks } from "@/packages/platform/engine";
import { runEdit } from "@/packages/store/editor";
import { useAppDispatch } from "@/packages/store/store";
import type { Clip, MediaAsset } from "@/packages/timeline/schema";
import { switchEffectAt } from "@/packages/tools/edits";
import type { stabilise } from "@/packages/tools/smart/stabilise";
import type { SteadySettings } from "@/packages/tools/smart/steady-path";
import { unbrokenRun } from "@/packages/tools/smart/unbroken-run";
import type { TimeRange } from "@/packages/timeline/time";
import { GeneratedControls } from "../../controls";
import { Button, Notice, ProgressBar, Text } from "../../ui";
import type { PanelProps } from "../panel";
import { PathGraph } from "./path-graph";

type Report = ReturnType<EngineTasks["reportSteadying"]>;
type Outcome = { fraction: number } | { report: Report } | { failure: unknown };

interface StatusProps {
  asset: MediaAsset;
  clip: Clip;
  range: TimeRange;
  settings: SteadySettings;
  onCancel(): void;
}

function Status({ asset, clip, range: { startMs, endMs }, settings, onCancel }: StatusProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [outcome, setOutcome] = useState<Outcome>({ fraction: 0 });
  const [attempt, setAttempt] = useState(0);
  const { strength, tripod, maxZoom } = settings;
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const show = (next: Outcome): void => void (signal.aborted || setOutcome(next));
    const input = { asset, range: { startMs, endMs }, settings: { strength, tripod, maxZoom } };
    engine.call("reportSteadying", input, { signal, report: show }).then(
      (report) => show({ report }),
      (failure: unknown) => show({ failure }),
    );
    return () => controller.abort();
  }, [asset, startMs, endMs, strength, tripod, maxZoom, attempt]);

  if ("failure" in outcome) {
    return (
      <Notice tone="error" message={describeError(t, outcome.failure)}>
        <Button variant="secondary" label={t("common.retry")} onPress={() => setAttempt(attempt + 1)} />
      </Notice>
    );
  }
  if ("fraction" in outcome) {
    return (
      <View className="min-h-24 flex-row items-center gap-2">
        <View className="flex-1 gap-2">
          <Text variant="small">{t("stabilise.analysing")}</Text>
          <ProgressBar fraction={outcome.fraction} label={t("stabilise.analysing")} />
        </View>
        <Button variant="ghost" label={t("common.cancel")} onPress={onCancel} />
      </View>
    );
  }
  const { frames, zoom, hasAnythingToTrack } = outcome.report;
  if (!hasAnythingToTrack) return <Notice message={t("stabilise.nothingToTrack")} />;
  return (
    <PathGraph
      frames={frames}
      clip={clip}
      caption={t("stabilise.zoom", { percent: format.percent(zoom - 1) })}
    />
  );
}

export function StabilisePanel(props: PanelProps<typeof stabilise.params>): ReactElement {
  const { document, clip, asset, values, tool } = props;
  const dispatch = useAppDispatch();
  const index = clip?.effects.findIndex(({ type, enabled }) => type === tool.key && enabled) ?? -1;
  return (
    <View className="gap-1">
      {clip && asset && index >= 0 && (
        <Status
          key={clip.id}
          asset={asset}
          clip={clip}
          range={unbrokenRun(document, clip, tool.key)}
          settings={values}
          // The preview measures for as long as the effect is on, so cancelling switches it off.
          onCancel={() => dispatch(runEdit(switchEffectAt(clip.id, index, false)))}
        />
      )}
      <GeneratedControls
        {...props}
        names={values.tripod ? ["tripod", "maxZoom"] : ["tripod", "strength", "maxZoom"]}
      />
    </View>
  );
}

import { clsx } from "clsx";
import { memo, type ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useFormat, useTranslation } from "@/packages/i18n";
import type { ProjectSummary } from "@/packages/store/library";
import { SyncBadge } from "../cloud";
import { Badge, Icon, IconButton, Text, Touchable, useIsWide } from "../ui";
import { useCover } from "./use-cover";

export interface ListedProject extends ProjectSummary {
  /** It is fetched when it is opened. */
  cloudOnly?: boolean;
}

/** A tall picture that is shown whole lies on a blur of itself. */
function Cover({ uri, isWhole }: { uri: string; isWhole: boolean }): ReactElement {
  const shared = { "aria-hidden": true, source: { uri }, style: StyleSheet.absoluteFill };
  return (
    <>
      <Image {...shared} resizeMode="cover" blurRadius={isWhole ? 24 : undefined} />
      {isWhole && <Image {...shared} resizeMode="contain" />}
    </>
  );
}

interface ProjectCardProps {
  project: ListedProject;
  onOpen(project: ListedProject): void;
  onMore(project: ListedProject): void;
}

export const ProjectCard = memo(function ProjectCard({
  project,
  onOpen,
  onMore,
}: ProjectCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const { id, name, aspect, durationMs, updatedAtMs, cloudOnly } = project;
  const uri = useCover(id);
  return (
    <View className="flex-1 overflow-hidden rounded-lg bg-surface">
      {/* Reversed, so that the name comes first for a screen reader. */}
      <Touchable
        onPress={() => onOpen(project)}
        onLongPress={cloudOnly ? undefined : () => onMore(project)}
        className={isWide ? "flex-col-reverse" : "flex-row-reverse items-center p-2"}
      >
        <View className={clsx("gap-1 pe-10 ps-3", isWide ? "py-3" : "flex-1")}>
          <Text className="font-semibold" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {format.date(updatedAtMs)} · {aspect}
          </Text>
          {cloudOnly ? (
            <Badge tone="primary" icon="cloud-queue" label={t("home.inCloud")} />
          ) : (
            <SyncBadge projectId={id} />
          )}
        </View>
        <View
          className={clsx(
            "items-center justify-center overflow-hidden bg-raised",
            isWide ? "aspect-video" : "h-20 w-28 rounded-md",
          )}
        >
          {uri ? (
            <Cover uri={uri} isWhole={isWide && aspect !== "16:9"} />
          ) : (
            <Icon name={cloudOnly ? "cloud-queue" : "movie"} size={28} tone="muted" />
          )}
          <View className="absolute bottom-1 end-1 rounded bg-black/75 px-1.5 py-0.5">
            <Text variant="caption" style={{ color: "white", fontVariant: ["tabular-nums"] }}>
              {format.duration(durationMs)}
            </Text>
          </View>
        </View>
      </Touchable>
      {!cloudOnly && (
        <View
          pointerEvents="box-none"
          className={clsx("absolute bottom-0 end-0 justify-center", isWide ? "h-24" : "top-0")}
        >
          <IconButton
            icon="more-vert"
            tone="muted"
            label={t("home.optionsFor", { name })}
            onPress={() => onMore(project)}
          />
        </View>
      )}
    </View>
  );
});

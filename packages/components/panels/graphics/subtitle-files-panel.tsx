import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import { fileNameFor, files, readBytes, writeText } from "@/packages/platform/files";
import { saveToFiles } from "@/packages/platform/gallery";
import { picker } from "@/packages/platform/picker";
import { runEdit } from "@/packages/store/editor";
import { reportError } from "@/packages/store/notices";
import { useAppDispatch } from "@/packages/store/store";
import { EditorError } from "@/packages/timeline/errors";
import { importSubtitles } from "@/packages/tools/graphics/caption-edits";
import { cuesOf } from "@/packages/tools/graphics/cues";
import {
  MAX_SUBTITLE_BYTES,
  readSubtitles,
  SUBTITLE_FORMATS,
  writeSubtitles,
  type SubtitleFormat,
} from "@/packages/tools/graphics/subtitle-format";
import { Button, Text } from "../../ui";
import type { PanelProps } from "../panel";

export function SubtitleFilesPanel({ document }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cues = document.captions.flatMap(cuesOf).sort((a, b) => a.startMs - b.startMs);
  const showFailure = (error: unknown): void => void dispatch(reportError(error));

  async function open(): Promise<void> {
    const [file] = await picker.pickFiles([], false);
    if (!file) return;
    try {
      if ((await files.open(file)).sizeBytes > MAX_SUBTITLE_BYTES) throw new EditorError("subtitleTooLong");
      dispatch(runEdit(importSubtitles(readSubtitles(new TextDecoder().decode(await readBytes(file))))));
    } finally {
      picker.release(file);
    }
  }

  async function save(format: SubtitleFormat): Promise<void> {
    const file = `exports/subtitles.${format}` as const;
    await writeText(file, writeSubtitles(cues, format));
    await saveToFiles(file, fileNameFor(document.project.name, format));
  }

  return (
    <View className="gap-2">
      <Button icon="file-open" label={t("captions.openFile")} onPress={() => open().catch(showFailure)} />
      {cues.length > 0 && (
        <Text variant="small" tone="muted">
          {t("captions.replaces")}
        </Text>
      )}
      {SUBTITLE_FORMATS.map((format) => (
        <Button
          key={format}
          variant="secondary"
          label={t("captions.saveFile", { format: format.toUpperCase() })}
          disabled={cues.length === 0}
          onPress={() => save(format).catch(showFailure)}
        />
      ))}
    </View>
  );
}

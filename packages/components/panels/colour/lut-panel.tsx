import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { describeError, useTranslation } from "@/packages/i18n";
import { files, readBytes } from "@/packages/platform/files";
import { picker } from "@/packages/platform/picker";
import { EditorError } from "@/packages/timeline/errors";
import { MAX_CUBE_FILE_BYTES, parseCube } from "@/packages/tools/colour/cube-file";
import type { lutImport } from "@/packages/tools/colour/lut-import";
import { GeneratedControls } from "../../controls";
import { Button, Notice, Text } from "../../ui";
import type { PanelProps } from "../panel";

export function LutPanel(props: PanelProps<typeof lutImport.params>): ReactElement {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<unknown>();
  const { lut } = props.values;
  const choose = async (): Promise<void> => {
    try {
      const [file] = await picker.pickFiles([], false);
      if (!file) return;
      setFailure(undefined);
      if ((await files.open(file)).sizeBytes > MAX_CUBE_FILE_BYTES) throw new EditorError("lutTooLarge");
      const bytes = await readBytes(file).finally(() => picker.release(file));
      const table = parseCube(new TextDecoder().decode(bytes));
      props.change({ lut: { name: file.name.slice(0, 255), ...table } });
      props.commit();
    } catch (error) {
      setFailure(error);
    }
  };
  return (
    <View className="gap-2">
      {lut && (
        <Text variant="small" numberOfLines={2}>
          {lut.name}
        </Text>
      )}
      <Button variant="secondary" icon="folder-open" label={t("lut.choose")} onPress={choose} />
      {failure !== undefined && <Notice tone="error" message={describeError(t, failure)} />}
      {lut && <GeneratedControls {...props} />}
    </View>
  );
}

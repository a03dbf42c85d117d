import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import { turnedBy, type rotate } from "@/packages/tools/compositing/rotate";
import { ParamControl } from "../../controls";
import { Chip } from "../../ui";
import type { PanelProps } from "../panel";

export function RotatePanel(props: PanelProps<typeof rotate.params>): ReactElement {
  const { values, change, commit } = props;
  const { t } = useTranslation();
  const settle = (changes: Partial<typeof values>): void => {
    change(changes);
    commit();
  };
  // A flip mirrors the picture as it is seen, straightening included.
  const flip = (name: "flipX" | "flipY"): void =>
    settle({ [name]: !values[name], straighten: 0 - values.straighten });
  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        <Chip icon="rotate-left" label={t("rotate.left")} onPress={() => settle(turnedBy(values, -1))} />
        <Chip icon="rotate-right" label={t("rotate.right")} onPress={() => settle(turnedBy(values, 1))} />
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          icon="swap-horiz"
          label={t("tools.rotate.params.flipX")}
          selected={values.flipX}
          onPress={() => flip("flipX")}
        />
        <Chip
          icon="swap-vert"
          label={t("tools.rotate.params.flipY")}
          selected={values.flipY}
          onPress={() => flip("flipY")}
        />
      </View>
      <ParamControl {...props} name="straighten" />
    </>
  );
}

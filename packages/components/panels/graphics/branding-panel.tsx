import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import { runEdit } from "@/packages/store/editor";
import { importOneAsset } from "@/packages/store/importing";
import { rememberAsset } from "@/packages/store/settings";
import { useAppDispatch, useAppSelector } from "@/packages/store/store";
import { addAssets, inSequence, type Edit } from "@/packages/timeline/edits";
import type { MediaAsset } from "@/packages/timeline/schema";
import { setEffect } from "@/packages/tools/edits";
import type { branding } from "@/packages/tools/graphics/branding";
import { GeneratedControls } from "../../controls";
import { Button } from "../../ui";
import type { PanelProps } from "../panel";

function setLogo(graphicId: string, logo: MediaAsset): Edit {
  return inSequence([addAssets([logo]), setEffect(graphicId, "branding", { assetId: logo.id })]);
}

export function BrandingPanel(props: PanelProps<typeof branding.params>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const remembered = useAppSelector((state) => state.settings.rememberedAssets.logo);
  const graphicId = props.graphic?.id;

  const hasLogo = props.values.assetId !== "";
  useEffect(() => {
    if (graphicId && !hasLogo && remembered) dispatch(runEdit(setLogo(graphicId, remembered)));
    // Only on opening: afterwards a missing logo is the user's own undo.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [graphicId]);

  async function choose(): Promise<void> {
    const logo = await dispatch(importOneAsset(["image"]));
    if (logo && graphicId && dispatch(runEdit(setLogo(graphicId, logo))))
      dispatch(rememberAsset({ key: "logo", asset: logo }));
  }

  return (
    <View className="gap-2">
      <Button
        variant={hasLogo ? "secondary" : "primary"}
        icon="image"
        label={t("graphics.chooseLogo")}
        onPress={choose}
      />
      {hasLogo && <GeneratedControls {...props} />}
    </View>
  );
}

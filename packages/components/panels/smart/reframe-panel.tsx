import type { ReactElement } from "react";
import { useTranslation } from "@/packages/i18n";
import { runEdit } from "@/packages/store/editor";
import { useAppDispatch } from "@/packages/store/store";
import { updateProject } from "@/packages/timeline/edits";
import type { reframe } from "@/packages/tools/smart/reframe";
import { GeneratedControls } from "../../controls";
import { Button } from "../../ui";
import type { PanelProps } from "../panel";

export function ReframePanel(props: PanelProps<typeof reframe.params>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      {props.document.project.aspect !== "9:16" && (
        <Button
          icon="crop-portrait"
          label={t("reframe.makeVertical")}
          className="my-1"
          onPress={() => dispatch(runEdit(updateProject({ aspect: "9:16" })))}
        />
      )}
      <GeneratedControls {...props} />
    </>
  );
}

import type { ReactElement } from "react";
import { areaOfRegion, regionOfArea, type AreaParams } from "@/packages/tools/compositing/area";
import { regionBlur } from "@/packages/tools/compositing/region-blur";
import { GeneratedControls } from "../../controls";
import type { PanelProps } from "../panel";
import { ClipBox } from "./clip-box";

/** For a tool that works in a shape: its usual controls, and the shape's box on the picture. */
export function AreaPanel(props: PanelProps<AreaParams>): ReactElement {
  const { tool, document, clip, values, change, commit } = props;
  return (
    <>
      <GeneratedControls {...props} />
      {clip && (
        <ClipBox
          document={document}
          clip={clip}
          space={tool.key === regionBlur.key ? "source" : "picture"}
          region={regionOfArea(values)}
          onChange={(region) => change(areaOfRegion(region))}
          onCommit={commit}
        />
      )}
    </>
  );
}

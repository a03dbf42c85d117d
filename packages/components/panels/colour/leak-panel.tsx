import type { ReactElement } from "react";
import type { lightLeak } from "@/packages/tools/looks/light-leak";
import { GeneratedControls } from "../../controls";
import type { PanelProps } from "../panel";
import { PlaceHandle } from "./place-handle";

export function LeakPanel(props: PanelProps<typeof lightLeak.params>): ReactElement {
  const { values, clip, change, commit } = props;
  return (
    <>
      <GeneratedControls {...props} />
      <PlaceHandle
        layerId={clip?.id}
        place={[values.x, values.y]}
        onChange={([x, y]) => change({ x, y })}
        onCommit={commit}
      />
    </>
  );
}

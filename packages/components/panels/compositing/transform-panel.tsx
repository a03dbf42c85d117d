import type { ReactElement } from "react";
import { transform } from "@/packages/tools/compositing/transform";
import { GeneratedControls } from "../../controls";
import type { PanelProps } from "../panel";

const { scale, rotation, x, y } = transform.params;

/** A document may hold more than a slider can cover finely. */
const everydayRanges = {
  ...transform,
  params: {
    ...transform.params,
    scale: { ...scale, min: 0.05, logarithmic: true },
    x: { ...x, min: -1, max: 1 },
    y: { ...y, min: -1, max: 1 },
    rotation: { ...rotation, min: -360, max: 360 },
  },
};

export function TransformPanel(props: PanelProps): ReactElement {
  return <GeneratedControls {...props} tool={everydayRanges} />;
}

import type { ReactElement } from "react";
import type { whiteBalance } from "@/packages/tools/colour/white-balance";
import { ParamControl } from "../../controls";
import type { PanelProps } from "../panel";

export function WhiteBalancePanel(props: PanelProps<typeof whiteBalance.params>): ReactElement {
  return (
    <>
      <ParamControl {...props} name="temperature" gradient={["#4f8dff", "#d9d9d9", "#ffab3d"]} />
      <ParamControl {...props} name="tint" gradient={["#3fcf6b", "#d9d9d9", "#e25ce0"]} />
    </>
  );
}

import type { CustomPanels } from "../panel";
import { AudioPanel, ExportPanel, GifPanel, StillPanel, TranscodePanel } from "./panels";

export const deliveryPanels: CustomPanels = {
  export: ExportPanel,
  transcode: TranscodePanel,
  stillExport: StillPanel,
  audioExport: AudioPanel,
  gifExport: GifPanel,
};

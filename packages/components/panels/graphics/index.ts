import type { CustomPanels } from "../panel";
import { BrandingPanel } from "./branding-panel";
import { CaptionsPanel } from "./captions-panel";
import { SubtitleFilesPanel } from "./subtitle-files-panel";
import { AnimatedTitlePanel, TextPanel } from "./text-panel";
import { TranscriptPanel } from "./transcript-panel";

export const graphicsPanels: CustomPanels = {
  text: TextPanel,
  animatedTitles: AnimatedTitlePanel,
  branding: BrandingPanel,
  captions: CaptionsPanel,
  subtitleFiles: SubtitleFilesPanel,
  transcriptEdit: TranscriptPanel,
};

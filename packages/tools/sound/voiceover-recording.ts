import { defineTool } from "../tool";

export const voiceoverRecording = defineTool({
  key: "voiceoverRecording",
  tier: "pro",
  group: "sound",
  icon: "mic",
  appliesTo: ["project"],
  use: "panel",
  params: {},
});

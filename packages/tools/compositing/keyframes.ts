import { defineTool } from "../tool";

/** Its panel lists and eases the keyframes that other tools' parameters hold. */
export const keyframes = defineTool({
  key: "keyframes",
  tier: "pro",
  group: "compositing",
  icon: "timeline",
  appliesTo: ["video", "image", "graphic"],
  use: "panel",
  params: {},
});

import { expect, it } from "vitest";
import { CATALOGUE } from "@/packages/tools/catalogue";
import { toolReference } from "./tool-reference";

const FREE =
  "trim split text transitions speed loop crop rotate volume fade filters branding socialPresets autoEdit sceneDetection stabilise chromaKey reframe export transcode";
const PRO = `trackV3 trackV4 audioStems voiceoverRecording eq pitch compressor limiter noiseGate humRemoval reverb echo pan loudness
  volumeCurve detachAudio colourWheels exposure whiteBalance curves hsl splitTone channelMixer colourIsolate duotone lutImport
  scopes chromaticAberration cinematicPolish lightLeak vignette grain glow blur sharpen pixelate letterbox cameraShake keyframes
  blendMode shapeMask lumaKey splitScreen panAndZoom blurredBackdrop regionBlur motionTracking reverse freezeFrame slip slide roll
  pasteEffects syncBySound transcriptEdit subtitleFiles animatedTitles shapes progressBar stillExport audioExport gifExport`;

it.each([
  ["free", 20, FREE],
  ["pro", 62, PRO],
])("the catalogue has its %s tools, %d of them", (tier, count, names) => {
  const keys = CATALOGUE.filter((tool) => tool.tier === tier).map(({ key }) => key);
  expect(keys.sort()).toEqual(names.split(/\s+/).sort());
  expect(keys).toHaveLength(count);
});

it("the reference page says what the catalogue does", async () => {
  expect(toolReference()).not.toContain("undefined");
  await expect(toolReference()).toMatchFileSnapshot("../docs/tools.md");
});

import type { Tool } from "../tool";
import { channelMixer } from "./channel-mixer";
import { colourIsolate } from "./colour-isolate";
import { colourWheels } from "./colour-wheels";
import { curves } from "./curves";
import { duotone } from "./duotone";
import { exposure } from "./exposure";
import { filters } from "./filters";
import { hsl } from "./hsl";
import { lutImport } from "./lut-import";
import { scopes } from "./scopes";
import { splitTone } from "./split-tone";
import { whiteBalance } from "./white-balance";

export const colourTools: Tool[] = [
  filters,
  colourWheels,
  exposure,
  whiteBalance,
  curves,
  hsl,
  splitTone,
  channelMixer,
  colourIsolate,
  duotone,
  lutImport,
  scopes,
];

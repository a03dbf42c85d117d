import { balance } from "./adjust";
import { allZero, defineColourTool, signedParam } from "./grade";

export const whiteBalance = defineColourTool({
  key: "whiteBalance",
  icon: "wb-sunny",
  params: { temperature: signedParam(), tint: signedParam() },
  grade: (values) =>
    allZero(values) ? undefined : (colour) => balance(colour, values.temperature / 100, values.tint / 100),
});

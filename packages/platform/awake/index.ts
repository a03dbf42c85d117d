import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { newId } from "../ids";

/** Keeps the screen on for the length of the work. A device may refuse, and the work goes on regardless. */
export async function whileAwake<Result>(work: () => Promise<Result>): Promise<Result> {
  const tag = newId();
  const awake = activateKeepAwakeAsync(tag);
  awake.catch(() => {});
  try {
    return await work();
  } finally {
    awake.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }
}

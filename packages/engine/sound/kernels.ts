import kernelsUrl from "@/build/sound.wasm";
import { floatKernels, type KernelsNamed } from "../float-kernels";

export type Kernels = KernelsNamed<
  | "windowed"
  | "fourWayPass"
  | "twoWayPass"
  | "resample"
  | "binPowers"
  | "findRegions"
  | "advanceTurns"
  | "sumRegions"
  | "normalise"
  | "spreadRegions"
  | "turnBins"
  | "overlapAdd"
>;

/** Opening a source or reading a mixer sees to the loading. */
export const { loadKernels, createWorkspace } = floatKernels<Kernels>(kernelsUrl);

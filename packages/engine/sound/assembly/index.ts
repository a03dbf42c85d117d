export { fourWayPass, twoWayPass, windowed } from "./fft";
export { resample } from "./resample";
export * from "./vocoder";

export function heapStart(): usize {
  return __heap_base;
}

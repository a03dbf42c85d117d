export type { EngineClient, EngineEvents, EngineTasks } from "@/packages/engine/contract";
export * from "@/packages/engine/export/contract";
export * from "@/packages/engine/files";
export type { Waveform } from "@/packages/engine/import/contract";
export type { LayerOutline } from "@/packages/engine/preview/contract";
export type { Progress } from "@/packages/engine/task";
export { engine, EngineView, PreviewSurface } from "./engine";

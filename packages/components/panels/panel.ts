import type { ComponentType } from "react";
import type { Clip, Graphic, MediaAsset, ProjectDocument } from "@/packages/timeline/schema";
import type { Params, Values } from "@/packages/tools/params";
import type { Tool } from "@/packages/tools/tool";

/** What the panel frame hands a tool's controls. The frame adds the title, reset, compare and apply to all. */
export interface PanelProps<Specs extends Params = Params> {
  tool: Tool<Specs>;
  document: ProjectDocument;
  /** The selection that the tool works on; neither for a tool of the whole project. */
  clip?: Clip;
  asset?: MediaAsset;
  graphic?: Graphic;
  /** With defaults filled in, and animated numbers as they are at the playhead. */
  values: Values<Specs>;
  /** Shows in the preview at once. Changes up to the next `commit` are one undo step. */
  change(values: Partial<Values<Specs>>): void;
  commit(): void;
  close(): void;
}

/** By tool key. A tool without one gets a panel generated from its parameters. */
export type CustomPanels = Record<string, ComponentType<PanelProps<never>> | ComponentType<PanelProps>>;

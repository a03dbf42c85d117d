import { z } from "zod";
import { dataParam } from "../params";
import { defineColourTool, partOf, percentParam } from "./grade";
import { applyLut, MAX_STORED_POINTS, unpackLut, type Lut, type PackedLut } from "./lut";

const lutSchema = z.object({
  name: z.string().max(255).default(""),
  points: z.number().int().min(2).max(MAX_STORED_POINTS),
  packed: z.string().max(5 * MAX_STORED_POINTS ** 3),
});

// Dragging the amount, or opening many clips that share one LUT, asks for the same table again and again.
let latest: { stored: PackedLut; lut: Lut | undefined } | undefined;

function tableOf(stored: PackedLut): Lut | undefined {
  if (latest?.stored.packed !== stored.packed || latest.stored.points !== stored.points)
    latest = { stored, lut: unpackLut(stored) };
  return latest.lut;
}

export const lutImport = defineColourTool({
  key: "lutImport",
  icon: "view-in-ar",
  params: { lut: dataParam(lutSchema.nullable(), null), amount: percentParam(100) },
  refuse: ({ lut }) => (lut && !tableOf(lut) ? "its table cannot be read" : undefined),
  grade({ lut, amount }) {
    const table = lut && tableOf(lut);
    return table ? partOf((colour) => applyLut(table, colour), amount / 100) : undefined;
  },
});

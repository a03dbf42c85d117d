import { inverse } from "@/packages/tools/plan/affine";
import { chain } from "@/packages/tools/plan/layer";
import type { ColourPlanes } from "../plane";
import { evenGrid, standardise, type Source } from "../sources";
import type { Workspace } from "../workspace";
import { SIDE_PROBES, type Cells } from "./grid";

/** Single pixels from all over the upright source, as many for footage of any size. */
export function readProbes(work: Workspace, source: Source): Cells {
  return work.scope(() => {
    const planes = source.colour.map((plane) => {
      const probes = work.plane(SIDE_PROBES, SIDE_PROBES, evenGrid(SIDE_PROBES, SIDE_PROBES));
      work.device.warp(probes, plane, chain(probes.grid, inverse(plane.grid)));
      return probes;
    });
    standardise(work, planes as ColourPlanes, source.encoding);
    return {
      columns: SIDE_PROBES,
      rows: SIDE_PROBES,
      planes: planes.map((plane) => new Float32Array(work.device.read(plane))),
    };
  });
}

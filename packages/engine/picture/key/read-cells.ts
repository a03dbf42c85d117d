import { inverse } from "@/packages/tools/plan/affine";
import { chain, IDENTITY } from "@/packages/tools/plan/layer";
import type { ColourPlanes, Plane } from "../plane";
import { project } from "../project";
import { evenGrid, standardise, type Source } from "../sources";
import type { Workspace } from "../workspace";
import type { Cells } from "./grid";

const SIDE_CELLS = 36;
/** A cell's mean is of this many pixels squared, so that it costs the same for footage of any size. */
const SIDE_PROBES = 5;

function readCells(work: Workspace, source: Source, fill: (cells: Plane, plane: Plane) => void): Cells {
  return work.scope(() => {
    const planes = source.colour.map((plane) => {
      const cells = work.plane(SIDE_CELLS, SIDE_CELLS, evenGrid(SIDE_CELLS, SIDE_CELLS));
      fill(cells, plane);
      return cells;
    });
    standardise(work, planes as ColourPlanes, source.encoding);
    return {
      columns: SIDE_CELLS,
      rows: SIDE_CELLS,
      planes: planes.map((plane) => new Float32Array(work.device.read(plane))),
    };
  });
}

/** Single pixels from all over the upright source, as many as the target has samples. */
function probe({ device }: Workspace, target: Plane, plane: Plane): void {
  device.warp(target, plane, chain(target.grid, inverse(plane.grid)));
}

/** The mean colour of each cell of the upright source. */
export function meanCells(work: Workspace, source: Source): Cells {
  return readCells(work, source, (cells, plane) => {
    const side = SIDE_CELLS * SIDE_PROBES;
    const probes = work.plane(side, side, evenGrid(side, side));
    probe(work, probes, plane);
    project(work, cells, probes, IDENTITY, "box");
  });
}

/** One pixel from the middle of each cell, noise and all. */
export function middleCells(work: Workspace, source: Source): Cells {
  return readCells(work, source, (cells, plane) => probe(work, cells, plane));
}

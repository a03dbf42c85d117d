import { inverse } from "@/packages/tools/plan/affine";
import { chain, IDENTITY } from "@/packages/tools/plan/layer";
import type { ColourPlanes, Plane } from "../plane";
import { project } from "../project";
import { evenGrid, standardise, type Source } from "../sources";
import type { Workspace } from "../workspace";
import type { Cells } from "./grid";

const SIDE_CELLS = 36;

function readCells(work: Workspace, source: Source, fill: (cells: Plane, plane: Plane) => void): Cells {
  return work.scope(() => {
    const planes = source.colour.map((plane) => {
      const cells = work.plane(SIDE_CELLS, SIDE_CELLS, evenGrid(SIDE_CELLS, SIDE_CELLS));
      fill(cells, plane);
      return cells;
    });
    standardise(work, planes as ColourPlanes, source.encoding);
    return { columns: SIDE_CELLS, rows: SIDE_CELLS, planes: planes.map((plane) => work.device.read(plane)) };
  });
}

/** The mean colour of each cell of the upright source. */
export function meanCells(work: Workspace, source: Source): Cells {
  return readCells(work, source, (cells, plane) => project(work, cells, plane, IDENTITY, "box"));
}

/** One pixel from the middle of each cell, noise and all. */
export function middleCells(work: Workspace, source: Source): Cells {
  return readCells(work, source, (cells, plane) =>
    work.device.warp(cells, plane, chain(cells.grid, inverse(plane.grid))),
  );
}

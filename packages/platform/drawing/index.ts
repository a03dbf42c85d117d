export { Box, Shape, Tile } from "./drawing";
export type { BoxProps } from "./types";

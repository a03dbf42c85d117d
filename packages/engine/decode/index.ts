export { assumedMatrix, BT709, colourSpaceOf } from "./colour-space";
export type { DecodedPicture } from "./footage";
export { framesIn, openFrameReader } from "./frame-reader";

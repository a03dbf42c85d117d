export { assumedMatrix, BT709, colourSpaceOf } from "./colour-space";
export type { DecodedPicture } from "./footage";
export { framesIn, openFrameReader, type FrameReader } from "./frame-reader";

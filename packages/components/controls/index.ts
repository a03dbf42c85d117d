export { adjustable, type Adjustable } from "./adjustable";
export { ColourField } from "./colour-field";
export { DragArea, type DragPoint } from "./drag-area";
export { KeyframeButton } from "./keyframe-button";
export { NumberField } from "./number-field";
export { OptionTiles } from "./option-tiles";
export { GeneratedControls, ParamControl } from "./param-control";
export { Slider } from "./slider";

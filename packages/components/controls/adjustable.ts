import type { ViewProps } from "react-native";

export interface Adjustable {
  label: string;
  value: number;
  min: number;
  max: number;
  /** The value as it is read out. */
  text: string;
  /** Arrow keys give 1 or -1, and ten times that with Shift or the page keys. Up and down are the axis `y`. */
  onStep(steps: number, axis: "x" | "y"): void;
}

interface KeyEvent {
  key: string;
  shiftKey: boolean;
  preventDefault(): void;
  stopPropagation(): void;
}

const KEYS: Record<string, [steps: number, axis: "x" | "y"]> = {
  ArrowLeft: [-1, "x"],
  ArrowRight: [1, "x"],
  ArrowDown: [-1, "y"],
  ArrowUp: [1, "y"],
  PageDown: [-10, "x"],
  PageUp: [10, "x"],
};

/** Props that make a dragged thing a slider for the keyboard and for screen readers. */
export function adjustable({ label, value, min, max, text, onStep }: Adjustable): ViewProps {
  const onKeyDown = (event: KeyEvent): void => {
    if (!(event.key in KEYS)) return;
    event.preventDefault();
    event.stopPropagation();
    const [steps, axis] = KEYS[event.key];
    onStep(event.shiftKey ? steps * 10 : steps, axis);
  };
  return {
    accessible: true,
    role: "slider",
    tabIndex: 0,
    "aria-label": label,
    // Android takes only whole numbers here; the text carries the exact value.
    "aria-valuemin": Math.floor(min),
    "aria-valuemax": Math.ceil(max),
    "aria-valuenow": Math.round(value),
    "aria-valuetext": text,
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === "increment" ? 1 : -1, "x"),
    ...{ onKeyDown },
  };
}

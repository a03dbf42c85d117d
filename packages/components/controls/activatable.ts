import type { BoxProps } from "@/packages/platform/drawing";

/** Makes something on a dragged surface a button for keyboards and screen readers. Taps go to the surface. */
export function activatable(label: string, activate: (extend: boolean) => void): BoxProps {
  const onKeyDown = (event: { key: string; shiftKey: boolean; preventDefault(): void }): void => {
    if (event.key !== "Enter" && event.key !== " ") return;
    event.preventDefault();
    activate(event.shiftKey);
  };
  return {
    accessible: true,
    role: "button",
    tabIndex: 0,
    "aria-label": label,
    accessibilityActions: [{ name: "activate" }],
    onAccessibilityAction: () => activate(false),
    ...{ onKeyDown },
  };
}

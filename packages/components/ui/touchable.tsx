import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

/** Anything that can be pressed: it shows the press, and dims when disabled. */
export function Touchable({ className, disabled, ...rest }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={clsx(
        "web:select-none web:transition-opacity active:opacity-60",
        disabled ? "opacity-40" : "web:hover:opacity-90",
        className,
      )}
      {...rest}
    />
  );
}

import { useTranslation } from "@/packages/i18n";
import { useAppDispatch, useAppSelector } from "@/packages/store/store";
import type { IconName } from "../ui";
import { COMMANDS, type CommandName } from "./commands";

export interface CommandProps {
  label: string;
  icon: IconName;
  disabled: boolean;
  selected: boolean | undefined;
  onPress(): void;
}

/** The props of a button that runs a command. */
export function useCommand(name: CommandName): CommandProps {
  const { icon = "circle", enabled, isOn, run } = COMMANDS[name];
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const disabled = useAppSelector((state) => !!enabled && !enabled(state));
  const selected = useAppSelector((state) => isOn?.(state));
  return { label: t(`commands.${name}`), icon, disabled, selected, onPress: () => dispatch(run) };
}

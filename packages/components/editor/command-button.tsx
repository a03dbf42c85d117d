import type { ReactElement } from "react";
import { IconButton } from "../ui";
import type { CommandName } from "./commands";
import { useCommand } from "./use-command";

export function CommandButton({ name }: { name: CommandName }): ReactElement {
  return <IconButton {...useCommand(name)} />;
}

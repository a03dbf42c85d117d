import type { ReactElement } from "react";
import { groupedCode } from "@/packages/api/codes";
import { Text } from "../ui";

/** An invite's or a receipt's code, for reading out. */
export function CodeText({ code }: { code: string }): ReactElement {
  return (
    <Text
      selectable
      className="font-semibold"
      style={{ fontSize: 20, lineHeight: 28, letterSpacing: 1, writingDirection: "ltr" }}
    >
      {groupedCode(code)}
    </Text>
  );
}

import { useEffect, type ReactElement } from "react";
import { panelOpened, selectActiveItem, selectDocument } from "@/packages/store/editor";
import { useAppDispatch, useAppSelector } from "@/packages/store/store";
import { findTool } from "@/packages/tools/catalogue";
import { entryOf, toolFits } from "@/packages/tools/edits";
import { pictureQuestion } from "../preview/on-picture";
import { ToolPanel } from "./tool-panel";

/** The open tool's panel. It follows the selection, and closes where that is nothing it works on. */
export function OpenPanel(): ReactElement | null {
  const dispatch = useAppDispatch();
  const tool = useAppSelector((state) => findTool(state.editor.openPanel ?? ""));
  const item = useAppSelector((state) => {
    const active = selectActiveItem(state);
    if (!tool || !active) return undefined;
    const fits =
      tool.use === "graphic" ? entryOf(active, tool.key) : toolFits(tool, selectDocument(state), active);
    return fits ? active : undefined;
  });
  const works = !!tool && (!!item || (tool.use !== "graphic" && tool.appliesTo.includes("project")));
  useEffect(() => {
    if (!works) dispatch(panelOpened(null));
  }, [dispatch, works]);
  useEffect(() => () => pictureQuestion.get()?.answer(null), [tool, item?.id]);
  return works ? <ToolPanel key={`${tool.key} ${item?.id}`} tool={tool} item={item} /> : null;
}

/** What a wide screen shows while no panel is open: the selection's effects, or the project's format. */
export function Inspector(): ReactElement {
  const item = useAppSelector(selectActiveItem);
  const tool = findTool(item ? "effects" : "projectFormat")!;
  return <ToolPanel key={item?.id} tool={tool} item={item} closable={false} />;
}

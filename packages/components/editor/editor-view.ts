import { createSignal } from "../preview/signal";

export const fullScreen = createSignal(false);
export const openDialog = createSignal<"commands" | "shortcuts" | null>(null);

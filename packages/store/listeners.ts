import { createListenerMiddleware } from "@reduxjs/toolkit";
import type { AppDispatch, RootState } from "./store";

export const listeners = createListenerMiddleware();
export const startAppListening = listeners.startListening.withTypes<RootState, AppDispatch>();

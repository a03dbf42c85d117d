import type { ComponentType } from "react";
import type { CloudRoutes } from "@/packages/components/cloud/routes";

export const CLOUD_SCREENS: {
  name: keyof CloudRoutes;
  component: ComponentType;
  titleKey: "errors.cancelled";
}[] = [];
export const CLOUD_PATHS: Partial<Record<keyof CloudRoutes, string>> = {};
export const ModerationQueueScreen = (): null => null;

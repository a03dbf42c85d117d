import type { ComponentType } from "react";
import { JOIN_PATH, SIGNED_IN_PATH, type CloudRoutes } from "@/packages/components/cloud/routes";
import { lazyScreen } from "@/packages/components/navigation/lazy-screen";

/** One script for them all, which a guest never loads. */
const screen = (name: keyof typeof import("./screens")): ComponentType =>
  lazyScreen(async () => ({ default: (await import("./screens"))[name] as ComponentType }));

export const CLOUD_PATHS: Record<keyof CloudRoutes, string> = {
  SignIn: "sign-in",
  SignedIn: SIGNED_IN_PATH,
  Account: "my-account",
  Invite: "share/:projectId",
  Join: `${JOIN_PATH}/:code?`,
  Report: "report/:projectId/:targetUserId",
  ReportDetail: "reported/:reportId",
  Receipt: "receipt",
};

export const CLOUD_SCREENS = (Object.keys(CLOUD_PATHS) as (keyof CloudRoutes)[]).map((name) => ({
  name,
  component: screen(`${name}Screen`),
}));

export const ModerationQueueScreen = screen("ModerationQueueScreen");

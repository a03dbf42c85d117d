import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export interface TabRoutes {
  Projects: undefined;
  Settings: undefined;
}

export interface RootRoutes {
  Tabs: NavigatorScreenParams<ParamsOf<TabRoutes>> | undefined;
  /** With a project, the files are added to it. */
  Import: { projectId?: string } | undefined;
  Editor: { projectId: string };
  Export: { projectId: string };
  Publish: { projectId: string };
  Paywall: undefined;
  Billing: undefined;
  YourData: undefined;
}

/** React Navigation wants a plain type, and an interface is what other folders can add to. */
export type ParamsOf<Routes> = { [Name in keyof Routes]: Routes[Name] };
export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<ParamsOf<RootRoutes>, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}

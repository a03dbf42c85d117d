export type CloudRoutes = {
  /** With a project, it is saved to the cloud afterwards. */
  SignIn: { saveProjectId: string } | undefined;
  /** Where the provider sends the browser back to. */
  SignedIn: undefined;
  Account: undefined;
  Invite: { projectId: string };
  Join: { code?: string } | undefined;
  Report: { projectId: string; targetUserId: string };
  ReportDetail: { reportId: string };
  Receipt: undefined;
};

export const SIGNED_IN_PATH = "signed-in";
export const JOIN_PATH = "join";

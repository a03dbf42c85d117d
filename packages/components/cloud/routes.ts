/** What a guest was about to do when Sign-in opened. */
export type AfterSignIn = { saveProjectId: string };

export type CloudRoutes = {
  SignIn: AfterSignIn | undefined;
  Account: undefined;
  Invite: { projectId: string };
  Join: { code?: string } | undefined;
  Report: { targetUserId: string; projectId?: string };
  ReportDetail: { reportId: string };
  Receipt: undefined;
};

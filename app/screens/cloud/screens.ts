export { AccountScreen } from "./account";
export { InviteScreen } from "./invite";
export { JoinScreen } from "./join";
export { ModerationQueueScreen } from "./moderation-queue";
export { ReceiptScreen } from "./receipt";
export { ReportScreen } from "./report";
export { ReportDetailScreen } from "./report-detail";
export { SignedInScreen, SignInScreen } from "./sign-in";

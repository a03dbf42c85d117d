export const CloudDialogs = (): null => null;
export const AccountRow = (): null => null;
export const ContentPolicy = (): null => null;
export const CloudDataSummary = (): null => null;
export const Collaboration = (): null => null;
export const SyncBadge = (_props: { projectId: string }): null => null;
export const personColour = (_userId: string): string => "#818CF8";
export const useCloudActions = (
  _projectId: string,
): { key: string; label: string; icon: "cloud-upload"; onPress(): void }[] => [];

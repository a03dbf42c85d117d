import type { ReactElement } from "react";
import { View } from "react-native";
import { SyncBadge, useCloudActions } from "@/packages/components/cloud";
import { Invites } from "@/packages/components/cloud/invites";
import { Members } from "@/packages/components/cloud/members";
import { SignedInOnly } from "@/packages/components/cloud/signed-in-only";
import type { ScreenProps } from "@/packages/components/navigation/routes";
import { Button, Screen, Text } from "@/packages/components/ui";
import { useTranslation } from "@/packages/i18n";
import { selectCloudProject } from "@/packages/store/cloud";
import { useAppSelector } from "@/packages/store/store";

export function InviteScreen({ route }: ScreenProps<"Invite">): ReactElement {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const project = useAppSelector((state) => selectCloudProject(state, projectId));
  const name = useAppSelector((state) => state.library.projects[projectId]?.name) ?? project?.name;
  const actions = useCloudActions(projectId).filter(({ key }) => key !== "invite" && key !== "report");
  const isOwner = project?.role === "owner";
  return (
    <Screen title={t(isOwner ? "cloud.invite.title" : "cloud.invite.people")}>
      <SignedInOnly>
        <View className="gap-2">
          <Text variant="heading">{name}</Text>
          <View>
            <SyncBadge projectId={projectId} />
          </View>
          <Text variant="small" tone="muted">
            {t("cloud.invite.mediaNote")}
          </Text>
        </View>
        {isOwner && <Invites projectId={projectId} />}
        {project && <Members projectId={projectId} isOwner={isOwner} />}
        {actions.map(({ key, ...action }) => (
          <Button key={key} variant="ghost" {...action} />
        ))}
      </SignedInOnly>
    </Screen>
  );
}

import type { ReactElement } from "react";
import { PublishForm } from "@/packages/components/export/publish-form";
import { ProjectGate } from "@/packages/components/navigation/project-gate";
import type { ScreenProps } from "@/packages/components/navigation/routes";

export default function PublishScreen({ route }: ScreenProps<"Publish">): ReactElement {
  return (
    <ProjectGate projectId={route.params.projectId}>
      <PublishForm />
    </ProjectGate>
  );
}

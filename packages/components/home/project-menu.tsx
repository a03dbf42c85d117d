import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import {
  deleteProject,
  duplicateProject,
  renameProject,
  type ProjectSummary,
} from "@/packages/store/library";
import { reportError } from "@/packages/store/notices";
import { saveProjectFile } from "@/packages/store/project-file";
import { useAppDispatch, type AppThunk } from "@/packages/store/store";
import { LIMITS } from "@/packages/timeline/limits";
import { useCloudActions } from "../cloud";
import { ConfirmDialog, Dialog, ListRow, TextField, type IconName } from "../ui";

interface MenuItem {
  key: string;
  label: string;
  icon: IconName;
  onPress(): void;
}

export function ProjectMenu({
  project,
  onClose,
}: {
  project: ProjectSummary;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, name } = project;
  const [newName, setNewName] = useState<string>();
  const cloudItems = useCloudActions(id);
  const run = (thunk: AppThunk<Promise<void>>): void =>
    void dispatch(thunk).catch((error: unknown) => dispatch(reportError(error)));

  if (newName !== undefined) {
    const isEmpty = newName.trim() === "";
    const rename = (): void => {
      if (isEmpty) return;
      run(renameProject(id, newName));
      onClose();
    };
    return (
      <ConfirmDialog
        visible
        title={t("common.rename")}
        confirmLabel={t("common.save")}
        confirmDisabled={isEmpty}
        onConfirm={rename}
        onCancel={onClose}
      >
        <TextField
          autoFocus
          selectTextOnFocus
          label={t("home.name")}
          value={newName}
          maxLength={LIMITS.nameLength}
          error={isEmpty ? t("home.nameEmpty") : undefined}
          onChangeText={setNewName}
          onSubmitEditing={rename}
        />
      </ConfirmDialog>
    );
  }

  const items: MenuItem[] = [
    {
      key: "duplicate",
      label: t("common.duplicate"),
      icon: "content-copy",
      onPress: () => run(duplicateProject(id, t("home.copyOf", { name }))),
    },
    { key: "file", label: t("home.saveAsFile"), icon: "save-alt", onPress: () => run(saveProjectFile(id)) },
    ...cloudItems,
    {
      key: "delete",
      label: t("common.delete"),
      icon: "delete-outline",
      onPress: () => run(deleteProject(id)),
    },
  ];
  return (
    <Dialog visible title={name} onClose={onClose}>
      <View>
        <ListRow icon="edit" title={t("common.rename")} onPress={() => setNewName(name)}>
          {null}
        </ListRow>
        {items.map(({ key, label, icon, onPress }) => (
          <ListRow
            key={key}
            icon={icon}
            title={label}
            destructive={key === "delete"}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            {null}
          </ListRow>
        ))}
      </View>
    </Dialog>
  );
}

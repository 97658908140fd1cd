import { PromptDialog } from '../../../components/PromptDialog';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { saveModelVersion } from '../../../store/model3d/versionCommands';

export function SaveVersionDialog({ onClose }) {
  const { runCommand } = useCommands();
  const versionCount = useProject((project) => Object.keys(project.modelVersions).length);
  return (
    <PromptDialog
      title="Save version"
      message="Later edits never change a saved version."
      label="Version name"
      initialValue={`Version ${versionCount + 1}`}
      selectTextOnFocus
      confirmLabel="Save"
      onSubmit={(name) => runCommand(saveModelVersion, { name })}
      onClose={onClose}
    />
  );
}

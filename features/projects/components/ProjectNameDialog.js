import { PromptDialog } from '../../../components/PromptDialog';

/** Names a new project, or with currentName renames one. */
export function ProjectNameDialog({ currentName, onSubmit, onClose }) {
  return (
    <PromptDialog
      title={currentName ? 'Rename project' : 'New project'}
      label="Project name"
      placeholder="Oak Street sewer"
      autoCapitalize="words"
      initialValue={currentName}
      confirmLabel={currentName ? 'Rename' : 'Create project'}
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}

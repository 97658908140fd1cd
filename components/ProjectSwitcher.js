import { useProject, useProjectState, useProjectStore } from '../contexts/useProject';
import { listActiveSummaries } from '../store/project/selectors';
import { BottomSheet } from './BottomSheet';
import { CheckRow } from './CheckRow';
import { useToast } from './useToast';

/** Lets the Estimate and Quotes tabs change the open project. */
export function ProjectSwitcher({ onClose }) {
  const summaries = useProjectState(listActiveSummaries);
  const openProjectId = useProject((project) => project.info.id);
  const { openProject } = useProjectStore().actions;
  const { showError } = useToast();
  return (
    <BottomSheet title="Choose a project" isFlush onClose={onClose}>
      {summaries.map(({ id, name }) => (
        <CheckRow
          key={id}
          role="radio"
          title={name ?? 'Damaged project'}
          isChecked={id === openProjectId}
          onChange={() => {
            onClose();
            openProject(id).catch(showError);
          }}
        />
      ))}
    </BottomSheet>
  );
}

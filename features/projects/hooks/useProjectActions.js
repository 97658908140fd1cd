import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useToast } from '../../../components/useToast';
import { useProjectStore } from '../../../contexts/useProject';
import { deleteProject, renameProject, restoreProject } from '../../../store/project/commands';

/** The actions on whole projects that the list and project home share. */
export function useProjectActions() {
  const navigation = useNavigation();
  const store = useProjectStore();
  const { actions } = store;
  const { showToast, showError } = useToast();
  const [openingId, setOpeningId] = useState(null);

  async function openProject(projectId) {
    setOpeningId(projectId);
    try {
      await actions.openProject(projectId);
      navigation.navigate('ProjectHome');
    } catch (error) {
      if (error.code === 'projectDamaged') navigation.navigate('RecoverProject', { projectId });
      else showError(error);
    }
    setOpeningId(null);
  }

  async function trashProject({ id, name }) {
    try {
      if (store.getState().project?.info.id === id) await actions.closeProject();
      await actions.updateProject(id, deleteProject);
      showToast(`${name} moved to Trash`, {
        actionLabel: 'Undo',
        onAction: () => actions.updateProject(id, restoreProject).catch(showError),
      });
    } catch (error) {
      showError(error);
    }
  }

  return {
    openingId,
    openProject,
    trashProject,
    createProject: async (name) => openProject(await actions.createProject(name)),
    renameProject: (projectId, name) => actions.updateProject(projectId, renameProject, { name }),
  };
}

import { useAppState } from '../../../contexts/useAppStore';
import { useProject } from '../../../contexts/useProject';
import { findGroup } from '../../../store/groups/selectors';
import { createDrawingStore } from '../../../store/measurements/createDrawingStore';

/** Returns the stored drawing options. group is the one that tool's new measurements join. */
export function useDrawingOptions(tool) {
  const { groupIdsByTool, stamp, isSnapEnabled, isAngleLocked } = useAppState(
    createDrawingStore,
    ({ value }) => value,
  );
  const updateOptions = useAppState(createDrawingStore, ({ update }) => update);
  const group = useProject((project) => findGroup(project, groupIdsByTool[tool]));
  return {
    group,
    stamp,
    isSnapEnabled,
    isAngleLocked,
    updateOptions,
    setGroupId: (groupId) =>
      updateOptions({ groupIdsByTool: { ...groupIdsByTool, [tool]: groupId } }),
  };
}

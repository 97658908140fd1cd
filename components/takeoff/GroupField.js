import { UNGROUPED_COLOR } from '../../constants/groupColors';
import { useProject } from '../../contexts/useProject';
import { ensureGroup } from '../../store/groups/commands';
import { listGroups } from '../../store/groups/selectors';
import { CreatableSelectField } from '../CreatableSelectField';
import { useCommands } from '../useCommands';

/** Returns the { value, label, color } options of the open project's groups, "No group" first. */
export function useGroupOptions() {
  const groups = useProject(listGroups) ?? [];
  return [
    { value: null, label: 'No group', color: UNGROUPED_COLOR },
    ...groups.map(({ id, name, color }) => ({ value: id, label: name, color })),
  ];
}

/**
 * Picks one of the open project's groups, or names a new one. value is a group id, null for no
 * group, or undefined for a selection in several groups.
 */
export function GroupField({ value, onChange }) {
  const options = useGroupOptions();
  const { runCommand } = useCommands();
  return (
    <CreatableSelectField
      label="Group"
      placeholder={value === undefined ? 'Choose a group' : 'No group'}
      value={value}
      options={options}
      onChange={onChange}
      createLabel="New group"
      namePlaceholder="Carpet"
      createOption={(name) => runCommand(ensureGroup, { name })}
    />
  );
}

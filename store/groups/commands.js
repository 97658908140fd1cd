import { GROUP_COLORS } from '../../constants/groupColors';
import { parseName } from '../../lib/parseName';
import { insertRecord } from '../records';

/** Returns the group's id. color defaults to the next entry of GROUP_COLORS. */
export function addGroup(draft, { name, color }) {
  const colorIndex = Object.keys(draft.groups).length % GROUP_COLORS.length;
  return insertRecord(draft, 'groups', {
    projectId: draft.info.id,
    name: parseName(name),
    color: color ?? GROUP_COLORS[colorIndex].value,
  });
}

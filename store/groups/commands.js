import { GROUP_COLORS } from '../../constants/groupColors';
import { AppError } from '../../lib/AppError';
import { parseName } from '../../lib/parseName';
import { deleteRecord, getRecord, insertRecord, listActiveRecords, readSnapshot } from '../records';

/** Returns the group's id. color defaults to the next entry of GROUP_COLORS. */
export function addGroup(draft, { name, color }) {
  const colorIndex = Object.keys(draft.groups).length % GROUP_COLORS.length;
  return insertRecord(draft, 'groups', {
    projectId: draft.info.id,
    name: parseName(name),
    color: color ?? GROUP_COLORS[colorIndex].value,
  });
}

function findGroupByName(draft, name) {
  const key = parseName(name).toLowerCase();
  return listActiveRecords(readSnapshot(draft.groups)).find(
    (group) => group.name.toLowerCase() === key,
  );
}

/** Adds a group unless one has this name, and returns its id. */
export function ensureGroup(draft, { name }) {
  return findGroupByName(draft, name)?.id ?? addGroup(draft, { name });
}

export function renameGroup(draft, { groupId, name }) {
  const sameNameGroup = findGroupByName(draft, name);
  if (sameNameGroup && sameNameGroup.id !== groupId) {
    throw new AppError('groupNameTaken', `name "${name}" belongs to group ${sameNameGroup.id}`);
  }
  getRecord(draft, 'groups', groupId).name = parseName(name);
}

export function setGroupColor(draft, { groupId, color }) {
  getRecord(draft, 'groups', groupId).color = color;
}

export function setGroupHidden(draft, { groupId, isHidden }) {
  getRecord(draft, 'groups', groupId).isHidden = isHidden;
}

/** Its measurements keep their groupId and show as ungrouped, so that a restore regroups them. */
export function deleteGroup(draft, { groupId }) {
  deleteRecord(draft, 'groups', groupId);
}

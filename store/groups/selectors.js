import { memoizeByReference } from '../memoizeByReference';
import { listActiveRecords } from '../records';

const sortByName = memoizeByReference((groups) =>
  [...groups].sort((first, second) => first.name.localeCompare(second.name)),
);

export function listGroups(project) {
  return sortByName(listActiveRecords(project.groups));
}

/** Returns the group with groupId, or null when there is none or it is deleted. */
export function findGroup(project, groupId) {
  const group = project.groups[groupId];
  return group && !group.deletedAt ? group : null;
}

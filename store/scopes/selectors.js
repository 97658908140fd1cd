import { memoizeByReference } from '../memoizeByReference';
import { listActiveRecords } from '../records';

const sortByOrder = memoizeByReference((scopes) =>
  [...scopes].sort((first, second) => first.order - second.order),
);

export function listScopes(project) {
  return sortByOrder(listActiveRecords(project.scopes));
}

export function findScopeByCode(project, code) {
  return listScopes(project).find((scope) => scope.code === code) ?? null;
}

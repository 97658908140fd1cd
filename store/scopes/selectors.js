import { memoizeByReference } from '../memoizeByReference';
import { listActiveRecords } from '../records';

const sortByOrder = memoizeByReference((scopes) =>
  [...scopes].sort((first, second) => first.order - second.order),
);

export function listScopes(project) {
  return sortByOrder(listActiveRecords(project.scopes));
}

const indexByCode = memoizeByReference(
  (scopesById) => new Map(listActiveRecords(scopesById).map((scope) => [scope.code, scope])),
);

export function findScopeByCode(project, code) {
  return indexByCode(project.scopes).get(code) ?? null;
}

import { AppError } from '../../lib/AppError';
import { parseName } from '../../lib/parseName';
import { getRecord, readSnapshot } from '../records';
import { listScopes } from '../scopes/selectors';

/** Changes only the name: lines, measurements and quote requests refer to the code. */
export function renameScope(draft, { scopeId, name }) {
  const scopeName = parseName(name);
  const isNameTaken = listScopes(readSnapshot(draft)).some(
    (scope) => scope.id !== scopeId && scope.name.toLowerCase() === scopeName.toLowerCase(),
  );
  if (isNameTaken) throw new AppError('scopeNameTaken', `another scope is named "${scopeName}"`);
  getRecord(draft, 'scopes', scopeId).name = scopeName;
}

export function setScopeAlternate(draft, { scopeId, isAlternate }) {
  getRecord(draft, 'scopes', scopeId).isAlternate = isAlternate;
}

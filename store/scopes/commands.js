import { parseName } from '../../lib/parseName';
import { insertRecord, readSnapshot } from '../records';

/** Adds a scope unless one has this name, and returns its code. The code never changes. */
export function ensureScope(draft, { name, isAlternate = false }) {
  const scopeName = parseName(name);
  const scopes = Object.values(readSnapshot(draft.scopes));
  const existingScope = scopes.find(
    (scope) => !scope.deletedAt && scope.name.toLowerCase() === scopeName.toLowerCase(),
  );
  if (existingScope) return existingScope.code;

  const isCodeTaken = scopes.some((scope) => scope.code === scopeName);
  const code = isCodeTaken ? `${scopeName} (${scopes.length + 1})` : scopeName;
  insertRecord(draft, 'scopes', { code, name: scopeName, order: scopes.length, isAlternate });
  return code;
}

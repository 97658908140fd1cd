import { parseName } from '../../lib/parseName';
import { insertRecord, readSnapshot } from '../records';

/** Like ensureScope for each of scopeFields. Returns their codes, in the same order. */
export function ensureScopes(draft, scopeFields) {
  const scopes = Object.values(readSnapshot(draft.scopes));
  const takenCodes = new Set(scopes.map(({ code }) => code));
  const codesByName = new Map(
    scopes
      .filter(({ deletedAt }) => !deletedAt)
      .map(({ name, code }) => [name.toLowerCase(), code]),
  );
  let scopeCount = scopes.length;
  return scopeFields.map(({ name, isAlternate = false }) => {
    const scopeName = parseName(name);
    const existingCode = codesByName.get(scopeName.toLowerCase());
    if (existingCode) return existingCode;

    const code = takenCodes.has(scopeName) ? `${scopeName} (${scopeCount + 1})` : scopeName;
    insertRecord(draft, 'scopes', { code, name: scopeName, order: scopeCount, isAlternate });
    takenCodes.add(code);
    codesByName.set(scopeName.toLowerCase(), code);
    scopeCount += 1;
    return code;
  });
}

/** Adds a scope unless one has this name, and returns its code. The code never changes. */
export function ensureScope(draft, { name, isAlternate }) {
  return ensureScopes(draft, [{ name, isAlternate }])[0];
}

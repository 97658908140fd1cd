/**
 * Returns [{ scopeCode, scope, lines }] for each scope that has lines: base scopes in the order of
 * scopes, then lines without a scope (scope is null), then alternates.
 */
export function groupLinesByScope(lineItems, scopes) {
  const createSection = (scope) => ({ scopeCode: scope?.code ?? null, scope, lines: [] });
  const unscopedSection = createSection(null);
  const sections = [
    ...scopes.filter((scope) => !scope.isAlternate).map(createSection),
    unscopedSection,
    ...scopes.filter((scope) => scope.isAlternate).map(createSection),
  ];
  const sectionsByCode = new Map(sections.map((section) => [section.scopeCode, section]));
  for (const line of lineItems)
    (sectionsByCode.get(line.scopeCode) ?? unscopedSection).lines.push(line);
  return sections.filter((section) => section.lines.length > 0);
}

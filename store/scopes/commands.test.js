import { buildProject } from '../../tests/support/buildProject';
import { executeCommand } from '../applyCommand';
import { getRecord } from '../records';
import { ensureScope, ensureScopes } from './commands';
import { listScopes } from './selectors';

test('names that differ only in case share one scope', () => {
  const scopeFields = [{ name: 'Paving' }, { name: 'Sewer' }, { name: 'PAVING' }];

  const { result } = executeCommand(buildProject(), ensureScopes, scopeFields);

  expect(result).toEqual(['Paving', 'Sewer', 'Paving']);
});

test('a new scope does not take the code of a renamed one', () => {
  const project = buildProject((draft) => {
    ensureScope(draft, { name: 'Paving' });
    getRecord(draft, 'scopes', Object.keys(draft.scopes)[0]).name = 'Asphalt';
    ensureScope(draft, { name: 'Paving' });
  });

  expect(listScopes(project).map(({ code }) => code)).toEqual(['Paving', 'Paving (2)']);
});

import { useProject } from '../contexts/useProject';
import { ensureScope } from '../store/scopes/commands';
import { listScopes } from '../store/scopes/selectors';
import { CreatableSelectField } from './CreatableSelectField';
import { useCommands } from './useCommands';

/** Picks one of the open project's scopes, or names a new one. value is a scope code or null. */
export function ScopeField({ value, onChange, isRequired }) {
  const scopes = useProject(listScopes) ?? [];
  const { runCommand } = useCommands();
  const options = scopes.map((scope) => ({ value: scope.code, label: scope.name }));
  return (
    <CreatableSelectField
      label="Scope"
      value={value}
      placeholder="Choose a scope"
      options={isRequired ? options : [{ value: null, label: 'No scope' }, ...options]}
      onChange={onChange}
      createLabel="New scope"
      namePlaceholder="Sanitary sewer"
      createOption={(name) => runCommand(ensureScope, { name })}
    />
  );
}

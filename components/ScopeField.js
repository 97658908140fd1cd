import { useState } from 'react';
import { useProject } from '../contexts/useProject';
import { ensureScope } from '../store/scopes/commands';
import { listScopes } from '../store/scopes/selectors';
import { AutosaveTextField } from './AutosaveFields';
import { SelectField } from './SelectField';
import { useCommands } from './useCommands';

/** Picks one of the open project's scopes, or names a new one. value is a scope code or null. */
export function ScopeField({ value, onChange, isRequired }) {
  const scopes = useProject(listScopes) ?? [];
  const { runCommand } = useCommands();
  const [isNaming, setIsNaming] = useState(false);

  function saveNewScope(name) {
    if (name.trim() !== '') onChange(runCommand(ensureScope, { name }));
    setIsNaming(false);
  }

  if (isNaming) {
    return (
      <AutosaveTextField
        autoFocus
        label="New scope"
        placeholder="Sanitary sewer"
        onSave={saveNewScope}
        onEndEditing={() => setIsNaming(false)}
      />
    );
  }
  const options = scopes.map((scope) => ({ value: scope.code, label: scope.name }));
  return (
    <SelectField
      label="Scope"
      value={value}
      placeholder="Choose a scope"
      options={isRequired ? options : [{ value: null, label: 'No scope' }, ...options]}
      onChange={onChange}
      createLabel="New scope"
      onCreate={() => setIsNaming(true)}
    />
  );
}

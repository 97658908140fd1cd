import { useState } from 'react';
import { AutosaveTextField } from './AutosaveFields';
import { SelectField } from './SelectField';

/**
 * A SelectField whose createLabel row turns it into a text field. createOption(name) returns the
 * value of the new option, which is then selected.
 */
export function CreatableSelectField({ namePlaceholder, createOption, ...selectProps }) {
  const [isNaming, setIsNaming] = useState(false);

  function saveName(name) {
    if (name.trim() !== '') selectProps.onChange(createOption(name));
    setIsNaming(false);
  }

  if (!isNaming) return <SelectField {...selectProps} onCreate={() => setIsNaming(true)} />;
  return (
    <AutosaveTextField
      autoFocus
      label={selectProps.createLabel}
      placeholder={namePlaceholder}
      onSave={saveName}
      onEndEditing={() => setIsNaming(false)}
    />
  );
}

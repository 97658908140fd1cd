import { ColorSwatch } from './ColorSwatch';
import { DropdownField } from './DropdownField';
import { OptionList } from './OptionList';

/** See OptionList for options, createLabel and onCreate. */
export function SelectField({ options, value, onChange, createLabel, onCreate, ...props }) {
  const selectedOption = options.find((option) => option.value === value);
  const renderOptions = (close) => (
    <OptionList
      options={options}
      value={value}
      onChange={onChange}
      createLabel={createLabel}
      onCreate={onCreate}
      onClose={close}
    />
  );
  return (
    <DropdownField
      valueText={selectedOption?.label}
      leading={selectedOption?.color && <ColorSwatch color={selectedOption.color} />}
      renderContent={renderOptions}
      {...props}
    />
  );
}

import { ColorSwatch } from './ColorSwatch';
import { DropdownField } from './DropdownField';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** options is [{ value, label, description?, color? }]. createLabel adds a row that calls onCreate. */
export function SelectField({ options, value, onChange, createLabel, onCreate, ...props }) {
  const selectedOption = options.find((option) => option.value === value);
  const renderOptions = (close) => (
    <>
      {options.map((option) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option === selectedOption}
          title={option.label}
          subtitle={option.description}
          leading={option.color && <ColorSwatch color={option.color} />}
          trailing={option === selectedOption && <Icon name="checkmark" color="accent" />}
          onPress={() => {
            close();
            onChange(option.value);
          }}
        />
      ))}
      {createLabel && (
        <ListRow
          icon="add"
          color="accent"
          title={createLabel}
          onPress={() => {
            close();
            onCreate();
          }}
        />
      )}
    </>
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

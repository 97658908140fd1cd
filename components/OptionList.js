import { ColorSwatch } from './ColorSwatch';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/**
 * The rows of a select's dropdown. options is [{ value, label, description?, color?, leading? }].
 * createLabel adds a row that calls onCreate. onClose runs before onChange or onCreate.
 */
export function OptionList({ options, value, onChange, createLabel, onCreate, onClose }) {
  const closeThen = (action) => () => {
    onClose();
    action();
  };
  return (
    <>
      {options.map((option) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          leading={option.leading ?? (option.color && <ColorSwatch color={option.color} />)}
          trailing={option.value === value && <Icon name="checkmark" color="accent" />}
          onPress={closeThen(() => onChange(option.value))}
        />
      ))}
      {createLabel && (
        <ListRow icon="add" color="accent" title={createLabel} onPress={closeThen(onCreate)} />
      )}
    </>
  );
}

import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICON_NAMES = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
};

/** A ListRow that is a checkbox, or with role="radio" one choice of several. */
export function CheckRow({ isChecked, onChange, role = 'checkbox', ...props }) {
  const iconName = ICON_NAMES[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      leading={<Icon name={iconName} size={22} color={isChecked ? 'accent' : 'muted'} />}
      onPress={() => onChange(!isChecked)}
      {...props}
    />
  );
}

import { Switch } from 'react-native-paper';
import { ListRow } from './ListRow';

export function SwitchRow({ isOn, onChange, isDisabled, ...props }) {
  return (
    <ListRow
      trailing={
        <Switch
          aria-label={props.title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      }
      {...props}
    />
  );
}

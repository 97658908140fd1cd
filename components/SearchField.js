import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ placeholder, value, onChangeText, ...props }) {
  return (
    <TextField
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search-outline" size={18} color="muted" />}
      trailing={
        value !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
        )
      }
      {...props}
    />
  );
}

import { Pressable } from 'react-native';

const PRESSED = { opacity: 0.6 };
const DISABLED = { opacity: 0.4 };

/** A Pressable with the app's pressed and disabled appearance. */
export function Touchable({ role = 'button', isDisabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && PRESSED, isDisabled && DISABLED]}
      {...props}
    />
  );
}

import { useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SPACING } from '../constants/theme';
import { Dropdown } from './Dropdown';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Fill } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRIGGER = {
  flex: 1,
  minHeight: 46,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.sm,
};

/** A field that shows valueText and opens renderContent(close) in a Dropdown. */
export function DropdownField({
  label,
  accessibilityLabel = label,
  hint,
  error,
  valueText,
  placeholder = 'Not set',
  leading,
  icon = 'chevron-down',
  minWidth,
  renderContent,
}) {
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  async function openDropdown() {
    // The field moves when the keyboard closes, so it is measured afterwards.
    if (KeyboardController.isVisible()) await KeyboardController.dismiss();
    setIsOpen(true);
  }

  return (
    <View ref={anchorRef} collapsable={false}>
      <FieldFrame label={label} hint={hint} error={error} isFocused={isOpen}>
        <Touchable
          aria-label={`${accessibilityLabel}: ${valueText ?? placeholder}`}
          aria-expanded={isOpen}
          style={TRIGGER}
          onPress={openDropdown}
        >
          {leading}
          <Fill>
            <Text color={valueText ? 'text' : 'muted'} numberOfLines={1}>
              {valueText ?? placeholder}
            </Text>
          </Fill>
          <Icon name={icon} size={16} color="muted" />
        </Touchable>
      </FieldFrame>
      {isOpen && (
        <Dropdown anchorRef={anchorRef} minWidth={minWidth} onClose={close}>
          {renderContent(close)}
        </Dropdown>
      )}
    </View>
  );
}

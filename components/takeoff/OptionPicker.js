import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../constants/theme';
import { Dropdown } from '../Dropdown';
import { Icon } from '../Icon';
import { OptionList } from '../OptionList';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** On a narrower window, the area tool's toggles leave the name too little room beside a chevron. */
const MIN_WIDTH_FOR_CHEVRON = 360;
const SHRINK = { flexShrink: 1 };
const TRIGGER = {
  minHeight: TOUCH_TARGET,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.xs + 2,
};

/** A frameless select for the drawing bar. options is [{ value, label, leading }]. */
export function OptionPicker({ label, options, value, onChange, createLabel, onCreate }) {
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_CHEVRON;
  const selectedOption = options.find((option) => option.value === value);
  const close = () => setIsOpen(false);
  return (
    <View ref={anchorRef} collapsable={false} style={SHRINK}>
      <Touchable
        aria-label={`${label}: ${selectedOption.label}`}
        aria-expanded={isOpen}
        style={TRIGGER}
        onPress={() => setIsOpen(true)}
      >
        {selectedOption.leading}
        <Text
          variant={isNarrow ? 'small' : 'captionMedium'}
          color={isNarrow ? 'accent' : 'secondary'}
          numberOfLines={2}
          style={SHRINK}
        >
          {selectedOption.label}
        </Text>
        {!isNarrow && <Icon name="chevron-down" size={14} color="muted" />}
      </Touchable>
      {isOpen && (
        <Dropdown anchorRef={anchorRef} onClose={close}>
          <OptionList
            options={options}
            value={value}
            onChange={onChange}
            createLabel={createLabel}
            onCreate={onCreate}
            onClose={close}
          />
        </Dropdown>
      )}
    </View>
  );
}

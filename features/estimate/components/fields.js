import { Children, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { NumberField } from '../../../components/AutosaveFields';
import { BottomSheet } from '../../../components/BottomSheet';
import { Calculator } from '../../../components/calculator/Calculator';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useToast } from '../../../components/useToast';
import { useIsWideLayout } from '../../../contexts/useTheme';
import { roundQuantity } from '../../../lib/estimate/lineQuantity';
import { useMoney } from '../hooks/useMoney';

const MIN_WIDTH_FOR_FIELD_COLUMNS = 350;
const STACKED = { flexDirection: 'column', alignItems: 'stretch' };
const COLUMN = { flex: 1, minWidth: 0 };

export const UNIT_KEYBOARD = { autoCapitalize: 'characters', autoCorrect: false };

/** Lays its children out as columns of equal width. Switching isStacked keeps them mounted. */
export function Columns({ gap, isStacked = false, children }) {
  return (
    <Row gap={gap} align="flex-start" style={isStacked && STACKED}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!isStacked && COLUMN}>
          {child}
        </View>
      ))}
    </Row>
  );
}

/** Columns of fields, which stack where a small screen or large text would clip their values. */
export function FieldColumns({ children }) {
  const { width, fontScale } = useWindowDimensions();
  // In the wide layout, a form has half of the window.
  const formWidth = useIsWideLayout() ? width / 2 : width;
  const isNarrow = formWidth / fontScale < MIN_WIDTH_FOR_FIELD_COLUMNS;
  return <Columns isStacked={isNarrow}>{children}</Columns>;
}

/** A field's trailing button. onUseResult(quantity) may throw an AppError to reject the result. */
export function CalculatorButton({ label, onUseResult }) {
  const { showError } = useToast();
  const [isOpen, setIsOpen] = useState(false);

  function openCalculator() {
    commitPendingFields();
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function applyResult(result) {
    try {
      onUseResult(roundQuantity(result));
      setIsOpen(false);
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <IconButton
        icon="calculator-outline"
        label={`Calculate ${label.toLowerCase()}`}
        onPress={openCalculator}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <Calculator onUseResult={applyResult} />
        </BottomSheet>
      )}
    </>
  );
}

export function QuantityField(props) {
  return (
    <NumberField
      placeholder="Not set"
      trailing={<CalculatorButton label={props.label} onUseResult={props.onSave} />}
      {...props}
    />
  );
}

/** Shows zero as blank, and saves blank as zero. */
function ZeroAsBlankField({ value, onSave, ...props }) {
  return <NumberField value={value || null} onSave={(number) => onSave(number ?? 0)} {...props} />;
}

export function RateField(props) {
  const { formatUnitRate } = useMoney();
  return <ZeroAsBlankField format={formatUnitRate} placeholder={formatUnitRate(0)} {...props} />;
}

export function PercentField(props) {
  return <ZeroAsBlankField placeholder="0" suffix="%" {...props} />;
}

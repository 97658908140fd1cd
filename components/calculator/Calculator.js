import Big from 'big.js';
import { useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useSetting } from '../../contexts/useSettings';
import { useStyles } from '../../contexts/useTheme';
import { evaluateFormula } from '../../lib/formula/evaluateFormula';
import { applyKey, closeBrackets } from '../../lib/formula/keypadInput';
import { getErrorMessage } from '../../lib/getErrorMessage';
import { formatNumber } from '../../lib/units/formatNumber';
import { formatDimension } from '../../lib/units/formatQuantity';
import { Button } from '../Button';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Keypad } from './Keypad';
import { SavedFormulas } from './SavedFormulas';

const NO_VARIABLES = {};
const SHOWN_DECIMALS = 4;
const CARRIED_DECIMALS = 8;
const INCOMPLETE_CODES = ['formulaEmpty', 'formulaSyntax'];

/** Returns { result, message }. A formula that is still being typed has neither. */
function evaluateInput(text, variables) {
  try {
    return { result: evaluateFormula(closeBrackets(text), variables), message: null };
  } catch (error) {
    return {
      result: null,
      message: INCOMPLETE_CODES.includes(error.code) ? null : getErrorMessage(error),
    };
  }
}

function Display({ text, result, message }) {
  const styles = useStyles(createStyles);
  // A product of two dimensions is an area, which has no feet-and-inches form.
  const isLength = result !== null && /['"]/.test(text) && !/[×÷^a-z]/i.test(text);
  const resultText = result === null ? '–' : formatNumber(result, { maxDecimals: SHOWN_DECIMALS });
  return (
    <View style={styles.display}>
      <Text color={text ? 'secondary' : 'muted'} align="right" isNumeric>
        {text || 'Enter a calculation'}
      </Text>
      {message ? (
        <Text role="alert" variant="caption" color="danger" align="right">
          {message}
        </Text>
      ) : (
        <Text variant="title" align="right" isNumeric aria-live="polite">
          {isLength ? `${formatDimension(result, 'imperial')} = ${resultText} ft` : resultText}
        </Text>
      )}
    </View>
  );
}

function VariableKeys({ variables, onPressKey }) {
  const styles = useStyles(createStyles);
  const entries = Object.entries(variables).filter(([, value]) => Number.isFinite(value));
  if (entries.length === 0) return null;
  return (
    <Row gap="xs" style={styles.variables}>
      {entries.map(([name, value]) => (
        <Touchable key={name} style={styles.variable} onPress={() => onPressKey(name)}>
          <Text variant="captionMedium" color="info">
            {name}
          </Text>
          <Text variant="small" color="secondary" isNumeric>
            {formatNumber(value)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

/**
 * The content of a calculator sheet. variables is { [name]: number }, in the units that the user
 * sees. With onUseResult(number), a button hands the result to the caller.
 */
export function Calculator({ variables = NO_VARIABLES, onUseResult }) {
  const styles = useStyles(createStyles);
  const units = useSetting('units');
  const [text, setText] = useState('');
  const [isShowingFormulas, setIsShowingFormulas] = useState(false);
  const { result, message } = evaluateInput(text, variables);

  function pressKey(key) {
    if (key !== '=') setText((currentText) => applyKey(currentText, key));
    else if (result !== null) setText(new Big(result).round(CARRIED_DECIMALS).toFixed());
  }

  function selectFormula(formulaText) {
    setText(formulaText);
    setIsShowingFormulas(false);
  }

  return (
    <Stack gap="sm">
      <Display text={text} result={result} message={message} />
      {isShowingFormulas ? (
        <SavedFormulas currentText={closeBrackets(text)} onSelect={selectFormula} />
      ) : (
        <>
          <VariableKeys variables={variables} onPressKey={pressKey} />
          <Keypad units={units} onPressKey={pressKey} />
        </>
      )}
      <Row align="stretch">
        <Button
          variant="secondary"
          label={isShowingFormulas ? 'Keypad' : 'Formulas'}
          style={styles.button}
          onPress={() => setIsShowingFormulas(!isShowingFormulas)}
        />
        {onUseResult && (
          <Button
            label="Use result"
            isDisabled={result === null}
            style={styles.button}
            onPress={() => onUseResult(result)}
          />
        )}
      </Row>
    </Stack>
  );
}

const createStyles = (colors) => ({
  display: {
    minHeight: 72,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  variables: { flexWrap: 'wrap' },
  variable: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.infoBackground,
  },
  button: { flex: 1 },
});

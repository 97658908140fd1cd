import { useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useSetting } from '../../contexts/useSettings';
import { useIsShortLayout, useStyles } from '../../contexts/useTheme';
import { evaluateFormula } from '../../lib/formula/evaluateFormula';
import {
  applyKey,
  applyKeyToResult,
  closeBrackets,
  formatCarriedResult,
} from '../../lib/formula/keypadInput';
import { getErrorMessage } from '../../lib/getErrorMessage';
import { formatNumber } from '../../lib/units/formatNumber';
import { formatDimension } from '../../lib/units/formatQuantity';
import { Button } from '../Button';
import { Fill, Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Keypad } from './Keypad';
import { SavedFormulas } from './SavedFormulas';

const NO_VARIABLES = {};
const SHOWN_DECIMALS = 4;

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
  const isShort = useIsShortLayout();
  const [{ text }, setInput] = useState({ text: '', isResult: false });
  const [isShowingFormulas, setIsShowingFormulas] = useState(false);
  const { result, message } = evaluateInput(text, variables);

  function pressKey(key) {
    if (key !== '=') {
      setInput((input) => ({
        text: (input.isResult ? applyKeyToResult : applyKey)(input.text, key),
        isResult: false,
      }));
    } else if (result !== null) {
      setInput({ text: formatCarriedResult(result), isResult: true });
    }
  }

  function selectFormula(formulaText) {
    setInput({ text: formulaText, isResult: false });
    setIsShowingFormulas(false);
  }

  const display = (
    <>
      <Display text={text} result={result} message={message} />
      {!isShowingFormulas && <VariableKeys variables={variables} onPressKey={pressKey} />}
    </>
  );
  const entry = isShowingFormulas ? (
    <SavedFormulas currentText={closeBrackets(text)} onSelect={selectFormula} />
  ) : (
    <Keypad units={units} onPressKey={pressKey} />
  );
  const buttons = (
    <Row align="stretch" style={styles.buttons}>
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
  );

  if (isShort) {
    return (
      <Row gap="gutter" align="stretch">
        <Fill style={styles.displayColumn}>
          {display}
          {buttons}
        </Fill>
        <Fill>{entry}</Fill>
      </Row>
    );
  }
  return (
    <Stack gap="xs">
      {display}
      {entry}
      {buttons}
    </Stack>
  );
}

const createStyles = (colors) => ({
  display: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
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
  displayColumn: { gap: SPACING.xs },
  buttons: { marginTop: 'auto', paddingTop: SPACING.xs },
  button: { flex: 1 },
});

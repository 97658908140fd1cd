import { useRef, useState } from 'react';
import { Button } from '../../../components/Button';
import { ScopeField } from '../../../components/ScopeField';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useCommands } from '../../../components/useCommands';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { useToast } from '../../../components/useToast';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { parseNumber } from '../../../lib/units/parseNumber';
import { addLineItems } from '../../../store/estimate/commands';
import { parseUnit } from '../../../store/estimate/quantityCommands';
import { CalculatorButton, Columns, UNIT_KEYBOARD } from '../components/fields';

const EMPTY_TEXTS = { itemNumber: '', code: '', description: '', quantity: '', unit: '' };
const FIELD_BY_ERROR_CODE = {
  descriptionRequired: 'description',
  unitRequired: 'unit',
  invalidNumber: 'quantity',
};

function parseLine({ itemNumber, code, description, quantity, unit }, isOwnerItem) {
  return {
    itemNumber: itemNumber.trim(),
    code: code.trim(),
    description,
    [isOwnerItem ? 'ownerQty' : 'takeoffQty']:
      quantity.trim() === '' ? null : parseNumber(quantity),
    unit: parseUnit(unit),
  };
}

/** Returns the item number after a numeric one, with the same width: "009" gives "010". */
function getNextItemNumber(itemNumber) {
  return /^\d{1,9}$/.test(itemNumber)
    ? String(Number(itemNumber) + 1).padStart(itemNumber.length, '0')
    : '';
}

/** Adds one line and opens it. With isOwnerItem, it takes the owner's items one after another. */
export function NewLineScreen({ navigation, route }) {
  const isOwnerItem = route.params?.isOwnerItem ?? false;
  const { runCommand } = useCommands();
  const { showError } = useToast();
  const [texts, setTexts] = useState(EMPTY_TEXTS);
  const [scopeCode, setScopeCode] = useState(null);
  // addLine commits a scope name that is being typed, and reads its code before the next render.
  const latestScopeCode = useRef(null);
  const [errors, setErrors] = useState({});
  const [lastDescription, setLastDescription] = useState(null);
  const hasInput = texts.description !== '' || texts.quantity !== '';
  const { allowLeaving, discardDialog } = useDiscardGuard(
    hasInput,
    'This line has not been added.',
  );

  function setText(field, text) {
    setTexts({ ...texts, [field]: text });
    setErrors({});
  }

  function selectScope(code) {
    latestScopeCode.current = code;
    setScopeCode(code);
  }

  /** Returns the new line's id, or null after showing the error. */
  function addLine() {
    if (!commitPendingFields()) return null;
    try {
      const line = { ...parseLine(texts, isOwnerItem), scopeCode: latestScopeCode.current };
      return runCommand(addLineItems, {
        lines: [line],
        source: isOwnerItem ? 'schedule' : 'takeoff',
      })[0];
    } catch (error) {
      const field = FIELD_BY_ERROR_CODE[error.code];
      if (field) setErrors({ [field]: getErrorMessage(error) });
      else showError(error);
      return null;
    }
  }

  function addAndOpen() {
    const lineItemId = addLine();
    if (!lineItemId) return;
    allowLeaving();
    navigation.replace('LineEditor', { lineItemId });
  }

  function addAndContinue() {
    if (!addLine()) return;
    setLastDescription(texts.description);
    setTexts({ ...EMPTY_TEXTS, itemNumber: getNextItemNumber(texts.itemNumber.trim()) });
  }

  function addAndClose() {
    if (hasInput && !addLine()) return;
    allowLeaving();
    navigation.goBack();
  }

  const bindField = (field) => ({
    value: texts[field],
    error: errors[field],
    onChangeText: (text) => setText(field, text),
  });
  const quantityLabel = isOwnerItem ? 'Owner quantity' : 'Quantity';
  const ownerButtons = (
    <Columns>
      <Button variant="secondary" label="Done" onPress={addAndClose} />
      <Button label="Add and next" onPress={addAndContinue} />
    </Columns>
  );
  return (
    <Screen
      title={isOwnerItem ? 'Owner schedule' : 'New line'}
      footer={isOwnerItem ? ownerButtons : <Button label="Add and price" onPress={addAndOpen} />}
    >
      <ScrollBody>
        <Stack>
          {lastDescription !== null && (
            <Text
              role="status"
              variant="caption"
              color="success"
              numberOfLines={1}
            >{`Added ${lastDescription}`}</Text>
          )}
          <TextField
            key={lastDescription}
            autoFocus
            label="Description"
            placeholder={'8" PVC sewer main'}
            {...bindField('description')}
          />
          <Columns>
            <TextField
              label={quantityLabel}
              keyboardType="decimal-pad"
              trailing={
                <CalculatorButton
                  label={quantityLabel}
                  onUseResult={(quantity) => setText('quantity', String(quantity))}
                />
              }
              {...bindField('quantity')}
            />
            <TextField
              label="Unit"
              placeholder="LF, SY, EA"
              hint="LS for a lump sum"
              {...UNIT_KEYBOARD}
              {...bindField('unit')}
            />
          </Columns>
          {isOwnerItem && (
            <Columns>
              <TextField
                label="Item number"
                placeholder="Optional"
                autoCorrect={false}
                {...bindField('itemNumber')}
              />
              <TextField
                label="Item code"
                placeholder="Optional"
                autoCorrect={false}
                {...bindField('code')}
              />
            </Columns>
          )}
          <ScopeField value={scopeCode} onChange={selectScope} />
        </Stack>
      </ScrollBody>
      {discardDialog}
    </Screen>
  );
}

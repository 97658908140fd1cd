import { useRef, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ScopeField } from '../../../components/ScopeField';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useCommands } from '../../../components/useCommands';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { useTextForm } from '../../../components/useTextForm';
import { parseNumber } from '../../../lib/units/parseNumber';
import { addLineItems, parseDescription } from '../../../store/estimate/commands';
import { parseUnit } from '../../../store/estimate/quantityCommands';
import { CalculatorButton, Columns, UNIT_KEYBOARD } from '../components/fields';

const EMPTY_TEXTS = { itemNumber: '', code: '', description: '', quantity: '', unit: '' };
const PARSERS = {
  itemNumber: (text) => text.trim(),
  code: (text) => text.trim(),
  description: parseDescription,
  quantity: (text) => (text.trim() === '' ? null : parseNumber(text)),
  unit: parseUnit,
};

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
  const form = useTextForm(EMPTY_TEXTS);
  const [scopeCode, setScopeCode] = useState(null);
  // addLine commits a scope name that is being typed, and reads its code before the next render.
  const latestScopeCode = useRef(null);

  const [lastDescription, setLastDescription] = useState(null);
  const hasInput = form.texts.description !== '' || form.texts.quantity !== '';
  const { allowLeaving, discardDialog } = useDiscardGuard(
    hasInput,
    'This line has not been added.',
  );

  function selectScope(code) {
    latestScopeCode.current = code;
    setScopeCode(code);
  }

  /** Adds the line and calls onAdded({ id, ...fields }), or else shows the errors. */
  function addLine(onAdded) {
    if (!commitPendingFields()) return;
    form.submit(PARSERS, ({ quantity, ...fields }) => {
      const line = {
        ...fields,
        [isOwnerItem ? 'ownerQty' : 'takeoffQty']: quantity,
        scopeCode: latestScopeCode.current,
      };
      const source = isOwnerItem ? 'schedule' : 'takeoff';
      const [id] = runCommand(addLineItems, { lines: [line], source });
      onAdded({ id, ...line });
    });
  }

  function openLine({ id }) {
    allowLeaving();
    navigation.replace('LineEditor', { lineItemId: id });
  }

  function startNextLine({ description, itemNumber }) {
    setLastDescription(description);
    const nextTexts = { ...EMPTY_TEXTS, itemNumber: getNextItemNumber(itemNumber) };
    for (const [name, text] of Object.entries(nextTexts)) form.setText(name, text);
  }

  function closeScreen() {
    allowLeaving();
    navigation.goBack();
  }

  const quantityLabel = isOwnerItem ? 'Owner quantity' : 'Quantity';
  const ownerButtons = (
    <Columns>
      <Button
        variant="secondary"
        label="Done"
        onPress={() => (hasInput ? addLine(closeScreen) : closeScreen())}
      />
      <Button label="Add and next" onPress={() => addLine(startNextLine)} />
    </Columns>
  );
  return (
    <Screen
      title={isOwnerItem ? 'Owner schedule' : 'New line'}
      footer={
        isOwnerItem ? (
          ownerButtons
        ) : (
          <Button label="Add and price" onPress={() => addLine(openLine)} />
        )
      }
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
            {...form.getFieldProps('description')}
          />
          <Columns>
            <TextField
              label={quantityLabel}
              keyboardType="decimal-pad"
              trailing={
                <CalculatorButton
                  label={quantityLabel}
                  onUseResult={(quantity) => form.setText('quantity', String(quantity))}
                />
              }
              {...form.getFieldProps('quantity')}
            />
            <TextField
              label="Unit"
              placeholder="LF, SY, EA"
              hint="LS for a lump sum"
              {...UNIT_KEYBOARD}
              {...form.getFieldProps('unit')}
            />
          </Columns>
          {isOwnerItem && (
            <Columns>
              <TextField
                label="Item number"
                placeholder="Optional"
                autoCorrect={false}
                {...form.getFieldProps('itemNumber')}
              />
              <TextField
                label="Item code"
                placeholder="Optional"
                autoCorrect={false}
                {...form.getFieldProps('code')}
              />
            </Columns>
          )}
          <ScopeField value={scopeCode} onChange={selectScope} />
          {form.formError && <Banner isInset tone="danger" message={form.formError} />}
        </Stack>
      </ScrollBody>
      {discardDialog}
    </Screen>
  );
}

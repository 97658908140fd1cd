import { useState } from 'react';
import { useAppState, useAppStore } from '../../contexts/useAppStore';
import { getErrorMessage } from '../../lib/getErrorMessage';
import {
  addFormula,
  createSavedFormulaStore,
} from '../../store/calculator/createSavedFormulaStore';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { RowCard } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Spinner } from '../Progress';
import { Fill, Row, Stack } from '../Stack';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { useToast } from '../useToast';

function SaveFormulaForm({ onSave }) {
  const [name, setName] = useState('');
  const [error, setError] = useState(null);

  function saveFormula() {
    try {
      onSave(name);
      setName('');
      setError(null);
    } catch (saveError) {
      setError(getErrorMessage(saveError));
    }
  }

  return (
    <Stack gap="sm">
      <TextField
        label="Formula name"
        placeholder="6 inch slab in CY"
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={saveFormula}
      />
      <Button
        variant="secondary"
        icon="bookmark-outline"
        label="Save this formula"
        onPress={saveFormula}
      />
    </Stack>
  );
}

/** Lists the saved formulas, and saves currentText under a name. */
export function SavedFormulas({ currentText, onSelect }) {
  const { value, isLoaded, saveError, update, flush } = useAppState(
    createSavedFormulaStore,
    (state) => state,
  );
  const { formulas } = value;
  const store = useAppStore(createSavedFormulaStore);
  const { showToast, showError } = useToast();
  if (!isLoaded) return <Spinner />;

  function restoreFormula(formula) {
    try {
      update({ formulas: addFormula(store.getState().value.formulas, formula) });
    } catch (error) {
      showError(error);
    }
  }

  function deleteFormula(formula) {
    update({ formulas: formulas.filter((other) => other !== formula) });
    showToast(`Deleted “${formula.name}”`, {
      actionLabel: 'Undo',
      onAction: () => restoreFormula(formula),
    });
  }

  const isCurrentTextNew = currentText !== '' && !formulas.some(({ text }) => text === currentText);
  return (
    <Stack>
      {saveError && (
        <Banner
          isInset
          tone="danger"
          message="Your formulas are not saved. Free some storage."
          actionLabel="Retry"
          onAction={flush}
        />
      )}
      {isCurrentTextNew && (
        <SaveFormulaForm
          onSave={(name) => update({ formulas: addFormula(formulas, { name, text: currentText }) })}
        />
      )}
      {formulas.length === 0 ? (
        <Text color="secondary">
          No saved formulas yet. Enter one on the keypad, then name it here to use it on any
          measurement.
        </Text>
      ) : (
        <RowCard>
          {formulas.map((formula) => (
            <Row key={formula.name}>
              <Fill>
                <ListRow
                  title={formula.name}
                  subtitle={formula.text}
                  onPress={() => onSelect(formula.text)}
                />
              </Fill>
              <IconButton
                icon="trash-outline"
                label={`Delete ${formula.name}`}
                onPress={() => deleteFormula(formula)}
              />
            </Row>
          ))}
        </RowCard>
      )}
    </Stack>
  );
}

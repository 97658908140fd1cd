import { useState } from 'react';
import { Banner } from '../Banner';
import { Dialog, DialogButtons } from '../Dialog';
import { SelectField } from '../SelectField';
import { Fill, Row } from '../Stack';
import { TextField } from '../TextField';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../constants/limits';
import { COST_TYPE_OPTIONS } from '../../lib/codebook/rateLabels';
import { getErrorMessage } from '../../lib/getErrorMessage';
import { parseNumber } from '../../lib/units/parseNumber';
import { saveCodebookRecord } from '../../store/codebook/edits';
import { useCodebookEdits } from './useCodebookEdits';

const SHORT_TEXT = { maxLength: MAX_NAME_LENGTH, autoCapitalize: 'characters', autoCorrect: false };

/** "58.40". It never rounds, so that saving an unedited rate keeps it. */
function formatRateInput(rate = null) {
  if (rate === null) return '';
  return Number(rate.toFixed(2)) === rate ? rate.toFixed(2) : String(rate);
}

function RecordForm({ record, onSaved, onClose }) {
  const { applyEdit } = useCodebookEdits();
  const { id, kind, description = '', code = '', unit = '', costType = 'material', rate } = record;
  const [values, setValues] = useState({
    description,
    code,
    unit,
    costType,
    rate: formatRateInput(rate),
  });
  const [error, setError] = useState(null);
  const errorField = error?.code === 'invalidNumber' ? 'rate' : error?.details?.field;

  const getFieldProps = (field) => ({
    value: values[field],
    error: errorField === field ? getErrorMessage(error) : null,
    onChangeText(text) {
      setValues((current) => ({ ...current, [field]: text }));
      setError(null);
    },
  });

  function saveRecord() {
    try {
      const labels = {
        id,
        kind,
        description: values.description,
        code: values.code,
        unit: values.unit,
      };
      const pricing = kind === 'rate' && {
        costType: values.costType,
        rate: values.rate.trim() === '' ? null : parseNumber(values.rate),
      };
      const { result: savedId } = applyEdit(saveCodebookRecord, { ...labels, ...pricing });
      onClose();
      onSaved?.(savedId);
    } catch (saveError) {
      setError(saveError);
    }
  }

  return (
    <>
      <TextField
        label="Description"
        autoFocus={!id}
        maxLength={MAX_TEXT_LENGTH}
        {...getFieldProps('description')}
      />
      <Row align="flex-start">
        <Fill>
          <TextField
            label="Code"
            placeholder="Optional"
            {...SHORT_TEXT}
            {...getFieldProps('code')}
          />
        </Fill>
        <Fill>
          <TextField
            label="Unit"
            placeholder="LF, SY, HR…"
            {...SHORT_TEXT}
            {...getFieldProps('unit')}
          />
        </Fill>
      </Row>
      {kind === 'rate' && (
        <Row align="flex-start">
          <Fill>
            <SelectField
              label="Cost type"
              options={COST_TYPE_OPTIONS}
              value={values.costType}
              onChange={getFieldProps('costType').onChangeText}
            />
          </Fill>
          <Fill>
            <TextField
              label="Rate"
              placeholder="Unpriced"
              keyboardType="decimal-pad"
              {...getFieldProps('rate')}
            />
          </Fill>
        </Row>
      )}
      {error && !errorField && <Banner isInset tone="danger" message={getErrorMessage(error)} />}
      <DialogButtons confirmLabel="Save" onConfirm={saveRecord} onClose={onClose} />
    </>
  );
}

function getDialogText({ id, kind }) {
  if (kind === 'assembly')
    return { title: 'New crew or assembly', message: 'Its unit is that of the work it builds.' };
  return id
    ? { title: 'Edit rate', message: 'Lines that already use this rate keep their price.' }
    : { title: 'New rate' };
}

/** Edits a rate item, or creates a record from { kind }. onSaved receives the record's id. */
export function RecordDialog(props) {
  return (
    <Dialog {...getDialogText(props.record)} onClose={props.onClose}>
      <RecordForm {...props} />
    </Dialog>
  );
}

import { useState } from 'react';
import { Keyboard } from 'react-native';
import { NumberField } from '../../../../components/AutosaveFields';
import { Banner } from '../../../../components/Banner';
import { RatePicker } from '../../../../components/codebook/RatePicker';
import { Icon } from '../../../../components/Icon';
import { Section } from '../../../../components/Section';
import { Fill, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { commitPendingFields } from '../../../../components/useAutosaveText';
import { useCommands } from '../../../../components/useCommands';
import { COST_TYPE_LABELS } from '../../../../lib/codebook/rateLabels';
import { COST_TYPES } from '../../../../lib/pricing/priceLine';
import { updateLineItem } from '../../../../store/estimate/commands';
import { useMoney } from '../../hooks/useMoney';
import { FieldColumns, PercentField, RateField } from '../fields';

function RateSourceNote({ costType, line }) {
  const { formatUnitRate } = useMoney();
  const field = `${costType}Rate`;
  const source = line.rateSources[field];
  if (!source) return null;
  const original = `${formatUnitRate(source.originalRate)} per ${source.originalUnit || 'unit'}`;
  const isEdited = line[field] !== source.appliedRate;
  const isConverted = source.originalRate !== source.appliedRate;
  const origin = `${COST_TYPE_LABELS[costType]} ${isEdited ? 'changed from' : 'from'} ${source.label}`;
  return (
    <Row gap="xs">
      <Icon name="pricetag-outline" size={14} color="muted" />
      <Fill>
        <Text variant="caption" color="muted">
          {isEdited || isConverted ? `${origin} (${original})` : origin}
        </Text>
      </Fill>
    </Row>
  );
}

export function RatesSection({ line }) {
  const { runCommand, tryCommand } = useCommands();
  const { formatUnitRate } = useMoney();
  const [isPickingRate, setIsPickingRate] = useState(false);
  const unit = line.unit || 'unit';
  const laborBasis = line.productionPerHour === null ? `per ${unit}` : 'per hour';
  const bindField = (field) => ({
    value: line[field],
    onSave: (value) =>
      runCommand(updateLineItem, { lineItemId: line.id, changes: { [field]: value } }),
  });

  function openRatePicker() {
    if (!commitPendingFields()) return;
    Keyboard.dismiss();
    setIsPickingRate(true);
  }

  return (
    <Section title="Rates" actionLabel="From codebook" onAction={openRatePicker}>
      <FieldColumns>
        <RateField label="Labor" suffix={laborBasis} {...bindField('laborRate')} />
        <NumberField
          label="Production"
          placeholder="None"
          suffix={`${unit} per hour`}
          {...bindField('productionPerHour')}
        />
      </FieldColumns>
      {line.needsLaborConfirmation && (
        <Banner
          isInset
          tone="warning"
          message={`Labor now means ${formatUnitRate(line.laborRate)} ${laborBasis}. Confirm it, or type a new rate.`}
          actionLabel="Confirm"
          onAction={() =>
            tryCommand(updateLineItem, {
              lineItemId: line.id,
              changes: { needsLaborConfirmation: false },
            })
          }
        />
      )}
      <FieldColumns>
        <RateField label="Material" suffix={`per ${unit}`} {...bindField('materialRate')} />
        <RateField label="Equipment" suffix={`per ${unit}`} {...bindField('equipmentRate')} />
      </FieldColumns>
      <FieldColumns>
        <PercentField label="Material waste" {...bindField('wastePct')} />
        <RateField label="Subcontract" suffix={`per ${unit}`} {...bindField('subcontractRate')} />
      </FieldColumns>
      {COST_TYPES.map((costType) => (
        <RateSourceNote key={costType} costType={costType} line={line} />
      ))}
      {isPickingRate && <RatePicker lineItemId={line.id} onClose={() => setIsPickingRate(false)} />}
    </Section>
  );
}

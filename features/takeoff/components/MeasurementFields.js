import {
  AutosaveTextField,
  LENGTH_KEYBOARD,
  NumberField,
} from '../../../components/AutosaveFields';
import { IconButton } from '../../../components/IconButton';
import { ScopeField } from '../../../components/ScopeField';
import { Stack } from '../../../components/Stack';
import { GroupField } from '../../../components/takeoff/GroupField';
import { Text } from '../../../components/Text';
import { useCommands } from '../../../components/useCommands';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { useSetting } from '../../../contexts/useSettings';
import { getDisplayUnit } from '../../../lib/takeoff/displayUnits';
import { formatNumber } from '../../../lib/units/formatNumber';
import { parseSignedLength } from '../../../lib/units/parseLength';
import { parseNumber } from '../../../lib/units/parseNumber';
import { updateMeasurement } from '../../../store/measurements/commands';
import { FieldPair } from './FieldPair';
import { StampChoices } from './OptionToggles';

function useSaveChanges(measurementId) {
  const { runCommand } = useCommands();
  return (changes) => runCommand(updateMeasurement, { measurementId, changes });
}

/** value and onSave are in the stored unit, and the text in the displayed one. */
function OverrideField({ unit, value, onSave, onOpenCalculator }) {
  const { label: unitLabel, factor } = getDisplayUnit(unit, useSetting('units'));
  const isLength = unit === 'ft';
  return (
    <NumberField
      label="Quantity override"
      placeholder="Not set"
      value={value}
      suffix={value === null ? null : unitLabel}
      format={(quantity) => formatNumber(quantity * factor)}
      parse={(text) => (isLength ? parseSignedLength(text, unitLabel) : parseNumber(text) / factor)}
      trailing={
        <IconButton
          icon="calculator-outline"
          label="Calculate the override"
          onPress={onOpenCalculator}
        />
      }
      onSave={onSave}
      {...(isLength && LENGTH_KEYBOARD)}
    />
  );
}

/** manualQty is the override of the measurement's whole span. */
export function MeasurementFields({ measurement, manualQty, onOpenCalculator }) {
  const saveChanges = useSaveChanges(measurement.id);
  return (
    <>
      <FieldPair>
        <GroupField value={measurement.groupId} onChange={(groupId) => saveChanges({ groupId })} />
        <AutosaveTextField
          label="Label"
          placeholder="Not set"
          maxLength={MAX_NAME_LENGTH}
          value={measurement.label}
          onSave={(text) => saveChanges({ label: text.trim() || null })}
        />
      </FieldPair>
      <FieldPair>
        <ScopeField
          value={measurement.scopeCode}
          onChange={(scopeCode) => saveChanges({ scopeCode })}
        />
        <OverrideField
          unit={measurement.unit}
          value={manualQty}
          onSave={(quantity) => saveChanges({ manualQty: quantity })}
          onOpenCalculator={onOpenCalculator}
        />
      </FieldPair>
    </>
  );
}

/** The multiplier, and a count's stamp. */
export function RepeatFields({ measurement }) {
  const saveChanges = useSaveChanges(measurement.id);
  return (
    <>
      <NumberField
        label="Multiplier"
        hint="For typical rooms or floors. An override replaces the multiplied quantity."
        value={measurement.multiplier}
        onSave={(multiplier) => saveChanges({ multiplier: multiplier ?? 1 })}
      />
      {measurement.type === 'count' && (
        <Stack gap="xs">
          <Text variant="caption" color="secondary">
            Stamp
          </Text>
          <StampChoices value={measurement.stamp} onChange={(stamp) => saveChanges({ stamp })} />
        </Stack>
      )}
    </>
  );
}

import {
  AutosaveTextField,
  LENGTH_KEYBOARD,
  LengthField,
  NumberField,
} from '../../../../components/AutosaveFields';
import { Card } from '../../../../components/Card';
import { ScrollBody } from '../../../../components/Screen';
import { Section } from '../../../../components/Section';
import { SelectField } from '../../../../components/SelectField';
import { Stack } from '../../../../components/Stack';
import { TextField } from '../../../../components/TextField';
import { ValueRow } from '../../../../components/ValueRow';
import { useSetting } from '../../../../contexts/useSettings';
import { AppError } from '../../../../lib/AppError';
import { FORMULA_PRESETS } from '../../../../lib/estimate/formulaPresets';
import { sumVariables } from '../../../../lib/estimate/lineQuantity';
import { convertQuantity, getUnitDimension, normalizeUnit } from '../../../../lib/units/bidUnits';
import { formatNumber } from '../../../../lib/units/formatNumber';
import { parseNumber } from '../../../../lib/units/parseNumber';
import { DEFAULT_LINE_UNITS } from '../../../../store/estimate/quantityCommands';
import { UNIT_KEYBOARD } from '../fields';

const FORMULA_OPTIONS = [
  { value: 'none', label: 'None', description: 'The measured quantity, in the line’s unit' },
  ...Object.entries(FORMULA_PRESETS).map(([value, { label }]) => ({ value, label })),
  { value: 'custom', label: 'Your own formula' },
];
/** One pound per cubic foot in kilograms per cubic meter. */
const METRIC_DENSITY_FACTOR = convertQuantity(1, 'lb', 'kg') / convertQuantity(1, 'cu ft', 'm³');

function ParameterField({ parameter: { label, kind, defaultValue }, value, onSave }) {
  const isMetric = useSetting('units') === 'metric';
  const props = {
    label,
    value,
    placeholder: defaultValue?.toString(),
    onSave(number) {
      if (number < 0) throw new AppError('negativeValue', `${label} ${number} < 0`);
      onSave(number);
    },
  };
  if (kind === 'ratio') return <NumberField {...props} suffix="horizontal to 1 vertical" />;
  if (kind !== 'density') return <LengthField {...props} isSmall={kind === 'smallLength'} />;
  const factor = isMetric ? METRIC_DENSITY_FACTOR : 1;
  return (
    <NumberField
      {...props}
      suffix={isMetric ? 'kg per m³' : 'lb per CF'}
      format={(density) => formatNumber(density * factor)}
      parse={(text) => parseNumber(text) / factor}
    />
  );
}

function Variables({ evidenceList }) {
  const entries = Object.entries(sumVariables(evidenceList));
  return (
    <Section
      title="Values you can use"
      note="Values are in feet, square feet and cubic feet. The result is taken as the line’s unit. Functions: ceil, floor, round, min, max, sqrt, abs."
    >
      <Card>
        {entries.length === 0 && <ValueRow label="Tick a takeoff to see its values." />}
        {entries.map(([name, value]) => (
          <ValueRow key={name} label={name} value={formatNumber(value)} />
        ))}
      </Card>
    </Section>
  );
}

/** Edits the unit and formula of link. updateLink takes a function from the link to its changes. */
export function FormulaForm({ link, evidenceList, updateLink }) {
  const units = useSetting('units');
  const selectedName = link.formulaPreset?.name ?? (link.formula === null ? 'none' : 'custom');

  function selectFormula(name) {
    const preset = FORMULA_PRESETS[name];
    updateLink(({ unit, formula, formulaPreset }) => ({
      formula: name === 'custom' ? (formula ?? '') : null,
      formulaPreset: preset ? { name, parameters: formulaPreset?.parameters ?? {} } : null,
      unit:
        preset && getUnitDimension(unit) !== preset.dimension
          ? DEFAULT_LINE_UNITS[units][preset.dimension]
          : unit,
    }));
  }

  function saveParameter(name, value) {
    updateLink(({ formulaPreset }) => {
      if (!formulaPreset) return {};
      const { [name]: previousValue, ...otherParameters } = formulaPreset.parameters;
      return {
        formulaPreset: {
          ...formulaPreset,
          parameters: value === null ? otherParameters : { ...otherParameters, [name]: value },
        },
      };
    });
  }

  return (
    <ScrollBody>
      <Stack>
        <SelectField
          label="Formula"
          options={FORMULA_OPTIONS}
          value={selectedName}
          onChange={selectFormula}
        />
        {FORMULA_PRESETS[selectedName]?.parameters.map((parameter) => (
          <ParameterField
            key={parameter.name}
            parameter={parameter}
            value={link.formulaPreset.parameters[parameter.name] ?? null}
            onSave={(value) => saveParameter(parameter.name, value)}
          />
        ))}
        {selectedName === 'custom' && (
          <TextField
            label="Your formula"
            placeholder="ceil(length / 20)"
            {...LENGTH_KEYBOARD}
            value={link.formula}
            onChangeText={(formula) => updateLink(() => ({ formula }))}
          />
        )}
        <AutosaveTextField
          label="Unit"
          {...UNIT_KEYBOARD}
          value={link.unit}
          onSave={(text) => updateLink(() => ({ unit: normalizeUnit(text) }))}
        />
      </Stack>
      {selectedName === 'custom' && <Variables evidenceList={evidenceList} />}
    </ScrollBody>
  );
}

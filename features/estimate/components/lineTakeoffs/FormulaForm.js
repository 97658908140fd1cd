import {
  AutosaveTextField,
  LENGTH_KEYBOARD,
  LengthField,
  NumberField,
} from '../../../../components/AutosaveFields';
import { Banner } from '../../../../components/Banner';
import { Card } from '../../../../components/Card';
import { ScrollBody } from '../../../../components/Screen';
import { Section } from '../../../../components/Section';
import { SelectField } from '../../../../components/SelectField';
import { Stack } from '../../../../components/Stack';
import { TextField } from '../../../../components/TextField';
import { ValueRow } from '../../../../components/ValueRow';
import { useProject } from '../../../../contexts/useProject';
import { useSetting } from '../../../../contexts/useSettings';
import { AppError } from '../../../../lib/AppError';
import { FORMULA_PRESETS } from '../../../../lib/estimate/formulaPresets';
import { formatLineQuantity } from '../../../../lib/estimate/lineLabels';
import { sumVariables } from '../../../../lib/estimate/lineQuantity';
import { DENSITY_UNITS } from '../../../../lib/formula/describeFormula';
import { getUnitDimension, normalizeUnit } from '../../../../lib/units/bidUnits';
import { formatNumber } from '../../../../lib/units/formatNumber';
import { parseNumber } from '../../../../lib/units/parseNumber';
import { DEFAULT_LINE_UNITS } from '../../../../store/estimate/quantityCommands';
import { listLineItems } from '../../../../store/estimate/selectors';
import { UNIT_KEYBOARD } from '../fields';
import { findSharedParameters, listPresetNames } from './formulaChoices';

function listFormulaOptions(link, evidenceList) {
  return [
    { value: 'none', label: 'None', description: 'The measured quantity, in the line’s unit' },
    ...listPresetNames(link, evidenceList).map((value) => ({
      value,
      label: FORMULA_PRESETS[value].label,
    })),
    { value: 'custom', label: 'Your own formula' },
  ];
}

function ParameterField({ parameter: { label, kind, defaultValue }, value, onSave }) {
  const densityUnit = DENSITY_UNITS[useSetting('units')];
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

  return (
    <NumberField
      {...props}
      suffix={densityUnit.label}
      format={(density) => formatNumber(density * densityUnit.factor)}
      parse={(text) => parseNumber(text) / densityUnit.factor}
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
        {entries.length === 0 && <ValueRow label="Select a takeoff to see its values." />}
        {entries.map(([name, value]) => (
          <ValueRow key={name} label={name} value={formatNumber(value)} />
        ))}
      </Card>
    </Section>
  );
}

/** Edits the unit and formula of line's unsaved link. updateLink takes a function from it to changes. */
export function FormulaForm({ line, link, evidenceList, updateLink }) {
  const lines = useProject(listLineItems);
  const units = useSetting('units');
  const selectedName = link.formulaPreset?.name ?? (link.formula === null ? 'none' : 'custom');

  function selectFormula(name) {
    const preset = FORMULA_PRESETS[name];
    updateLink(({ unit, formula, formulaPreset, quantitySources }) => ({
      formula: name === 'custom' ? (formula ?? '') : null,
      formulaPreset: preset
        ? {
            name,
            parameters: {
              ...findSharedParameters(lines, name, quantitySources),
              ...formulaPreset?.parameters,
            },
          }
        : null,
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
          options={listFormulaOptions(link, evidenceList)}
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
        {line.ownerQty !== null && link.unit !== line.unit && (
          <Banner
            isInset
            tone="warning"
            message={`The owner’s ${formatLineQuantity(line.ownerQty, line.unit)} would be bid as ${formatLineQuantity(line.ownerQty, link.unit)}. Keep the owner’s unit, or correct that quantity.`}
          />
        )}
      </Stack>
      {selectedName === 'custom' && <Variables evidenceList={evidenceList} />}
    </ScrollBody>
  );
}

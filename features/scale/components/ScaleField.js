import { SelectField } from '../../../components/SelectField';
import { useSetting } from '../../../contexts/useSettings';
import { formatScale } from '../../../lib/scale/formatScale';
import { STANDARD_SCALES } from '../../../lib/scale/standardScales';

const SOURCE_DESCRIPTIONS = {
  printed: 'Printed on this sheet',
  dimensions: 'From this sheet’s dimensions',
};

/** Chooses among offers (see listScaleOffers) and the standard scales, which an image lacks. */
export function ScaleField({ sheet, offers = [], value, ...props }) {
  const units = useSetting('units');
  const isPreferredSystem = ({ system }) => (system === 'Metric') === (units === 'metric');
  const standardScales =
    sheet.kind === 'image'
      ? []
      : [
          ...STANDARD_SCALES.filter(isPreferredSystem),
          ...STANDARD_SCALES.filter((scale) => !isPreferredSystem(scale)),
        ];
  const choices = [
    ...offers.map(({ scaleFtPerPx, source }) => ({
      value: scaleFtPerPx,
      description: SOURCE_DESCRIPTIONS[source],
    })),
    ...standardScales.map(({ scaleFtPerPx, system }) => ({
      value: scaleFtPerPx,
      description: system,
    })),
  ];
  if (value && !choices.some((choice) => choice.value === value))
    choices.unshift({ value, description: 'Measured' });
  const options = choices
    .filter((choice, index) => choices.findIndex((other) => other.value === choice.value) === index)
    .map((choice) => ({
      ...choice,
      label: formatScale({ scaleFtPerPx: choice.value, kind: sheet.kind }, units),
    }));
  return <SelectField placeholder="Choose a scale" options={options} value={value} {...props} />;
}

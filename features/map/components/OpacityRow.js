import { Slider } from '../../../components/Slider';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';

const STEP_COUNT = 20;
const VALUE = { minWidth: 36 };

export function OpacityRow({ value, onChange }) {
  return (
    <Row>
      <Text variant="caption" color="secondary">
        Opacity
      </Text>
      <Fill>
        <Slider
          label="Overlay opacity"
          value={value}
          onChange={(fraction) => onChange(Math.round(fraction * STEP_COUNT) / STEP_COUNT)}
        />
      </Fill>
      <Text variant="caption" color="secondary" align="right" isNumeric style={VALUE}>
        {Math.round(value * 100)}%
      </Text>
    </Row>
  );
}

import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useSetting } from '../../../contexts/useSettings';
import { describeCheck, describeScale } from '../../../lib/placement/describeFit';

/** How far a placement can be trusted: its check point's residual, and its scale. */
export function FitSummary({ placement, residualFt, sheet }) {
  const units = useSetting('units');
  return (
    <View aria-live="polite">
      {[describeCheck(residualFt, units), describeScale(placement, sheet)].map(
        ({ text, isWarning }) => (
          <Text
            key={text}
            variant={isWarning ? 'captionMedium' : 'caption'}
            color={isWarning ? 'warning' : 'secondary'}
          >
            {text}
          </Text>
        ),
      )}
    </View>
  );
}

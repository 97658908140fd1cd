import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon } from '../../../components/Icon';
import { Fill } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useStyles } from '../../../contexts/useTheme';
import { getLineNumber } from '../../../lib/estimate/lineLabels';
import { formatNumber } from '../../../lib/units/formatNumber';
import { listLinesUsingMeasurement } from '../../../store/estimate/selectors';

/** Links to the estimate lines that take their quantity from measurement. */
export function LinkedLines({ measurement }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const lines = useProject(
    useShallow((project) => listLinesUsingMeasurement(project, measurement)),
  );
  if (lines.length === 0) return null;
  return (
    <View style={styles.list}>
      {lines.map((line) => (
        <Touchable
          key={line.id}
          role="link"
          style={styles.row}
          onPress={() => navigation.navigate('LineEditor', { lineItemId: line.id })}
        >
          <Fill>
            <Text
              color="secondary"
              numberOfLines={2}
            >{`Used in line ${getLineNumber(line)}, ${line.description}`}</Text>
          </Fill>
          {line.takeoffQty !== null && (
            <Text
              variant="bodyMedium"
              color="accent"
              isNumeric
            >{`${formatNumber(line.takeoffQty)} ${line.unit}`}</Text>
          )}
          <Icon name="chevron-forward" size={16} color="accent" />
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = (colors) => ({
  list: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

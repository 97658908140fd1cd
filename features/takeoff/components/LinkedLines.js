import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon } from '../../../components/Icon';
import { Fill } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useStyles } from '../../../contexts/useTheme';
import { formatLineQuantity, getLineNumber } from '../../../lib/estimate/lineLabels';
import { listLinesUsingMeasurement } from '../../../store/estimate/selectors';
import { listSpanParts } from '../../../store/measurements/selectors';

/** A line names only one part of a measurement that spans sheets. */
function listSpanLines(project, measurement) {
  const parts = listSpanParts(project, measurement);
  return [...new Set(parts.flatMap((part) => listLinesUsingMeasurement(project, part)))];
}

function LinkRow({ text, actionText, routeName, params }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      style={styles.row}
      onPress={() => commitPendingFields() && navigation.navigate(routeName, params)}
    >
      <Fill>
        <Text color="secondary" numberOfLines={2}>
          {text}
        </Text>
      </Fill>
      <Text variant="bodyMedium" color="accent" isNumeric>
        {actionText}
      </Text>
      <Icon name="chevron-forward" size={16} color="accent" />
    </Touchable>
  );
}

/** Links to the estimate lines that take their quantity from measurement, or offers to add it. */
export function LinkedLines({ measurement }) {
  const styles = useStyles(createStyles);
  const lines = useProject(useShallow((project) => listSpanLines(project, measurement)));
  return (
    <View style={styles.list}>
      {lines.length === 0 && (
        <LinkRow text="Not in the estimate" actionText="Add" routeName="AddTakeoffLines" />
      )}
      {lines.map((line) => (
        <LinkRow
          key={line.id}
          text={`Used in line ${getLineNumber(line)}, ${line.description}`}
          actionText={formatLineQuantity(line.takeoffQty, line.unit)}
          routeName="LineEditor"
          params={{ lineItemId: line.id }}
        />
      ))}
    </View>
  );
}

const createStyles = (colors) => ({
  list: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

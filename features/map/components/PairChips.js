import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useSetting } from '../../../contexts/useSettings';
import { useStyles } from '../../../contexts/useTheme';
import { getPairName, isComplete } from '../../../lib/placement/alignment';
import { MAX_RESIDUAL_FT } from '../../../lib/placement/placementGeometry';
import { formatLength } from '../../../lib/units/formatQuantity';

/** Two or three controls always fit exactly, so their residuals would be a false assurance. */
const MAX_EXACT_CONTROL_COUNT = 3;

function describePair(pair, controlCount, units) {
  const isResidualKnown = pair.isCheck || controlCount > MAX_EXACT_CONTROL_COUNT;
  if (isResidualKnown && pair.residualFt !== null)
    return `${formatLength(pair.residualFt, units)} off`;
  return isComplete(pair) ? 'Set' : 'Not set';
}

function AddChip({ label, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={`Add ${label.toLowerCase()}`}
      style={[styles.chip, styles.addChip]}
      onPress={onPress}
    >
      <Icon name="add" size={16} color="accent" />
      <Text variant="captionMedium" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * One button for each pair, with its residual. pairs are evaluateAlignment's. While no pair is
 * active, further buttons call onAdd(isCheck).
 */
export function PairChips({ pairs, activeId, onSelect, onAdd }) {
  const styles = useStyles(createStyles);
  const units = useSetting('units');
  const controlCount = pairs.filter((pair) => !pair.isCheck && isComplete(pair)).length;
  const hasCheckPair = pairs.some(({ isCheck }) => isCheck);
  return (
    <View style={styles.chips}>
      {pairs.map((pair) => {
        const isOverLimit = pair.residualFt > MAX_RESIDUAL_FT;
        const isActive = pair.id === activeId;
        return (
          <Touchable
            key={pair.id}
            accessibilityState={{ selected: isActive }}
            style={[styles.chip, isActive && styles.activeChip]}
            onPress={() => onSelect(pair.id)}
          >
            <Text variant="captionMedium" color={isActive ? 'info' : 'text'}>
              {getPairName(pair)}
            </Text>
            <Text variant="small" color={isOverLimit ? 'warning' : 'secondary'} isNumeric>
              {isOverLimit && <Icon name="warning-outline" size={12} color="warning" />}
              {describePair(pair, controlCount, units)}
            </Text>
          </Touchable>
        );
      })}
      {!activeId && !hasCheckPair && <AddChip label="Check point" onPress={() => onAdd(true)} />}
      {!activeId && <AddChip label="Control" onPress={() => onAdd(false)} />}
    </View>
  );
}

const createStyles = (colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  chip: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
  },
  activeChip: { borderColor: colors.accent, backgroundColor: colors.infoBackground },
  addChip: { flexDirection: 'row', alignItems: 'center', borderStyle: 'dashed' },
});

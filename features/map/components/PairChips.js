import { ScrollView } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useSetting } from '../../../contexts/useSettings';
import { useStyles } from '../../../contexts/useTheme';
import { getPairName, isComplete } from '../../../lib/placement/alignment';
import { MAX_RESIDUAL_FT } from '../../../lib/placement/placementGeometry';
import { formatLength } from '../../../lib/units/formatQuantity';

function describePair(pair, units) {
  if (pair.residualFt !== null) return `${formatLength(pair.residualFt, units)} off`;
  return isComplete(pair) ? 'Set' : 'Not set';
}

/** One button for each pair, with its residual. pairs are evaluateAlignment's. */
export function PairChips({ pairs, activeId, onSelect }) {
  const styles = useStyles(createStyles);
  const units = useSetting('units');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {pairs.map((pair) => {
        const isOff = pair.residualFt > MAX_RESIDUAL_FT;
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
            <Text variant="small" color={isOff ? 'warning' : 'secondary'} isNumeric>
              {isOff && <Icon name="warning-outline" size={12} color="warning" />}
              {describePair(pair, units)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const createStyles = (colors) => ({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  chip: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
  },
  activeChip: { borderColor: colors.accent, backgroundColor: colors.infoBackground },
});

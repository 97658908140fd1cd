import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useCommands } from '../../../components/useCommands';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';
import { setMeasurementsReviewed } from '../../../store/measurements/commands';

export function ReviewToggle({ measurement }) {
  const styles = useStyles(createStyles);
  const { tryCommand } = useCommands();
  const isReviewed = measurement.reviewedAt !== null;
  const color = isReviewed ? 'success' : 'secondary';

  function toggleReview() {
    // A field that saved afterwards would clear the review.
    if (commitPendingFields())
      tryCommand(setMeasurementsReviewed, {
        measurementIds: [measurement.id],
        isReviewed: !isReviewed,
      });
  }

  return (
    <Touchable
      role="checkbox"
      aria-label="Reviewed"
      aria-checked={isReviewed}
      style={styles.target}
      onPress={toggleReview}
    >
      <Row gap="xs" style={[styles.chip, isReviewed && styles.reviewedChip]}>
        <Icon name={isReviewed ? 'checkbox' : 'square-outline'} size={16} color={color} />
        <Text variant="small" color={color}>
          Reviewed
        </Text>
      </Row>
    </Touchable>
  );
}

const createStyles = (colors) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    padding: SPACING.xs + 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutralBackground,
  },
  reviewedChip: { backgroundColor: colors.successBackground },
});

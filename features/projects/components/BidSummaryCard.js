import { useNavigation } from '@react-navigation/native';
import { BlueprintGrid } from '../../../components/BlueprintGrid';
import { Icon } from '../../../components/Icon';
import { navigateToTab } from '../../../components/navigateToTab';
import { ProgressBar } from '../../../components/Progress';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useChecks } from '../../../contexts/useChecks';
import { useSetting } from '../../../contexts/useSettings';
import { useStyles } from '../../../contexts/useTheme';
import { formatDateTime } from '../../../lib/formatDate';
import { formatMoney } from '../../../lib/units/formatMoney';
import { formatCount } from '../../../lib/units/formatNumber';
import { summarizeEstimate } from '../../../store/estimate/summary';

function BidProgress({ project, estimate }) {
  const currency = useSetting('currency');
  const checks = useChecks(project);
  const doneCount = checks.filter((check) => check.issues.length === 0).length;
  const { needsReviewCount } = estimate;
  const reviewText =
    needsReviewCount > 0
      ? ` · ${formatCount(needsReviewCount, 'line needs', 'lines need')} review`
      : '';
  return (
    <>
      <Text variant="figure" color="onNavigation" isNumeric numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(estimate.bidTotal, currency)}
      </Text>
      <ProgressBar
        label="Checks done"
        fraction={doneCount / checks.length}
        color="accentOnNavigation"
        trackColor="navigationRaised"
      />
      <Text variant="caption" color="onNavigationMuted">
        {doneCount} of {checks.length} checks done{reviewText}
      </Text>
    </>
  );
}

export function BidSummaryCard({ project }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const estimate = summarizeEstimate(project);
  const { dueAt } = project.info;
  return (
    <Touchable style={styles.card} onPress={() => navigateToTab(navigation, 'Estimate')}>
      <BlueprintGrid />
      <Row>
        <Fill>
          <Text variant="caption" color="onNavigationMuted">
            Bid total{dueAt && ` · due ${formatDateTime(dueAt)}`}
          </Text>
        </Fill>
        <Icon name="chevron-forward" size={18} color="onNavigation" />
      </Row>
      {estimate?.lineCount > 0 ? (
        <BidProgress project={project} estimate={estimate} />
      ) : (
        <>
          <Text variant="title" color="onNavigation">
            No estimate yet
          </Text>
          <Text variant="caption" color="onNavigationMuted">
            Start one from your takeoffs or the owner’s schedule.
          </Text>
        </>
      )}
    </Touchable>
  );
}

const createStyles = (colors) => ({
  card: {
    gap: 6,
    padding: SPACING.gutter,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.navigationRaised,
    backgroundColor: colors.navigation,
  },
});

import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Progress';
import { SheetThumbnail } from '../../../components/SheetThumbnail';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useSetting } from '../../../contexts/useSettings';
import { useStyles } from '../../../contexts/useTheme';
import { formatRelativeDate } from '../../../lib/formatDate';
import { getProjectStatus } from '../../../lib/getProjectStatus';
import { formatMoney } from '../../../lib/units/formatMoney';
import { formatCount } from '../../../lib/units/formatNumber';

export function ProjectCard({ summary, isOpening, onPress, onOpenMenu }) {
  const styles = useStyles(createStyles);
  const currency = useSetting('currency');
  const name = summary.name ?? 'Damaged project';
  const hasMenu = !summary.errorCode && !isOpening;
  return (
    <View style={styles.card}>
      <Touchable
        style={styles.content}
        onPress={onPress}
        onLongPress={hasMenu ? onOpenMenu : undefined}
      >
        <SheetThumbnail sheet={summary.coverSheet} style={styles.thumbnail} />
        <Fill style={styles.details}>
          <Text variant="bodyMedium" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {summary.updatedAt && (
            <Text variant="caption" color="muted">
              {formatCount(summary.sheetCount, 'sheet')} · Updated{' '}
              {formatRelativeDate(summary.updatedAt)}
            </Text>
          )}
          <Row style={styles.status}>
            <Badge {...getProjectStatus(summary)} />
            {summary.estimate?.lineCount > 0 && (
              <Text variant="bodyMedium" isNumeric>
                {formatMoney(summary.estimate.bidTotal, currency)}
              </Text>
            )}
          </Row>
        </Fill>
      </Touchable>
      {hasMenu && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Actions for ${name}`}
          color="muted"
          style={styles.corner}
          onPress={onOpenMenu}
        />
      )}
      {isOpening && (
        <View style={[styles.corner, styles.spinner]}>
          <Spinner label="Opening" />
        </View>
      )}
    </View>
  );
}

const createStyles = (colors) => ({
  card: {
    flex: 1,
    margin: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  thumbnail: {
    width: 84,
    height: 64,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.badge,
  },
  details: { gap: 2 },
  name: { paddingRight: SPACING.xl },
  status: { justifyContent: 'space-between', flexWrap: 'wrap', marginTop: 2 },
  corner: { position: 'absolute', top: 0, right: 0 },
  spinner: { padding: SPACING.md },
});

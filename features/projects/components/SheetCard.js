import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ScaleBadge } from '../../../components/ScaleBadge';
import { SheetThumbnail } from '../../../components/SheetThumbnail';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useStyles } from '../../../contexts/useTheme';
import { formatCount } from '../../../lib/units/formatNumber';
import { listSheetMeasurements } from '../../../store/measurements/selectors';

export function SheetCard({ sheet, onPress, onOpenMenu }) {
  const styles = useStyles(createStyles);
  const takeoffCount = useProject((project) => listSheetMeasurements(project, sheet.id).length);
  const details = [takeoffCount > 0 && formatCount(takeoffCount, 'takeoff'), sheet.title].filter(
    Boolean,
  );
  return (
    <View style={styles.card}>
      <Touchable aria-label={`Open sheet ${sheet.name}`} onPress={onPress} onLongPress={onOpenMenu}>
        <SheetThumbnail sheet={sheet} style={styles.thumbnail} />
        <View style={styles.details}>
          <Row gap="xs" style={styles.nameRow}>
            <Text variant="bodyMedium" numberOfLines={1} style={styles.name}>
              {sheet.name}
            </Text>
            <ScaleBadge sheet={sheet} />
          </Row>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {details.join(' · ') || sheet.fileName}
          </Text>
        </View>
      </Touchable>
      <Touchable
        aria-label={`Actions for ${sheet.name}`}
        style={styles.menuButton}
        onPress={onOpenMenu}
      >
        <View style={styles.menuIcon}>
          <Icon name="ellipsis-horizontal" size={16} />
        </View>
      </Touchable>
    </View>
  );
}

const createStyles = (colors) => ({
  card: {
    flex: 1,
    margin: SPACING.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  thumbnail: { aspectRatio: 1.5 },
  details: { padding: 10, gap: 2, borderTopWidth: 1, borderTopColor: colors.border },
  nameRow: { justifyContent: 'space-between', flexWrap: 'wrap' },
  name: { maxWidth: '100%' },
  menuButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: 6,
  },
  menuIcon: {
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});

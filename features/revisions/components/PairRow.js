import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { SheetThumbnail } from '../../../components/SheetThumbnail';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';

/** A revised sheet with its status. badges is [{ label, tone }]; falsy entries are skipped. */
export function PairRow({ sheet, badges, onPress, onOpenMenu }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <Touchable style={styles.content} onPress={onPress} onLongPress={onOpenMenu}>
        <SheetThumbnail sheet={sheet} style={styles.thumbnail} />
        <Fill>
          <Text variant="bodyMedium" numberOfLines={1}>
            {sheet.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {sheet.title || sheet.fileName}
          </Text>
          <Row gap="xs" style={styles.badges}>
            {badges.filter(Boolean).map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        </Fill>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Actions for ${sheet.name}`}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const createStyles = (colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  thumbnail: {
    width: 90,
    height: 60,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.badge,
  },
  badges: { flexWrap: 'wrap', marginTop: SPACING.xs },
});

import { View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Fill } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * leading and trailing are elements; value is right-aligned text. onOpenMenu runs on a long press
 * and from a menu button. Other props go to the pressable area.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  hasChevron,
  color = 'text',
  onPress,
  onOpenMenu,
  ...props
}) {
  const styles = useStyles(createStyles);
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={color === 'text' ? 'secondary' : color} />}
      {leading}
      <Fill>
        <Text color={color} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted" numberOfLines={4}>
            {subtitle}
          </Text>
        )}
      </Fill>
      {Boolean(value) && (
        <Text variant="bodyMedium" isNumeric>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  const contentStyle = [styles.content, onOpenMenu && styles.contentBeforeMenu];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable style={contentStyle} onPress={onPress} onLongPress={onOpenMenu} {...props}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Actions for ${title}`}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const createStyles = (colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  contentBeforeMenu: { paddingRight: 0 },
});

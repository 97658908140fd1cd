import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../constants/theme';
import { useIsShortLayout } from '../contexts/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Fill, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HEADER = { minHeight: 56, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs };
const TAB_ROOT_HEADER = { paddingLeft: SPACING.gutter, paddingTop: SPACING.sm };
const SHORT_HEADER = { minHeight: TOUCH_TARGET, paddingTop: 2, paddingBottom: 2 };
const TITLE_BLOCK = { minHeight: TOUCH_TARGET, justifyContent: 'center' };
const SHRINK = { flexShrink: 1 };

/** See Screen for the props. */
export function ScreenHeader({
  title,
  subtitle,
  actions,
  isTabRoot,
  isDark,
  onPressTitle,
  onGoBack,
}) {
  const navigation = useNavigation();
  const isShort = useIsShortLayout();
  const color = isDark ? 'onNavigation' : 'text';
  const mutedColor = isDark ? 'onNavigationMuted' : 'muted';
  const TitleBlock = onPressTitle ? Touchable : View;
  const chevron = onPressTitle && <Icon name="chevron-down" size={14} color={mutedColor} />;
  return (
    <Row gap="xs" style={[HEADER, isTabRoot && TAB_ROOT_HEADER, isShort && SHORT_HEADER]}>
      {!isTabRoot && (
        <IconButton
          icon="chevron-back"
          label="Back"
          color={color}
          onPress={onGoBack ?? (() => navigation.goBack())}
        />
      )}
      <Fill>
        <TitleBlock style={TITLE_BLOCK} onPress={onPressTitle}>
          <Row gap="xs">
            <Text
              variant={isTabRoot && !isShort ? 'title' : 'heading'}
              color={color}
              role="heading"
              numberOfLines={1}
              style={SHRINK}
            >
              {title}
            </Text>
            {!isTabRoot && chevron}
          </Row>
          {Boolean(subtitle) && (
            <Row gap="xs">
              <Text variant="caption" color={mutedColor} numberOfLines={1} style={SHRINK}>
                {subtitle}
              </Text>
              {isTabRoot && chevron}
            </Row>
          )}
        </TitleBlock>
      </Fill>
      {actions}
    </Row>
  );
}

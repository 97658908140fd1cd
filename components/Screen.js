import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FORM_MAX_WIDTH, SPACING } from '../constants/theme';
import { useIsShortLayout, useStyles } from '../contexts/useTheme';
import { SaveErrorBanner } from './SaveErrorBanner';
import { ScreenHeader } from './ScreenHeader';

/** Space kept between a focused field and the keyboard, which includes a sticky footer. */
const KEYBOARD_CLEARANCE = 96;

/**
 * The frame of every screen, inside the safe area.
 * - title, subtitle, actions (elements), onPressTitle, onGoBack: the header.
 * - isTabRoot: a large title and no back button. isDark: the navy bars of a canvas screen.
 * - headerContent: an element below the title row, such as tabs or a search field.
 * - footer: buttons that stay at the bottom, above the keyboard.
 */
export function Screen({ headerContent, footer, children, ...headerProps }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isShort = useIsShortLayout();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };
  const { isDark } = headerProps;
  return (
    <View style={[styles.screen, isDark && styles.darkScreen, padding]}>
      {isFocused && <StatusBar style={isDark ? 'light' : 'auto'} />}
      <View style={!isDark && styles.header}>
        <ScreenHeader {...headerProps} />
        {headerContent}
      </View>
      <SaveErrorBanner />
      <View style={styles.body}>{children}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }} style={styles.footer}>
          <View style={[styles.footerContent, isShort && styles.shortFooterContent]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** The scrolling body of a form or detail screen. It keeps the focused field above the keyboard. */
export function ScrollBody({ maxWidth = FORM_MAX_WIDTH, children }) {
  const styles = useStyles(createStyles);
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
      <View style={[styles.scrollContent, { maxWidth }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

export const CENTERED_COLUMN = { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center' };

const createStyles = (colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  darkScreen: { backgroundColor: colors.navigation },
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  body: { flex: 1, backgroundColor: colors.background },
  scrollContent: { ...CENTERED_COLUMN, padding: SPACING.gutter, gap: 20 },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerContent: {
    ...CENTERED_COLUMN,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
  },
  shortFooterContent: { paddingVertical: SPACING.xs, gap: SPACING.xs },
});

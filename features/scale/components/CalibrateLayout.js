import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { SPACING } from '../../../constants/theme';
import { useIsWideLayout, useStyles } from '../../../contexts/useTheme';

const SIDE_PANEL_WIDTH = 360;
const MAX_FOOTER_HEIGHT_RATIO = 0.55;

/** The canvas (children) with panel below it, above the keyboard, or beside it on a wide screen. */
export function CalibrateLayout({ panel, children, ...screenProps }) {
  const styles = useStyles(createStyles);
  const { width, height } = useWindowDimensions();
  const hasSidePanel = useIsWideLayout() || width > height;
  const footer = (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.footer, { maxHeight: height * MAX_FOOTER_HEIGHT_RATIO }]}
      contentContainerStyle={styles.footerContent}
    >
      {panel}
    </ScrollView>
  );
  return (
    <Screen isDark footer={hasSidePanel ? null : footer} {...screenProps}>
      <View style={styles.body}>
        {children}
        {hasSidePanel && (
          <View style={styles.sidePanel}>
            <ScrollBody>
              <Stack>{panel}</Stack>
            </ScrollBody>
          </View>
        )}
      </View>
    </Screen>
  );
}

const createStyles = (colors) => ({
  body: { flex: 1, flexDirection: 'row' },
  // The scroll view spans the footer's padding, so that it clips no edge-to-edge row.
  footer: { marginHorizontal: -SPACING.gutter },
  footerContent: { paddingHorizontal: SPACING.gutter, gap: SPACING.md },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.surface,
  },
});

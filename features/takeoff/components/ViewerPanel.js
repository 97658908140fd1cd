import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { BottomSheet } from '../../../components/BottomSheet';
import { PanelHeader } from '../../../components/PanelHeader';
import { SPACING } from '../../../constants/theme';
import { useIsWideLayout, useStyles } from '../../../contexts/useTheme';

const SIDE_PANEL_WIDTH = 360;

/** A column beside the canvas on a wide screen, and else a bottom sheet that leaves it usable. */
export function ViewerPanel(props) {
  const styles = useStyles(createStyles);
  const { title, subtitle, trailing, isFlush, onClose, children } = props;
  if (!useIsWideLayout()) return <BottomSheet isModal={false} {...props} />;
  return (
    <View role="region" aria-label={title} style={styles.panel}>
      <PanelHeader title={title} subtitle={subtitle} trailing={trailing} onClose={onClose} />
      <KeyboardAwareScrollView bottomOffset={SPACING.xl} keyboardShouldPersistTaps="handled">
        <View style={!isFlush && styles.body}>{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const createStyles = (colors) => ({
  panel: {
    width: SIDE_PANEL_WIDTH,
    paddingTop: SPACING.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});

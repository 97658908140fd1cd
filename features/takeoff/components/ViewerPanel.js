import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { BottomSheet } from '../../../components/BottomSheet';
import { PanelHeader } from '../../../components/PanelHeader';
import { SPACING } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';
import { useViewerLayout } from '../hooks/useViewerLayout';

/** A column beside the canvas or, on a phone in portrait, a bottom sheet that leaves it usable. */
export function ViewerPanel(props) {
  const styles = useStyles(createStyles);
  const { title, subtitle, trailing, isFlush, onClose, children } = props;
  const { hasSidePanel, sidePanelWidth } = useViewerLayout();
  if (!hasSidePanel) return <BottomSheet isModal={false} {...props} />;
  return (
    <View role="region" aria-label={title} style={[styles.panel, { width: sidePanelWidth }]}>
      <PanelHeader title={title} subtitle={subtitle} trailing={trailing} onClose={onClose} />
      <KeyboardAwareScrollView bottomOffset={SPACING.xl} keyboardShouldPersistTaps="handled">
        <View style={!isFlush && styles.body}>{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const createStyles = (colors) => ({
  panel: {
    paddingTop: SPACING.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});

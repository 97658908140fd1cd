import GorhomBottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, FORM_MAX_WIDTH, RADIUS, SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { Overlay } from './Overlay';
import { PanelHeader } from './PanelHeader';
import { IsInBottomSheetContext } from './TextField';
import { useToast } from './useToast';

const MAX_HEIGHT_RATIO = 0.85;
const NON_MODAL_MAX_HEIGHT_RATIO = 0.5;

function Backdrop({ style, ...props }) {
  return (
    <BottomSheetBackdrop
      {...props}
      opacity={1}
      style={[style, useStyles(createStyles).backdrop]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function Background({ style }) {
  return <View pointerEvents="none" style={[style, useStyles(createStyles).background]} />;
}

function Handle() {
  return <View style={useStyles(createStyles).handle} />;
}

/**
 * The app's one bottom sheet. Render it only while open, and keep form state in a component
 * inside it. isFlush drops the side padding, for ListRows. With isModal={false} it takes at most
 * half the screen, and the rest stays usable. trailing is an element in the title row.
 */
export function BottomSheet({
  title,
  subtitle,
  trailing,
  isFlush,
  isModal = true,
  onClose,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, height: windowHeight } = useWindowDimensions();
  // On rotation the window changes before the layout. A maximum size from the window would first
  // move the sheet to a position in its old container, which can be off screen.
  const [height, setHeight] = useState(windowHeight);
  const { hideToast } = useToast();

  // An earlier toast would cover the sheet's rows.
  useEffect(() => {
    if (isModal) hideToast();
  }, [isModal, hideToast]);

  return (
    <Overlay isModal={isModal} onClose={onClose}>
      <View
        pointerEvents="none"
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      />
      <GorhomBottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        maxDynamicContentSize={height * (isModal ? MAX_HEIGHT_RATIO : NON_MODAL_MAX_HEIGHT_RATIO)}
        backdropComponent={isModal ? Backdrop : undefined}
        backgroundComponent={Background}
        handleComponent={Handle}
        style={{ marginHorizontal: Math.max(insets.left, (width - FORM_MAX_WIDTH) / 2) }}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            aria-modal={isModal}
            role="dialog"
            aria-label={title}
            style={{ paddingBottom: insets.bottom + SPACING.gutter }}
          >
            <PanelHeader title={title} subtitle={subtitle} trailing={trailing} onClose={onClose} />
            <IsInBottomSheetContext value>
              <View style={!isFlush && styles.body}>{children}</View>
            </IsInBottomSheetContext>
          </View>
        </BottomSheetScrollView>
      </GorhomBottomSheet>
    </Overlay>
  );
}

const createStyles = (colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    ...FLOATING_SHADOW,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: 2,
    backgroundColor: colors.inputBorder,
  },
  body: { paddingHorizontal: SPACING.gutter, gap: SPACING.md },
});

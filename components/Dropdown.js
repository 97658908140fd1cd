import { useLayoutEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { computeDropdownFrame } from './computeDropdownFrame';
import { Overlay } from './Overlay';

const MIN_WIDTH = 260;
const BORDER_WIDTH = 1;

function useSafeBounds() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    left: insets.left + SPACING.sm,
    top: insets.top + SPACING.sm,
    right: width - insets.right - SPACING.sm,
    bottom: height - insets.bottom - SPACING.sm,
  };
}

/** A floating panel beside the view that anchorRef points to. Render it only while open. */
export function Dropdown({ anchorRef, minWidth = MIN_WIDTH, onClose, children }) {
  const styles = useStyles(createStyles);
  const bounds = useSafeBounds();
  const [anchor, setAnchor] = useState(null);
  const [contentHeight, setContentHeight] = useState(0);

  useLayoutEffect(() => {
    anchorRef.current.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  }, [anchorRef, bounds.right, bounds.bottom]);

  return (
    <Overlay onClose={onClose}>
      <Pressable
        role="button"
        aria-label="Close list"
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <View
        style={[
          styles.panel,
          anchor && computeDropdownFrame({ anchor, bounds, minWidth, contentHeight }),
          !(anchor && contentHeight) && styles.unmeasured,
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_, height) => setContentHeight(height + 2 * BORDER_WIDTH)}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const createStyles = (colors) => ({
  panel: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
  },
  unmeasured: { opacity: 0 },
});

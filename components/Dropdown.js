import { useLayoutEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { Overlay } from './Overlay';

const MIN_WIDTH = 260;
const MAX_HEIGHT = 400;
const EDGE_MARGIN = 48;

function computePosition(anchor, screen, minWidth) {
  const width = Math.min(Math.max(anchor.width, minWidth), screen.width - 2 * SPACING.sm);
  const left = Math.max(SPACING.sm, Math.min(anchor.x, screen.width - width - SPACING.sm));
  const spaceBelow = screen.height - anchor.y - anchor.height;
  const opensBelow = spaceBelow >= Math.min(MAX_HEIGHT + EDGE_MARGIN, anchor.y);
  const maxHeight = Math.min(MAX_HEIGHT, (opensBelow ? spaceBelow : anchor.y) - EDGE_MARGIN);
  const edge = opensBelow
    ? { top: anchor.y + anchor.height + SPACING.xs }
    : { bottom: screen.height - anchor.y + SPACING.xs };
  return { left, width, maxHeight, ...edge };
}

/** A floating panel beside the view that anchorRef points to. Render it only while open. */
export function Dropdown({ anchorRef, minWidth = MIN_WIDTH, onClose, children }) {
  const styles = useStyles(createStyles);
  const screen = useWindowDimensions();
  const [anchor, setAnchor] = useState(null);

  useLayoutEffect(() => {
    anchorRef.current.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  }, [anchorRef, screen]);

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
          anchor ? computePosition(anchor, screen, minWidth) : styles.unmeasured,
        ]}
      >
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
      </View>
    </Overlay>
  );
}

const createStyles = (colors) => ({
  panel: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
  },
  unmeasured: { opacity: 0 },
});

import { createToastHook } from '@gluestack-ui/toast';
import { useMemo } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { getErrorMessage } from '../lib/getErrorMessage';
import { Fill, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 5000;
const MAX_WIDTH = 480;
/** Clears the tab bar and a footer, or the sheet viewer's toolbar and quantity bar. */
const BOTTOM_OFFSET = 190;
/** Clears a footer that sticks to the keyboard. */
const KEYBOARD_OFFSET = 80;

function ToastPositioner({ children }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const paddingBottom = Math.max(BOTTOM_OFFSET + insets.bottom, KEYBOARD_OFFSET + keyboardHeight);
  return (
    <View pointerEvents="box-none" style={{ paddingBottom }}>
      {children}
    </View>
  );
}

function ToastPresence({ children }) {
  return children;
}

const useGluestackToast = createToastHook(ToastPositioner, ToastPresence);

function Toast({ message, actionLabel, onAction }) {
  const styles = useStyles(createStyles);
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * SPACING.gutter);
  return (
    <Row role="status" style={[styles.toast, { width }]}>
      <Fill style={styles.message}>
        <Text color="onNavigation">{message}</Text>
      </Fill>
      {actionLabel && (
        <Touchable style={styles.action} onPress={onAction}>
          <Text variant="bodyMedium" color="toastAction">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** Returns showToast(message, { actionLabel, onAction }), showError(error) and hideToast(). */
export function useToast() {
  const { show, close, closeAll } = useGluestackToast();
  return useMemo(() => {
    function showToast(message, { actionLabel, onAction } = {}) {
      closeAll();
      AccessibilityInfo.announceForAccessibility(message);
      show({
        duration: DURATION_MS,
        render: ({ id }) => (
          <Toast
            message={message}
            actionLabel={actionLabel}
            onAction={() => {
              close(id);
              onAction();
            }}
          />
        ),
      });
    }

    function showError(error) {
      if (error.name !== 'AppError') console.error(error);
      showToast(getErrorMessage(error));
    }

    return { showToast, showError, hideToast: closeAll };
  }, [show, close, closeAll]);
}

const createStyles = (colors) => ({
  toast: {
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.navigationRaised,
    backgroundColor: colors.toast,
    ...FLOATING_SHADOW,
  },
  message: { paddingVertical: SPACING.md },
  action: { minHeight: 48, justifyContent: 'center', paddingHorizontal: SPACING.md },
});

import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useIsCoveredByModal, useIsModalOpen } from './modalStack';

const FILL = { flex: 1 };

/** Unlike useIsFocused, this also works outside a screen, where it is always true. */
function useIsOwnerFocused(navigation) {
  return useSyncExternalStore(
    (onChange) => {
      const removers = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
      return () => removers.forEach((remove) => remove?.());
    },
    () => navigation?.isFocused() ?? true,
  );
}

/**
 * Draws children above the whole app while the owning screen has focus, and keeps that screen's
 * navigation context. Other contexts inside a screen do not reach children.
 * Android's back button calls onClose of the overlay that opened last. Screen readers skip
 * whatever is below a modal overlay.
 */
export function Overlay({ isModal = true, onClose, children }) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isFocused = useIsOwnerFocused(navigation);
  const isCovered = useIsCoveredByModal(isModal && isFocused);
  const requestClose = useEffectEvent(() => onClose?.());

  // The keyboard would cover the overlay. Portal mounts children later, so autoFocus still works.
  useLayoutEffect(() => {
    if (isFocused) Keyboard.dismiss();
  }, [isFocused]);

  // The newest subscription handles the event, so a new onClose must not subscribe again.
  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);

  if (!isFocused) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View
            aria-hidden={isCovered}
            collapsable={false}
            pointerEvents="box-none"
            style={StyleSheet.absoluteFill}
            onAccessibilityEscape={onClose}
          >
            {children}
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

/** Wraps the app's screens, and hides them from screen readers while a modal overlay is open. */
export function OverlayBackground({ children }) {
  return (
    <View aria-hidden={useIsModalOpen()} collapsable={false} style={FILL}>
      {children}
    </View>
  );
}

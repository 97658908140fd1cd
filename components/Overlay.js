import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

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
 * Android's back button calls onClose of the overlay that opened last.
 */
export function Overlay({ onClose, children }) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isFocused = useIsOwnerFocused(navigation);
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
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

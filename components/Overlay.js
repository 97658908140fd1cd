import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useSyncExternalStore } from 'react';
import { BackHandler } from 'react-native';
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
 * Android's back button calls onClose.
 */
export function Overlay({ onClose, children }) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isFocused = useIsOwnerFocused(navigation);

  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose?.();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onClose]);

  if (!isFocused) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

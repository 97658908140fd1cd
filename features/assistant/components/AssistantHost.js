import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppState } from '../../../contexts/useAppStore';
import { createConnectionStore } from '../../../store/assistant/createConnectionStore';
import { startToolPolling } from '../../../store/assistant/startToolPolling';

const ROUTES_THAT_SHOW_CHANGES = ['Assistant', 'AiChanges'];

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Polls a paired companion while the app is in the foreground. Unpaired, it does nothing. */
export function AssistantHost() {
  const services = useServices();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const client = useAppState(createConnectionStore, (state) => state.client);
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );

  const showSheet = useEffectEvent((params) => navigation.navigate('SheetViewer', params));
  const announceChange = useEffectEvent(({ status, summary }) => {
    if (ROUTES_THAT_SHOW_CHANGES.includes(navigation.getCurrentRoute()?.name)) return;
    const isPending = status === 'pending';
    showToast(`AI ${isPending ? 'proposes' : 'applied'}: ${summary.title}`, {
      actionLabel: 'Review',
      onAction: () => navigation.navigate('AiChanges', { tab: isPending ? 'pending' : 'history' }),
    });
  });

  useEffect(() => {
    if (!client || isInBackground) return undefined;
    return startToolPolling(services, client, {
      onNavigate: (params) => showSheet(params),
      onChange: (change) => announceChange(change),
    });
  }, [services, client, isInBackground]);

  return null;
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppState } from '../../../contexts/useAppStore';
import { createConnectionStore } from '../../../store/assistant/createConnectionStore';
import { startToolPolling } from '../../../store/assistant/startToolPolling';

const ROUTES_THAT_SHOW_CHANGES = ['Assistant', 'AiChanges'];
/** A burst of edits gets one toast. */
const ANNOUNCE_DEBOUNCE_MS = 600;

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
  const announceChanges = useEffectEvent((changes) => {
    if (ROUTES_THAT_SHOW_CHANGES.includes(navigation.getCurrentRoute()?.name)) return;
    const { status, summary } = changes.at(-1);
    const isPending = status === 'pending';
    const subject = changes.length === 1 ? `: ${summary.title}` : ` ${changes.length} edits`;
    showToast(`AI ${isPending ? 'proposes' : 'applied'}${subject}`, {
      actionLabel: 'Review',
      onAction: () => navigation.navigate('AiChanges', { tab: isPending ? 'pending' : 'history' }),
    });
  });

  useEffect(() => {
    if (!client || isInBackground) return undefined;
    const unannouncedChanges = [];
    let announceTimer = null;
    const stopPolling = startToolPolling(services, client, {
      onNavigate: (params) => showSheet(params),
      onChange(change) {
        unannouncedChanges.push(change);
        clearTimeout(announceTimer);
        announceTimer = setTimeout(
          () => announceChanges(unannouncedChanges.splice(0)),
          ANNOUNCE_DEBOUNCE_MS,
        );
      },
    });
    return () => {
      stopPolling();
      clearTimeout(announceTimer);
    };
  }, [services, client, isInBackground]);

  return null;
}

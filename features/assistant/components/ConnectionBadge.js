import { Badge } from '../../../components/Badge';
import { useAppState } from '../../../contexts/useAppStore';
import { createConnectionStore } from '../../../store/assistant/createConnectionStore';

const BADGES_BY_STATUS = {
  off: { label: 'Off', tone: 'neutral' },
  connecting: { label: 'Connecting', tone: 'info' },
  connected: { label: 'Connected', tone: 'success' },
};

export function ConnectionBadge() {
  return (
    <Badge {...BADGES_BY_STATUS[useAppState(createConnectionStore, ({ status }) => status)]} />
  );
}

import { formatCount } from '../units/formatNumber';

/** Returns { message, tone, canRetry } for a signed-in user's sync. */
export function describeSync(syncStatus, waitingCount, refusedCount) {
  const waiting =
    waitingCount > 0
      ? ` ${formatCount(waitingCount, 'change')} saved on this phone will sync later.`
      : '';
  if (refusedCount > 0)
    return {
      message: `${formatCount(refusedCount, 'item')} not synced. The server refused the change.`,
      tone: 'danger',
      canRetry: true,
    };
  if (syncStatus === 'offline') return { message: `You’re offline.${waiting}`, tone: 'neutral' };
  if (syncStatus === 'unreachable')
    return { message: `Can’t reach the server.${waiting}`, tone: 'warning', canRetry: true };
  if (waitingCount > 0)
    return { message: `Syncing ${formatCount(waitingCount, 'change')}…`, tone: 'info' };
  return syncStatus === 'connected'
    ? { message: 'All quotes are synced.', tone: 'success' }
    : { message: 'Connecting…', tone: 'info' };
}

import { createProjectStore } from '../createProjectStore';
import { getStore } from '../getStore';
import { createTrashClockStore } from './createTrashClockStore';
import { purgeProject, purgeRecords } from './purge';
import { addClockReading, computeDaysLeft } from './retention';
import { listDeletedSummaries, listTrashItems } from './selectors';

/**
 * Reads the clock, and purges the projects, and the open project's records, whose time in Trash
 * had run out at the previous reading. No single reading can therefore cause a purge.
 */
export async function purgeExpiredItems(services) {
  const projectStore = getStore(services, createProjectStore);
  const clockStore = getStore(services, createTrashClockStore);
  await clockStore.getState().whenLoaded;
  const previousSpans = clockStore.getState().value.spans;
  const spans = addClockReading(previousSpans, Date.now());
  clockStore.getState().update({ spans });

  const isExpired = ({ deletedAt }) =>
    computeDaysLeft(deletedAt, previousSpans) === 0 && computeDaysLeft(deletedAt, spans) === 0;
  for (const { id } of listDeletedSummaries(projectStore.getState()).filter(isExpired))
    await purgeProject(services, id);
  const { project } = projectStore.getState();
  const items = project ? listTrashItems(project).filter(isExpired) : [];
  if (items.length > 0) await purgeRecords(services, items);
}

import { createProjectStore } from './createProjectStore';
import { getStore } from './getStore';
import { createSettingsStore } from './settings/createSettingsStore';

/** Loads the settings and the project summaries, and starts reopening the last project. */
export async function startSession(services) {
  const settingsStore = getStore(services, createSettingsStore);
  const projectStore = getStore(services, createProjectStore);
  await Promise.all([settingsStore.getState().whenLoaded, projectStore.actions.loadSummaries()]);

  projectStore.subscribe(({ project }) => {
    const { value, update } = settingsStore.getState();
    if (project && project.info.id !== value.lastProjectId)
      update({ lastProjectId: project.info.id });
  });

  const { lastProjectId } = settingsStore.getState().value;
  const lastSummary = projectStore.getState().summaries.find(({ id }) => id === lastProjectId);
  if (lastSummary && !lastSummary.deletedAt) {
    // A damaged project stays closed here. Opening it from the list offers its recovery.
    projectStore.actions.openProject(lastProjectId).catch(() => {});
  }
}

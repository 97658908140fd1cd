import { createFakeAssistantServices } from '../../dev/assistant/createFakeAssistantServices';
import { createId } from '../../lib/createId';
import { executeToolCall } from '../../store/assistant/executeToolCall';
import { createProjectStore } from '../../store/createProjectStore';
import { getStore } from '../../store/getStore';
import { listAllRecords } from '../../store/records';
import { createSettingsStore } from '../../store/settings/createSettingsStore';
import { buildSampleProject, SAMPLE_FILE_KEY } from './buildProject';
import { createQuoteServices } from './createQuoteServices';

/** Resolves to fake services with the sample project open, and shortcuts for calling tools in it. */
export async function createAssistantHarness({ populateProject, settings } = {}) {
  const quotes = await createQuoteServices();
  const services = Object.assign(quotes.services, createFakeAssistantServices(quotes.services));
  const settingsStore = getStore(services, createSettingsStore);
  await settingsStore.getState().whenLoaded;
  settingsStore.getState().update({ ...settings });
  const projectStore = getStore(services, createProjectStore);
  const { actions } = projectStore;
  await services.fileStore.put(SAMPLE_FILE_KEY, { text: '%PDF' });
  await actions.openProject(await actions.addProject(buildSampleProject(populateProject)));

  const getProject = () => projectStore.getState().project;
  const listeners = { onNavigate: jest.fn(), onChange: jest.fn() };
  return {
    services,
    quotes,
    projectStore,
    listeners,
    getProject,
    runCommand: actions.runCommand,
    listRecords: (collectionName) =>
      listAllRecords(getProject(), collectionName).filter(({ deletedAt }) => !deletedAt),
    /** Resolves to the result's data, or to { error }. */
    async callTool(toolName, input = {}, callId = createId()) {
      const result = await executeToolCall(services, { callId, toolName, input }, listeners);
      return result.data ?? result;
    },
  };
}

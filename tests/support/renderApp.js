import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { App } from '../../App';
import { createFakeAssistantServices } from '../../dev/assistant/createFakeAssistantServices';
import { createFakeCloudServices } from '../../dev/cloud/createFakeCloudServices';
import { createMemoryServices } from '../../dev/fakes/createMemoryServices';
import { createFakeMapServices } from '../../dev/map/createFakeMapServices';
import { createFakeModelServices } from '../../dev/model3d/createFakeModelServices';
import { createFakePortableServices } from '../../dev/portable/createFakePortableServices';
import { createProjectStore } from '../../store/createProjectStore';
import { getStore } from '../../store/getStore';
import { createSettingsStore } from '../../store/settings/createSettingsStore';
import { SAMPLE_FILE_KEY } from './buildProject';

export function createTestServices() {
  const memoryServices = createMemoryServices();
  return {
    ...memoryServices,
    ...createFakeCloudServices(memoryServices),
    ...createFakeMapServices(memoryServices),
    ...createFakePortableServices(memoryServices),
    ...createFakeModelServices(),
    ...createFakeAssistantServices(memoryServices),
    DocumentEngineHost: () => null,
    BottomSheetInput: TextInput,
  };
}

/** Renders the whole app past the welcome screen, with project open and route showing. */
export async function renderApp({
  project,
  route,
  params,
  settings,
  services = createTestServices(),
} = {}) {
  const settingsStore = getStore(services, createSettingsStore);
  await settingsStore.getState().whenLoaded;
  settingsStore.getState().update({ hasSeenWelcome: true, ...settings });

  const projectStore = getStore(services, createProjectStore);
  if (project) {
    await services.fileStore.put(SAMPLE_FILE_KEY, { text: '%PDF' });
    await projectStore.actions.openProject(await projectStore.actions.addProject(project));
  }

  const navigationRef = createNavigationContainerRef();
  // Saves and screen transitions end on their own timers, outside any act() scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App services={services} navigationRef={navigationRef} />);
  await screen.findByRole('tab', { name: 'Projects' });
  if (route) await act(async () => navigationRef.navigate(route, params));
  return {
    services,
    navigationRef,
    projectStore,
    getProject: () => projectStore.getState().project,
  };
}

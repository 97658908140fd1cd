import { createNavigationContainerRef } from '@react-navigation/native';
import { Dimensions } from 'react-native';
import { App } from '../../App';
import { createProjectStore } from '../../store/createProjectStore';
import { getStore } from '../../store/getStore';
import { createSettingsStore } from '../../store/settings/createSettingsStore';
import { createPreviewAssistantServices } from '../assistant/createPreviewAssistantServices';
import { createPreviewCloudServices } from '../cloud/createPreviewCloudServices';
import { createPreviewMapServices } from '../map/createPreviewMapServices';
import { createModelServices } from '../../services/model3d/createModelServices';
import { createPreviewPortableServices } from '../portable/createPreviewPortableServices';
import { createBrowserServices } from './createBrowserServices';

/** Returns the root component. The browser suites reach the app through globalThis.tallyrod. */
export function createPreviewApp() {
  const browserServices = createBrowserServices();
  const services = {
    ...browserServices,
    ...createPreviewCloudServices(browserServices),
    ...createPreviewMapServices(browserServices),
    ...createPreviewPortableServices(browserServices),
    ...createModelServices(),
    ...createPreviewAssistantServices(browserServices),
  };
  const navigationRef = createNavigationContainerRef();
  globalThis.tallyrod = {
    Dimensions,
    services,
    navigationRef,
    projectStore: getStore(services, createProjectStore),
    settingsStore: getStore(services, createSettingsStore),
  };
  return function PreviewApp() {
    return <App services={services} navigationRef={navigationRef} />;
  };
}

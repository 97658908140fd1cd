import { registerRootComponent } from 'expo';
import { App } from './App';
import { createAssistantServices } from './services/assistant/createAssistantServices';
import { createCloudServices } from './services/cloud/createCloudServices';
import { createDeviceServices } from './services/createDeviceServices';
import { createMapServices } from './services/map/createMapServices';
import { createModelServices } from './services/model3d/createModelServices';
import { createPortableServices } from './services/portable/createPortableServices';

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  ...createCloudServices(deviceServices),
  ...createMapServices(deviceServices),
  ...createPortableServices(deviceServices),
  ...createModelServices(),
  ...createAssistantServices(deviceServices),
};

registerRootComponent(() => <App services={services} />);

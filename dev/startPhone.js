import { registerRootComponent } from 'expo';
import { Alert } from 'react-native';
import { App } from '../App';
import { createAssistantServices } from '../services/assistant/createAssistantServices';
import { createDeviceServices } from '../services/createDeviceServices';
import { createModelServices } from '../services/model3d/createModelServices';
import { createPortableServices } from '../services/portable/createPortableServices';
import { createDevPhoneCloudServices } from './cloud/createDevPhoneCloudServices';
import { createDevPhoneMapServices } from './map/createDevPhoneMapServices';
import { offerSamplePlans } from './sample/offerSamplePlans';

function chooseOption(title, labels) {
  return new Promise((resolve) => {
    const buttons = labels.map((text) => ({ text, onPress: () => resolve(text) }));
    Alert.alert(title, undefined, buttons, { onDismiss: () => resolve(null) });
  });
}

export function startPhone() {
  const deviceServices = createDeviceServices();
  const services = {
    ...deviceServices,
    ...createDevPhoneCloudServices(deviceServices),
    ...createDevPhoneMapServices(deviceServices),
    ...createPortableServices(deviceServices),
    ...createModelServices(),
    ...createAssistantServices(deviceServices),
    filePicker: offerSamplePlans(deviceServices, chooseOption),
  };
  registerRootComponent(() => <App services={services} />);
}

import { createPhoneClients } from '../../services/cloud/createCloudServices';
import { createFirebaseServices } from '../../services/cloud/createFirebaseServices';
import { connectEmulators } from './connectEmulators';
import { FIREBASE_CONFIG } from './settings';

export function createDevPhoneCloudServices({ keyValueStore }) {
  const clients = createPhoneClients(FIREBASE_CONFIG, keyValueStore);
  return createFirebaseServices(connectEmulators(clients, process.env.EXPO_PUBLIC_EMULATOR_HOST));
}

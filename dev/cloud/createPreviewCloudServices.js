import { browserLocalPersistence } from 'firebase/auth';
import {
  createFirebaseClients,
  createFirebaseServices,
} from '../../services/cloud/createFirebaseServices';
import { connectEmulators } from './connectEmulators';
import { FIREBASE_CONFIG } from './settings';

export function createPreviewCloudServices() {
  return createFirebaseServices(
    connectEmulators(createFirebaseClients(FIREBASE_CONFIG, browserLocalPersistence)),
  );
}

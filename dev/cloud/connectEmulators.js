import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { LOOPBACK_HOST, PORTS } from './settings';

/** Points clients at the emulators and returns them. It opens no connection. */
export function connectEmulators(clients, host = LOOPBACK_HOST) {
  connectAuthEmulator(clients.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, PORTS.functions);
  return clients;
}

import { randomUUID } from 'node:crypto';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { deleteApp, setLogLevel } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectEmulators } from '../../../dev/cloud/connectEmulators';
import {
  FIREBASE_CONFIG,
  LOOPBACK_HOST,
  PORTS,
  PROJECT_ID,
  SMTP_PASSWORD,
  TEST_LOGIN,
} from '../../../dev/cloud/settings';
import {
  createFirebaseClients,
  createFirebaseServices,
} from '../../../services/cloud/createFirebaseServices';

// The Admin SDK takes its addresses from the environment.
Object.assign(process.env, {
  METADATA_SERVER_DETECTION: 'none',
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
});
// The client SDK logs every write that the rules refuse.
setLogLevel('silent');

const adminApp = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
const clientApps = [];

export const admin = { auth: getAuth(adminApp), firestore: getFirestore(adminApp) };

export const PROVIDER = {
  host: 'smtp.example.com',
  port: 587,
  username: 'bids',
  password: SMTP_PASSWORD,
  fromName: 'Estimating',
  fromEmail: 'bids@example.com',
};

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Resolves to { uid, email, password }. */
export async function createUser() {
  const login = { email: createUniqueEmail(), password: TEST_LOGIN.password };
  return { ...login, uid: (await admin.auth.createUser(login)).uid };
}

/** Resolves to the app's real cloud services on a new Firebase app, signed in as user if given. */
export async function createClient(user) {
  const clients = createFirebaseClients(FIREBASE_CONFIG, inMemoryPersistence, randomUUID());
  clientApps.push(clients.app);
  const services = createFirebaseServices(connectEmulators(clients));
  if (user) await services.auth.signIn(user.email, user.password);
  return {
    ...services,
    close: () => deleteApp(clientApps.splice(clientApps.indexOf(clients.app), 1)[0]),
  };
}

export function closeClients() {
  return Promise.all(clientApps.splice(0).map(deleteApp));
}

/** The emulator starts a function's process on its first call, which can outlast the app's timeout. */
export function warmUpFunctions(names, data = {}) {
  return Promise.all(
    names.map((name) =>
      fetch(`http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1/${name}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ data }),
      }),
    ),
  );
}

export async function listMailTo(address) {
  const messages = await (await fetch(`http://${LOOPBACK_HOST}:${PORTS.inbox}`)).json();
  return messages.filter(({ to }) => to.includes(address));
}

export async function readSignInCode(address) {
  return (await listMailTo(address)).at(-1).text.match(/\d{6}/)[0];
}

/** Resolves to the documents of one of uid's collections, read without the rules. */
export async function readCollection(uid, collectionName) {
  return (await admin.firestore.collection(`users/${uid}/${collectionName}`).get()).docs.map(
    (snapshot) => snapshot.data(),
  );
}

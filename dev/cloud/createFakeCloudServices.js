import { AppError } from '../../lib/AppError';
import { TEST_LOGIN } from './settings';

/** Accepts any email with TEST_LOGIN's password, and uses the email as the uid. */
function createFakeAuth() {
  const listeners = new Set();
  let user = null;
  function setUser(nextUser) {
    user = nextUser;
    listeners.forEach((listener) => listener(user));
  }
  async function assertPassword(password) {
    if (password !== TEST_LOGIN.password)
      throw new AppError('wrongCredentials', 'password does not match TEST_LOGIN');
  }
  return {
    isConfigured: true,
    subscribe(listener) {
      listeners.add(listener);
      listener(user);
      return () => listeners.delete(listener);
    },
    signIn: (email, password) =>
      assertPassword(password).then(() => setUser({ uid: email, email })),
    signOut: async () => setUser(null),
    deleteAccount: (password) => assertPassword(password).then(() => setUser(null)),
  };
}

/** Has no rules and no live updates; tests/firebase covers those. `writes` holds the last write of each record. */
function createFakeQuoteBackend() {
  const writes = new Map();
  const backend = {
    writes,
    fetchServerTime: async () => Date.now(),
    subscribe(uid, collectionName, { onLoad }) {
      const records = [...writes.values()]
        .filter((write) => write.uid === uid && write.collectionName === collectionName)
        .map(({ record }) => record);
      onLoad(
        records,
        records.map(({ id }) => id),
      );
      return () => {};
    },
    writeRecord: (uid, write) => backend.writeRecords(uid, [write]),
    writeRecords: async (uid, batch) =>
      batch.forEach(({ collectionName, record }) =>
        writes.set(record.id, { uid, collectionName, record }),
      ),
    purgeRecord: async (uid, { record }) => void writes.delete(record.id),
  };
  return backend;
}

/** cloudFunctions answers from `handlers`, which a test fills. A name without a handler is unreachable. */
export function createFakeCloudServices() {
  const handlers = {};
  async function call(name, data) {
    if (!handlers[name]) throw new AppError('cloudUnreachable', `no handler for ${name}`);
    return handlers[name](data);
  }
  return {
    cloudFunctions: { handlers, call },
    auth: createFakeAuth(),
    quoteBackend: createFakeQuoteBackend(),
  };
}

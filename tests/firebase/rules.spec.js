import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { test } from '@playwright/test';
import { setLogLevel } from 'firebase/app';
import { serverTimestamp } from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS } from '../../dev/cloud/settings';
import { buildReply, buildRequest, buildVendor } from '../support/buildQuotes';

const DAY_MS = 24 * 60 * 60 * 1000;
const BUILDERS = { vendors: buildVendor, quoteRequests: buildRequest, quoteReplies: buildReply };
const INVALID_FIELDS = {
  vendors: [{ name: '' }, { name: 'x'.repeat(201) }, { trade: 7 }, { contactEmail: true }],
  quoteRequests: [
    { status: 'won' },
    { sentAt: 'Jan 6' },
    { emailBody: 'x'.repeat(50_001) },
    { linkedProjectIds: 'copy' },
  ],
  quoteReplies: [
    { price: -1 },
    { price: '10' },
    { note: 'x'.repeat(4001) },
    { lineRates: Array(501).fill(0) },
  ],
};
const PRIVILEGES = [{ role: 'admin' }, { plan: 'pro' }, { entitlements: ['all'] }];

let environment;
let databases;

test.beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-tallyrod-rules',
    firestore: {
      host: LOOPBACK_HOST,
      port: PORTS.firestore,
      rules: fs.readFileSync('firestore.rules', 'utf8'),
    },
  });
  databases = {
    'the owner': environment.authenticatedContext('owner').firestore(),
    'another user': environment.authenticatedContext('other').firestore(),
    'a signed-out client': environment.unauthenticatedContext().firestore(),
  };
});

test.afterAll(() => environment.cleanup());

const getOwnerDocument = (path) => databases['the owner'].doc(path);
const buildTombstone = (id, ageDays) => ({
  id,
  updatedAt: Date.now() - ageDays * DAY_MS,
  syncedAt: serverTimestamp(),
  isDeleted: true,
});

for (const [collectionName, buildFields] of Object.entries(BUILDERS)) {
  test.describe(collectionName, () => {
    const collectionPath = `users/owner/${collectionName}`;
    const buildRecord = (fields) => buildFields({ syncedAt: serverTimestamp(), ...fields });
    let id;
    let path;
    const storeAsOwner = (record) => getOwnerDocument(path).set(record);

    test.beforeEach(() => {
      id = randomUUID();
      path = `${collectionPath}/${id}`;
    });

    const operations = {
      create: { run: (database) => database.doc(path).set(buildRecord({ id })) },
      get: { getStored: () => buildRecord({ id }), run: (database) => database.doc(path).get() },
      list: { run: (database) => database.collection(collectionPath).get() },
      update: {
        getStored: () => buildRecord({ id }),
        run: (database) => database.doc(path).set(buildRecord({ id, updatedAt: 2 })),
      },
      tombstone: {
        getStored: () => buildRecord({ id }),
        run: (database) => database.doc(path).set(buildTombstone(id, 0)),
      },
      purge: {
        getStored: () => buildTombstone(id, 31),
        run: (database) => database.doc(path).delete(),
      },
    };
    for (const [operationName, { getStored, run }] of Object.entries(operations)) {
      for (const actor of ['the owner', 'another user', 'a signed-out client']) {
        const isAllowed = actor === 'the owner';
        test(`${operationName} is ${isAllowed ? 'allowed' : 'denied'} for ${actor}`, async () => {
          if (getStored) await storeAsOwner(getStored());
          await (isAllowed ? assertSucceeds : assertFails)(run(databases[actor]));
        });
      }
    }

    test('an older updatedAt is denied', async () => {
      await storeAsOwner(buildRecord({ id, updatedAt: 2 }));
      await assertFails(storeAsOwner(buildRecord({ id, updatedAt: 1 })));
    });

    test('an updatedAt in the future is denied', () =>
      assertFails(storeAsOwner(buildRecord({ id, updatedAt: Date.now() + DAY_MS }))));

    test('a syncedAt that the server did not set is denied', () =>
      assertFails(storeAsOwner(buildRecord({ id, syncedAt: new Date(0) }))));

    test('an id that differs from the path is denied', () =>
      assertFails(storeAsOwner(buildRecord({ id: 'different' }))));

    test('a missing field is denied', () =>
      assertFails(storeAsOwner({ ...buildTombstone(id, 0), isDeleted: false })));

    test('a wrong type or size is denied', async () => {
      for (const fields of INVALID_FIELDS[collectionName])
        await assertFails(storeAsOwner(buildRecord({ id, ...fields })));
    });

    test('a role, plan or entitlement field is denied', async () => {
      for (const fields of PRIVILEGES) {
        await assertFails(storeAsOwner(buildRecord({ id, ...fields })));
        await assertFails(storeAsOwner({ ...buildTombstone(id, 0), ...fields }));
      }
    });

    test('deleting a live record is denied', async () => {
      await storeAsOwner(buildRecord({ id }));
      await assertFails(getOwnerDocument(path).delete());
    });

    test('purging a tombstone before 30 days is denied', async () => {
      await storeAsOwner(buildTombstone(id, 29));
      await assertFails(getOwnerDocument(path).delete());
    });
  });
}

for (const path of [
  'users/owner',
  'users/owner/roles/admin',
  'users/owner/plans/pro',
  'roles/owner',
  'entitlements/owner',
  'signInCodes/hash',
  'rateLimits/hash',
  'emailReceipts/hash',
]) {
  test(`no client reads or writes ${path}`, async () => {
    for (const database of Object.values(databases)) {
      await assertFails(database.doc(path).get());
      await assertFails(database.doc(path).set(Object.assign({}, ...PRIVILEGES)));
      await assertFails(database.doc(path).delete());
    }
  });
}

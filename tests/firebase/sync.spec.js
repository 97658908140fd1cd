import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { deleteVendor, saveVendor } from '../../store/quotes/commands';
import { buildVendor } from '../support/buildQuotes';
import { createDevice } from './support/createDevice';
import { admin, closeClients, createClient, createUser, readCollection } from './support/emulators';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

test.afterEach(closeClients);

test('a live edit reaches the other device', async () => {
  const user = await createUser();
  const [first, second] = [await createDevice(user), await createDevice(user)];
  await Promise.all([first.syncQueue(), second.syncQueue()]);

  first.runCommand(saveVendor, { id: 'a', name: 'Valley Pipe' });

  await expect.poll(second.getVendorNames).toEqual({ a: 'Valley Pipe' });
});

test('after a backlog is replayed, live edits arrive again', async () => {
  const user = await createUser();
  const [first, second] = [await createDevice(user), await createDevice(user)];
  for (let index = 0; index < 120; index += 1)
    first.runCommand(saveVendor, { name: `Vendor ${index}` });
  await first.syncQueue();
  await second.syncQueue();

  second.runCommand(saveVendor, { name: 'Valley Pipe' });

  await expect
    .poll(() => [first, second].map((device) => device.getData().vendors.size))
    .toEqual([121, 121]);
});

test('a late offline edit reaches a device that is already listening', async () => {
  const user = await createUser();
  const [first, second] = [await createDevice(user), await createDevice(user)];
  first.runCommand(saveVendor, { id: 'older', name: 'Valley Pipe' });
  second.runCommand(saveVendor, { id: 'newer', name: 'Ridge Supply' });
  await second.syncQueue();
  await second.restart();
  await second.syncQueue();

  await first.syncQueue();

  await expect.poll(second.getVendorNames).toEqual({ older: 'Valley Pipe', newer: 'Ridge Supply' });
});

test('a large collection is read in pages of at most 50 documents', async () => {
  const user = await createUser();
  const batch = admin.firestore.batch();
  const syncedAt = new Date();
  for (let index = 0; index < 120; index += 1)
    batch.set(
      admin.firestore.doc(`users/${user.uid}/vendors/${index}`),
      buildVendor({ id: String(index), syncedAt }),
    );
  await batch.commit();
  const { quoteBackend } = await createClient(user);
  const pageSizes = [];

  const ids = await new Promise((resolve, reject) => {
    quoteBackend.subscribe(user.uid, 'vendors', {
      onChange: (records) => pageSizes.push(records.length),
      onLoad: (records, allIds) => resolve(allIds),
      onError: reject,
    });
  });

  expect([pageSizes, new Set(ids).size]).toEqual([[50, 50, 20], 120]);
});

test('updatedAt is on the server clock when the device clock is a day fast', async () => {
  const user = await createUser();
  const device = await createDevice(user, { clock: { now: () => Date.now() + DAY_MS } });
  device.runCommand(saveVendor, { name: 'Valley Pipe' });

  await device.syncQueue();

  const [{ updatedAt }] = await readCollection(user.uid, 'vendors');
  expect(Math.abs(updatedAt - Date.now())).toBeLessThan(2 * MINUTE_MS);
});

test('a refused write is marked and does not block the queue', async () => {
  const user = await createUser();
  // The device skips this malformed document, and the rules then refuse its older write.
  await admin.firestore
    .doc(`users/${user.uid}/vendors/b`)
    .set({ updatedAt: Date.now() + DAY_MS, syncedAt: new Date() });
  const device = await createDevice(user);
  for (const id of ['a', 'b', 'c']) device.runCommand(saveVendor, { id, name: id });

  await device.syncQueue();

  expect([...device.getData().refusedIds]).toEqual(['b']);
  expect((await readCollection(user.uid, 'vendors')).map(({ name }) => name)).toEqual([
    'a',
    undefined,
    'c',
  ]);
});

test('a tombstone is purged after 30 days and not before', async () => {
  const user = await createUser();
  for (const ageDays of [29, 31]) {
    const id = `age${ageDays}`;
    await admin.firestore
      .doc(`users/${user.uid}/vendors/${id}`)
      .set({ id, updatedAt: Date.now() - ageDays * DAY_MS, syncedAt: new Date(), isDeleted: true });
  }

  await (await createDevice(user)).syncQueue();

  await expect
    .poll(async () => (await readCollection(user.uid, 'vendors')).map(({ id }) => id))
    .toEqual(['age29']);
});

test('a record whose tombstone was purged leaves a device that was offline', async () => {
  const user = await createUser();
  const device = await createDevice(user);
  device.runCommand(saveVendor, { id: 'a', name: 'Valley Pipe' });
  await device.syncQueue();
  await device.restart();
  await admin.firestore.doc(`users/${user.uid}/vendors/a`).delete();

  await device.syncQueue();

  expect(device.getVendorNames()).toEqual({});
});

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'edit',
    'delete',
    'delete',
    'connect',
    'connect',
    'sync',
    'disconnect',
    'disconnect',
    'restart',
  ),
  id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
});

for (const seed of [1, 2, 3]) {
  test(`two devices, one a day fast, keep every latest write (seed ${seed})`, async () => {
    // Simulated time advances a minute each step, so the order of edits does not depend on machine load.
    let serverTime = Date.now() - DAY_MS;
    const adaptBackend = ({ fetchServerTime }) => ({
      fetchServerTime: () => fetchServerTime().then(() => serverTime),
    });
    const user = await createUser();
    const devices = [
      await createDevice(user, { adaptBackend, clock: { now: () => serverTime } }),
      await createDevice(user, { adaptBackend, clock: { now: () => serverTime + DAY_MS } }),
    ];
    const expectedNames = {};

    for (const [stepIndex, { deviceIndex, action, id }] of fc
      .sample(stepArbitrary, { seed, numRuns: 60 })
      .entries()) {
      serverTime += MINUTE_MS;
      const device = devices[deviceIndex];
      if (action === 'edit') {
        expectedNames[id] = `step ${stepIndex}`;
        device.runCommand(saveVendor, { id, name: expectedNames[id] });
      } else if (action === 'delete') {
        delete expectedNames[id];
        device.runCommand(deleteVendor, { vendorId: id });
      } else if (action === 'sync') await device.syncQueue();
      else if (action === 'restart') await device.restart();
      else device.setOnline(action === 'connect');
    }
    for (const device of devices) await device.syncQueue();

    for (const device of devices) {
      await expect
        .poll(() => [device.getVendorNames(), device.getData().refusedIds.size])
        .toEqual([expectedNames, 0]);
    }
  });
}

import { createFakeCloudServices } from '../../dev/cloud/createFakeCloudServices';
import { TEST_LOGIN } from '../../dev/cloud/settings';
import { createMemoryKeyValueStore } from '../../dev/fakes/createMemoryKeyValueStore';
import { AppError } from '../../lib/AppError';
import { createUnconfiguredServices } from '../../services/cloud/createUnconfiguredServices';
import { createQuoteServices, waitForState } from '../../tests/support/createQuoteServices';
import { createEmailProviderStore } from '../account/createEmailProviderStore';
import { deleteAccount } from '../account/deleteAccount';
import { getStore } from '../getStore';
import { saveVendor } from './commands';

const FIRST_EMAIL = 'first@example.com';
const SECOND_EMAIL = 'second@example.com';
const VENDOR = { id: 'valley', name: 'Valley Pipe' };

async function createSignedInWithUnsyncedVendor() {
  const quotes = await createQuoteServices();
  quotes.services.network.setOnline(false);
  await quotes.signIn(FIRST_EMAIL);
  quotes.runCommand(saveVendor, VENDOR);
  await quotes.store.actions.flush();
  return quotes;
}

test('without Firebase settings, quotes outlast a restart', async () => {
  const overrides = { ...createUnconfiguredServices(), keyValueStore: createMemoryKeyValueStore() };
  const quotes = await createQuoteServices(overrides);
  quotes.runCommand(saveVendor, VENDOR);
  await quotes.store.actions.flush();

  expect((await createQuoteServices(overrides)).listVendorNames()).toEqual(['Valley Pipe']);
});

test('quotes made without an account move to the account that signs in', async () => {
  const quotes = await createQuoteServices();
  quotes.runCommand(saveVendor, VENDOR);

  await quotes.signIn(FIRST_EMAIL);
  await quotes.waitForSync();
  await quotes.signOut();

  expect(quotes.services.quoteBackend.writes.get('valley').uid).toBe(FIRST_EMAIL);
  expect(quotes.listVendorNames()).toEqual([]);
});

test('a second account neither sees nor sends the first account’s queue', async () => {
  const quotes = await createSignedInWithUnsyncedVendor();
  await quotes.signOut();

  quotes.services.network.setOnline(true);
  await quotes.signIn(SECOND_EMAIL);
  await quotes.waitForSync();

  expect([quotes.listVendorNames(), quotes.services.quoteBackend.writes.size]).toEqual([[], 0]);
});

test('unsynced work outlasts a sign-out and a restart', async () => {
  const before = await createSignedInWithUnsyncedVendor();
  await before.signOut();
  const quotes = await createQuoteServices({ keyValueStore: before.services.keyValueStore });

  await quotes.signIn(FIRST_EMAIL);
  await quotes.waitForSync();

  expect(quotes.services.quoteBackend.writes.get('valley').record.name).toBe('Valley Pipe');
});

test('the last user’s quotes load before Firebase restores the session', async () => {
  const { keyValueStore } = (await createSignedInWithUnsyncedVendor()).services;

  const quotes = await createQuoteServices({ keyValueStore, auth: { subscribe: () => {} } });

  expect(quotes.listVendorNames()).toEqual(['Valley Pipe']);
});

test('an acknowledgement does not change the displayed data', async () => {
  const quotes = await createQuoteServices();
  await quotes.signIn(FIRST_EMAIL);
  await quotes.waitForSync();
  quotes.runCommand(saveVendor, VENDOR);
  const queuedData = quotes.getData();

  await quotes.waitForSync();

  expect(quotes.getData()).toBe(queuedData);
});

test('a write that timed out stays queued and is retried', async () => {
  const { quoteBackend } = createFakeCloudServices();
  jest
    .spyOn(quoteBackend, 'writeRecord')
    .mockRejectedValueOnce(new AppError('cloudTimeout', 'no response'));
  const quotes = await createQuoteServices({ quoteBackend });
  await quotes.signIn(FIRST_EMAIL);

  quotes.runCommand(saveVendor, VENDOR);
  await quotes.waitForSync();

  expect([quoteBackend.writeRecord.mock.calls.length, quoteBackend.writes.size]).toEqual([2, 1]);
});

test('retrySync writes a refused record again', async () => {
  const { quoteBackend } = createFakeCloudServices();
  jest
    .spyOn(quoteBackend, 'writeRecord')
    .mockRejectedValueOnce(new AppError('cloudRefused', 'permission-denied'));
  const quotes = await createQuoteServices({ quoteBackend });
  await quotes.signIn(FIRST_EMAIL);
  quotes.runCommand(saveVendor, VENDOR);
  await waitForState(quotes.store, () => quotes.getData().refusedIds.has('valley'));

  quotes.store.actions.retrySync();
  await quotes.waitForSync();

  expect([quotes.getData().refusedIds.size, quoteBackend.writes.size]).toEqual([0, 1]);
});

test('an unreadable stored value is skipped and kept', async () => {
  const keyValueStore = createMemoryKeyValueStore(new Map([['quotes/local/damaged', '{']]));
  const quotes = await createQuoteServices({ keyValueStore });

  quotes.runCommand(saveVendor, VENDOR);
  await quotes.store.actions.flush();

  expect(keyValueStore.values.get('quotes/local/damaged')).toBe('{');
});

test('a second account does not get the first account’s email provider', async () => {
  const quotes = await createSignedInWithUnsyncedVendor();
  const providerStore = getStore(quotes.services, createEmailProviderStore);
  await providerStore.actions.saveProvider({
    host: 'smtp.example.com',
    port: 587,
    username: 'bids',
    password: 'secret',
    fromName: '',
    fromEmail: FIRST_EMAIL,
  });

  await quotes.signIn(SECOND_EMAIL);
  await waitForState(providerStore, (state) => state.isLoaded);

  expect(providerStore.getState().provider).toBeNull();
});

test('deleting the account removes its stored quotes', async () => {
  const { services } = await createSignedInWithUnsyncedVendor();

  await deleteAccount(services, TEST_LOGIN.password);

  expect(
    [...services.keyValueStore.values.keys()].filter((key) => key.startsWith('quotes/')),
  ).toEqual([]);
});

test('a refused account deletion keeps the quotes', async () => {
  const quotes = await createSignedInWithUnsyncedVendor();

  await expect(deleteAccount(quotes.services, 'wrong')).rejects.toMatchObject({
    code: 'wrongCredentials',
  });

  expect(quotes.listVendorNames()).toEqual(['Valley Pipe']);
});

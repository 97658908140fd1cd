import { createMemoryServices } from '../../dev/fakes/createMemoryServices';
import { createCloudServices, createPhoneClients } from './createCloudServices';

test('without Firebase settings, a function call is refused as not configured', async () => {
  const { cloudFunctions } = createCloudServices(createMemoryServices());

  await expect(cloudFunctions.call('searchPlaces', {})).rejects.toMatchObject({
    code: 'cloudNotConfigured',
  });
});

test('the phone build reads its session from the key-value store', async () => {
  const { keyValueStore } = createMemoryServices();
  jest.spyOn(keyValueStore, 'getItem');

  await createPhoneClients(
    { projectId: 'demo-tallyrod', apiKey: 'key' },
    keyValueStore,
  ).auth.authStateReady();

  expect(keyValueStore.getItem).toHaveBeenCalledWith('firebase:authUser:key:[DEFAULT]');
});

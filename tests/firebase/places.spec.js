import { expect, test } from '@playwright/test';
import { closeClients, createClient, warmUpFunctions } from './support/emulators';

// The first valid query builds the index.
test.beforeAll(() => warmUpFunctions(['searchPlaces'], { query: 'Peoria' }));
test.afterEach(closeClients);

test('a signed-out client finds a misspelled town', async () => {
  const { cloudFunctions } = await createClient();

  const { places } = await cloudFunctions.call('searchPlaces', { query: 'Chicgao', near: null });

  expect(places[0]).toEqual({
    kind: 'town',
    name: 'Chicago, IL',
    lat: expect.closeTo(41.85, 1),
    lng: expect.closeTo(-87.65, 1),
  });
});

const { searchPlaces } = require('./searchPlaces');

async function searchNames(query, near) {
  const { places } = await searchPlaces.run({ data: { query, near } });
  return places.map(({ name }) => name);
}

test.each([
  ['a misspelled name', 'Chicgao', 'Chicago, IL'],
  ['a prefix', 'minneap', 'Minneapolis, MN'],
  ['a name with its state', 'paris texas', 'Paris, TX'],
  ['a name without its accents', 'sao paulo', 'São Paulo, São Paulo, Brazil'],
  ['an abbreviated name', 'ft worth', 'Fort Worth, TX'],
  [
    'an address with a ZIP code',
    '123 N Main St, Springfield, IL 62701, USA',
    'Springfield, IL 62701',
  ],
  ['a ZIP code alone', '62701', 'Springfield, IL 62701'],
  ['a street and a ZIP code', '100 Broadway 10005', 'New York, NY 10005'],
  [
    'a town whose ZIP code is in another state',
    '913 Garden Blvd, Roseburg, OR 37421',
    'Roseburg, OR',
  ],
  [
    'a foreign town with its postal code',
    'Paris 75001',
    expect.stringMatching(/^Paris, .*France$/),
  ],
  ['an address whose house number is a ZIP code', '10001 Oak Rd, Peoria, IL', 'Peoria, IL'],
])('resolves %s', async (_, query, expectedName) => {
  expect((await searchNames(query))[0]).toEqual(expectedName);
});

test('ranks towns of one name by population', async () => {
  expect((await searchNames('Portland')).slice(0, 2)).toEqual(['Portland, OR', 'Portland, ME']);
});

test('ranks a nearby town above a larger one', async () => {
  expect((await searchNames('Portland', { lat: 43.9, lng: -70 }))[0]).toBe('Portland, ME');
});

test.each(['123 Main St', 'zzqqxx', '?!'])('finds nothing for "%s"', async (query) => {
  expect(await searchNames(query)).toEqual([]);
});

test.each([
  ['a query over 200 characters', { query: 'a'.repeat(201) }],
  ['a missing query', {}],
  ['a latitude out of range', { query: 'Paris', near: { lat: 91, lng: 0 } }],
])('rejects %s', async (_, data) => {
  await expect(async () => searchPlaces.run({ data })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

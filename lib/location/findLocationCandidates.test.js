import { findLocationCandidates } from './findLocationCandidates';

const SITE_LINES = ['123 N MAIN ST', 'SPRINGFIELD, IL 62701'];

function buildBlock(texts, x = 100) {
  return texts.map((text, index) => ({
    text,
    x,
    y: 100 + index * 14,
    width: text.length * 6,
    height: 10,
  }));
}

function findFirst(...texts) {
  return findLocationCandidates([buildBlock(texts)])[0];
}

describe('addresses', () => {
  test.each([
    [
      ['PROJECT SITE: 123 N MAIN ST', 'SPRINGFIELD, IL 62701'],
      '123 N MAIN ST, SPRINGFIELD, IL 62701',
    ],
    [
      ['88 Park Place Dr. Fort Dodge, Iowa 50501-1234'],
      '88 Park Place Dr., Fort Dodge, Iowa 50501',
    ],
    [
      ['4200 MARTIN LUTHER', 'KING JR BLVD', 'ST. PAUL MN, 55101'],
      '4200 MARTIN LUTHER KING JR BLVD, ST. PAUL, MN 55101',
    ],
    [['100 BROADWAY', 'ALBANY, NY 12207'], '100 BROADWAY, ALBANY, NY 12207'],
    [['2150 STATE HIGHWAY 61 N', 'HANNIBAL, MO'], '2150 STATE HIGHWAY 61 N, HANNIBAL, MO'],
    [['12 OAK AVE', 'SUITE 40 PEORIA, IL 61602'], '12 OAK AVE, PEORIA, IL 61602'],
  ])('reads %j', (texts, text) => {
    expect(findFirst(...texts)).toMatchObject({ kind: 'address', text, sourcePage: 1 });
  });

  test('joins the lines of a block that reads upward', () => {
    const items = SITE_LINES.map((text, index) => ({
      text,
      x: 100 + index * 14,
      y: 100,
      width: 10,
      height: 120,
      angle: -90,
    }));

    expect(findLocationCandidates([items])[0].text).toBe('123 N MAIN ST, SPRINGFIELD, IL 62701');
  });

  test.each([
    ['a label', ['PROJECT ARCHITECT', '40 EXAMPLE AVE', 'PEORIA, IL 61602']],
    ['a suite', ['40 EXAMPLE AVE, SUITE 300', 'PEORIA, IL 61602']],
    ['a phone number', ['40 EXAMPLE AVE', 'PEORIA, IL 61602', '(309) 555-0100']],
  ])('ranks the site above an office that has %s', (_, officeTexts) => {
    const page = [...buildBlock(officeTexts), ...buildBlock(SITE_LINES, 900)];

    expect(findLocationCandidates([page]).map(({ locality }) => locality)).toEqual([
      'SPRINGFIELD, IL 62701',
      'PEORIA, IL 61602',
    ]);
  });

  test('lists an address in place of its own town', () => {
    const page = [
      ...buildBlock(['LOCATION', 'SPRINGFIELD, IL']),
      ...buildBlock([...SITE_LINES, '(217) 555-0100'], 900),
    ];

    expect(findLocationCandidates([page]).map(({ kind }) => kind)).toEqual(['address']);
  });

  test('ranks a labelled site above an unlabelled address', () => {
    const page = [
      ...buildBlock(['40 EXAMPLE AVE', 'PEORIA, IL 61602']),
      ...buildBlock(['PROJECT SITE:', ...SITE_LINES], 900),
    ];

    expect(findLocationCandidates([page])[0].locality).toBe('SPRINGFIELD, IL 62701');
  });

  test.each(['DOUGLAS DR & 42ND AVE N', 'CORNER OF DOUGLAS DR & 42ND AVE N'])(
    'adds the town that the plan names elsewhere to "%s"',
    (text) => {
      const page = [...buildBlock(['CITY OF CRYSTAL']), ...buildBlock([text], 900)];

      expect(findLocationCandidates([page])).toContainEqual(
        expect.objectContaining({ kind: 'intersection', text: 'DOUGLAS DR & 42ND AVE N, CRYSTAL' }),
      );
    },
  );

  test.each([
    ['DUBLIN, GEORGIA', 'DUBLIN, GEORGIA'],
    ['CITY OF ST. CHARLES PUBLIC WORKS', 'ST. CHARLES'],
    ['COORDINATE WITH THE TOWN OF CARY.', 'CARY'],
  ])('reads the town in "%s"', (line, text) => {
    expect(findFirst(line)).toMatchObject({ kind: 'town', text });
  });
});

describe('coordinates', () => {
  test.each([
    [[`39°47'54.2"N 89°39'14.5"W`]],
    [['N 39° 47’ 54.2” W 89° 39’ 14.5”']],
    [['LAT 39.79839 LONG -89.65403']],
    [['LATITUDE: 39.79839° N', 'LONGITUDE: 89.65403° W']],
    [['LONG: -89.65403, LAT: 39.79839']],
    [['SITE (39.79839, -89.65403)']],
    [['LAT 39-47-54.2N LON 89-39-14.5W']],
  ])('reads %j', (texts) => {
    expect(findFirst(...texts)).toMatchObject({
      kind: 'coordinates',
      lat: expect.closeTo(39.79839, 4),
      lng: expect.closeTo(-89.65403, 4),
    });
  });

  test.each([
    [['N 1,142,337.20 E 2,441,908.75']],
    [['NORTHING: 1142337.20', 'EASTING: 2441908.75']],
    [['X=2441908.75 Y=1142337.20']],
  ])('reads %j as a grid point without a zone', (texts) => {
    expect(findLocationCandidates([buildBlock(texts)])).toMatchObject([
      { kind: 'grid', northing: 1142337.2, easting: 2441908.75, gridSystem: { zoneName: null } },
    ]);
  });

  test.each([
    ['ILLINOIS STATE PLANE, WEST ZONE, NORTH AMERICAN DATUM OF 1983', 'Illinois West', 'ftUS'],
    ['TEXAS COORDINATE SYSTEM, SOUTH CENTRAL ZONE', 'Texas South Central', 'ftUS'],
    ['WEST VIRGINIA STATE PLANE NORTH ZONE, METERS', 'West Virginia North', 'm'],
    ['CALIFORNIA COORDINATE SYSTEM, ZONE III', 'California zone 3', 'ftUS'],
    ['MONTANA STATE PLANE', 'Montana', 'ft'],
    ['UTM ZONE 16N', 'UTM zone 16N', 'm'],
    ['ILLINOIS STATE PLANE WEST, NAD 27', null, 'ftUS'],
  ])('takes the zone from the note "%s"', (note, zoneName, unit) => {
    const [{ gridSystem }] = findLocationCandidates([
      buildBlock(['N 1,142,337.20 E 2,441,908.75']),
      buildBlock([note]),
    ]);

    expect(gridSystem).toEqual({ zoneName, unit });
  });
});

test.each([
  '24 INCH RCP STORM DRAIN',
  `N 45°12'30" E 120.00'`,
  `S 10°05'00" W 88.1250'`,
  '20 FT ACCESS ROAD',
  'RIM 82.50 INV 76.25',
  'PROTECT CURBS, ROADWAYS, OR',
  'LAT 95.12345 LONG 10.12345',
  'N 5000.00 E 5000.00',
])('finds nothing in "%s"', (text) => {
  expect(findFirst(text)).toBeUndefined();
});

test('ignores page 4', () => {
  expect(findLocationCandidates([[], [], [], buildBlock(SITE_LINES)])).toEqual([]);
});

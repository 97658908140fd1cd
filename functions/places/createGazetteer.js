const MiniSearch = require('minisearch');

const MAX_RESULT_COUNT = 8;
const MAX_TOWN_TERM_COUNT = 7;
const MIN_PREFIX_LENGTH = 3;
const MIN_FUZZY_LENGTH = 4;
const KILOMETERS_PER_DEGREE = 111;
const NEARNESS_RANGE_KM = 250;
/** In units of log10(population): an exact name outranks a typo of a town 1,000 times its size. */
const WEIGHTS = { nameMatch: 10, nearness: 3 };
const MAX_FUZZY_SCORE_GAP = 1.5;
const STREET_ONLY = /^\d+ .* (st|street|ave|avenue|rd|road|blvd|dr|drive|ln|lane|way)\W*$/i;
/** An address or an intersection before a comma. */
const LEADING_STREET = /^(\d+ |[^,]*&)[^,]*,/;
/** Five digits followed by a word are a house number. */
const TRAILING_ZIP_CODE = /\b(\d{5})(-\d{4})?\W*$/;
const TERM_QUALITY = { exact: 1, prefix: 0.85, fuzzy: 0.7 };
const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);
const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });

function splitTerms(text) {
  const terms = text
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .match(/[\p{L}\d]+/gu);
  return (terms ?? []).map((term) => ABBREVIATIONS.get(term) ?? term);
}

function describeRegion(regionCode, regionNames) {
  const [countryCode, stateCode] = regionCode.split('.');
  const regionName = regionNames[regionCode] ?? '';
  if (countryCode === 'US') return { label: stateCode, searchText: `${stateCode} ${regionName}` };
  const label = [regionName, COUNTRY_NAMES.of(countryCode)].filter(Boolean).join(', ');
  return { label, searchText: label };
}

/** Returns 1 for a town at near, falling to 0 with distance. */
function computeNearness(town, near) {
  if (!near) return 0;
  const eastDegrees =
    (((town.lng - near.lng + 540) % 360) - 180) * Math.cos((near.lat * Math.PI) / 180);
  return Math.exp(
    (-Math.hypot(eastDegrees, town.lat - near.lat) * KILOMETERS_PER_DEGREE) / NEARNESS_RANGE_KM,
  );
}

/** Returns 0 to 1: how much of the town's name the query covers, and how exactly. */
function computeNameMatch(town, match, queryTerms) {
  const { nameTerms } = town;
  let totalQuality = 0;
  for (const term of nameTerms.filter((nameTerm) => Object.hasOwn(match, nameTerm))) {
    if (queryTerms.includes(term)) totalQuality += TERM_QUALITY.exact;
    else
      totalQuality += term.startsWith(queryTerms.at(-1)) ? TERM_QUALITY.prefix : TERM_QUALITY.fuzzy;
  }
  return totalQuality / nameTerms.length;
}

/** Indexes the output of scripts/buildMapData.js. */
function createGazetteer({ regionNames, towns: townRows, zipCodes }) {
  const regionCodes = new Set(townRows.map(([, regionCode]) => regionCode));
  const regions = new Map(
    [...regionCodes].map((code) => [code, describeRegion(code, regionNames)]),
  );
  const towns = townRows.map(([name, regionCode, lat, lng, population], id) => ({
    id,
    name,
    lat,
    lng,
    population,
    nameTerms: splitTerms(name),
    regionLabel: regions.get(regionCode).label,
    region: regions.get(regionCode).searchText,
  }));
  const zipCodeRows = new Map(zipCodes.map((row) => [row[0], row]));
  const index = new MiniSearch({ fields: ['name', 'region'], tokenize: splitTerms });
  index.addAll(towns);

  /** Returns { place, isContradicted }, or null. The words before the code can name another place. */
  function findZipCode(query) {
    const match = query.match(TRAILING_ZIP_CODE);
    const row = zipCodeRows.get(match?.[1]);
    if (!row) return null;
    const [code, town, stateCode, lat, lng] = row;
    const placeTerms = splitTerms(
      `${town} ${describeRegion(`US.${stateCode}`, regionNames).searchText}`,
    );
    const termsBefore = splitTerms(query.slice(0, match.index).replace(LEADING_STREET, ''));
    const namesTown = termsBefore.length > 0 && !/\d/.test(termsBefore[0]);
    return {
      place: { kind: 'zipCode', name: `${town}, ${stateCode} ${code}`, lat, lng },
      isContradicted: namesTown && !termsBefore.some((term) => placeTerms.includes(term)),
    };
  }

  function findTowns(terms, near) {
    const matches = index.search(terms.join(' '), {
      // A result must match in its name, so a single term skips the far longer region postings.
      fields: terms.length === 1 ? ['name'] : ['name', 'region'],
      combineWith: 'AND',
      prefix: (term, termIndex) =>
        termIndex === terms.length - 1 && term.length >= MIN_PREFIX_LENGTH,
      fuzzy: (term) => (term.length >= MIN_FUZZY_LENGTH ? 0.25 : false),
      maxFuzzy: 2,
    });
    const results = matches
      .filter(({ match }) => Object.values(match).some((fields) => fields.includes('name')))
      .map(({ id, match }) => {
        const town = towns[id];
        const score =
          WEIGHTS.nameMatch * computeNameMatch(town, match, terms) +
          WEIGHTS.nearness * computeNearness(town, near) +
          Math.log10(town.population + 100);
        const isFuzzy = !terms.every((term) =>
          Object.keys(match).some((found) => found.startsWith(term)),
        );
        return { town, score, isFuzzy };
      })
      .sort((first, second) => second.score - first.score);
    return results
      .filter(({ score, isFuzzy }) => !isFuzzy || score >= results[0].score - MAX_FUZZY_SCORE_GAP)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ town }) => ({
        kind: 'town',
        name: `${town.name}, ${town.regionLabel}`,
        lat: town.lat,
        lng: town.lng,
      }));
  }

  /** Returns [{ kind: 'zipCode' | 'town', name, lat, lng }], best first. near is { lat, lng }. */
  function findPlaces(fullQuery, near) {
    const query = fullQuery.replace(/[,\s]+(usa?|united states)\W*$/i, '');
    const zipCode = findZipCode(query);
    // A foreign postal code, or a digit that OCR misread, can be another town's ZIP code.
    if (zipCode && !zipCode.isContradicted) return [zipCode.place];
    if (STREET_ONLY.test(query)) return [];
    // The data has no streets, so leading terms are dropped until the rest names a town.
    const terms = splitTerms(query.replace(LEADING_STREET, ''))
      .filter((term) => !/\d/.test(term))
      .slice(-MAX_TOWN_TERM_COUNT);
    const minTermCount = terms.length > 1 && terms.at(-1).length <= 2 ? 2 : 1;
    for (let startIndex = 0; startIndex <= terms.length - minTermCount; startIndex += 1) {
      const places = findTowns(terms.slice(startIndex), near);
      if (places.length > 0) return places;
    }
    return zipCode ? [zipCode.place] : [];
  }

  return { findPlaces };
}

module.exports = { createGazetteer };

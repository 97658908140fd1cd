const ALTERNATE =
  /\b(alternates?|alternatives?|alt\d*|additives?|deductives?|bid option|option (no\b|#?\d+|[a-z])|optional (items?|work))\b/i;
const BASE_BID = /^base\b|\bbase (bid|proposal)\b/i;

export function isAlternateName(name) {
  return ALTERNATE.test(name) && !/^base\b/i.test(name);
}

function splitOutlineNumber(number) {
  return number.split(/[. -]+/).filter(Boolean);
}

/** "1.2" contains "1.2.10". */
function containsNumber(parentNumber, childNumber) {
  const parentParts = splitOutlineNumber(parentNumber);
  const childParts = splitOutlineNumber(childNumber);
  return (
    parentParts.length > 0 &&
    childParts.length > parentParts.length &&
    parentParts.every((part, index) => part === childParts[index])
  );
}

/**
 * Follows the heading rows of a schedule from top to bottom. An item belongs to the deepest heading
 * whose outline number contains its own, or else to the latest heading. A heading under an
 * alternate carries the alternate's name, so that it never merges with a base bid section.
 */
export function createSectionTracker() {
  let outline = [];
  let latestHeading = null;
  let parentAlternate = null;
  let latestItemNumber = '';
  const headingsByName = new Map();

  function qualifyName(heading, ancestors) {
    const alternate = ancestors.findLast(({ name }) => isAlternateName(name)) ?? parentAlternate;
    if (alternate && !isAlternateName(heading.name)) return `${alternate.name}: ${heading.name}`;
    const isNameTaken =
      headingsByName.has(heading.name) &&
      headingsByName.get(heading.name).number !== heading.number;
    return isNameTaken && ancestors.length > 0
      ? `${ancestors.at(-1).name}: ${heading.name}`
      : heading.name;
  }

  /** heading is { name, number, rowNumber }. */
  function addHeading(heading) {
    // A row that continues the item numbering is an item without a quantity.
    if (/^\d+$/.test(latestItemNumber) && Number(heading.number) === Number(latestItemNumber) + 1) {
      latestItemNumber = heading.number;
      return;
    }
    if (isAlternateName(heading.name) || BASE_BID.test(heading.name)) parentAlternate = null;
    else if (
      latestHeading &&
      !latestHeading.hasItems &&
      !latestHeading.number &&
      isAlternateName(latestHeading.name)
    )
      parentAlternate ??= latestHeading;

    const ancestors = outline.filter(({ number }) => containsNumber(number, heading.number));
    latestHeading = {
      ...heading,
      name: qualifyName(heading, ancestors),
      ancestors,
      hasItems: false,
    };
    headingsByName.set(latestHeading.name, latestHeading);
    if (heading.number) outline = [...ancestors, latestHeading];
  }

  /** Returns the heading of the next item, or null. */
  function assignItem(itemNumber) {
    latestItemNumber = itemNumber;
    const numberedHeading = outline.findLast(({ number }) => containsNumber(number, itemNumber));
    const isUnderAlternate =
      latestHeading && !latestHeading.number && isAlternateName(latestHeading.name);
    const heading = isUnderAlternate ? latestHeading : (numberedHeading ?? latestHeading);
    if (heading) heading.hasItems = true;
    return heading;
  }

  return { addHeading, assignItem };
}

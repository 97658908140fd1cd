import { memoizeByReference } from '../../memoizeByReference';
import { checkAddendumChanges } from './addendumChecks';
import {
  checkLinesToReview,
  checkOwnerDifferences,
  checkStaleQuantities,
  checkUnpricedLines,
} from './lineChecks';
import { checkScales, checkUnreviewedTakeoffs, checkUnusedTakeoffs } from './takeoffChecks';

/**
 * A check is a function of the project that returns { id, title, passedTitle, issues }. An issue
 * is { key, title, subtitle, route: { name, params } }, where route opens its fix. A check that
 * does not apply to the project returns null.
 */
const CHECKS = [
  checkUnpricedLines,
  checkLinesToReview,
  checkStaleQuantities,
  checkAddendumChanges,
  checkScales,
  checkUnreviewedTakeoffs,
  checkUnusedTakeoffs,
  checkOwnerDifferences,
];

/** Returns the result of each check. One without issues has passed. */
export const listChecks = memoizeByReference((project) =>
  CHECKS.map((runCheck) => runCheck(project)).filter(Boolean),
);

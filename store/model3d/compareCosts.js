import { computeLineQuantity } from '../../lib/estimate/lineQuantity';
import { hasRates, priceLine, sumCostCents } from '../../lib/pricing/priceLine';
import { getSourceIndex, listDistinctEvidence, resolveSources } from '../estimate/evidence';
import { listLineItems } from '../estimate/selectors';
import { indexModelSources } from './quantitySources';

function computeCostCents(line, sourceIndex) {
  const takeoffQty = computeLineQuantity(
    line,
    listDistinctEvidence(resolveSources(sourceIndex, line.quantitySources)),
  );
  return sumCostCents(priceLine({ ...line, takeoffQty, quantityBasis: 'takeoff' }).costCents);
}

/**
 * Prices two versions at today's rates. Returns [{ line, differenceCents }] for each priced line
 * that the model feeds. differenceCents is null where the line's formula fails for a version.
 */
export function compareCosts(project, beforeSolids, afterSolids) {
  const [beforeIndex, afterIndex] = [beforeSolids, afterSolids].map((solids) => ({
    ...getSourceIndex(project),
    ...indexModelSources(solids),
  }));
  const isModelLine = (line) =>
    line.quantityMode === 'takeoff' &&
    line.quantitySources.some(({ kind }) => kind === 'modelElement' || kind === 'modelGroup');
  return listLineItems(project)
    .filter((line) => isModelLine(line) && hasRates(line))
    .map((line) => {
      try {
        return {
          line,
          differenceCents: computeCostCents(line, afterIndex) - computeCostCents(line, beforeIndex),
        };
      } catch (error) {
        if (error.name !== 'AppError') throw error;
        return { line, differenceCents: null };
      }
    });
}

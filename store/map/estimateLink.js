import { addLineItems } from '../estimate/commands';
import { DEFAULT_LINE_UNITS, linkLineToTakeoffs } from '../estimate/quantityCommands';
import { listLineItems } from '../estimate/selectors';
import { getRecord } from '../records';

export function findLineUsingMapMeasure(project, mapMeasureId) {
  return (
    listLineItems(project).find((line) =>
      line.quantitySources.some(({ id }) => id === mapMeasureId),
    ) ?? null
  );
}

/** Adds an estimate line that the measurement feeds, and returns its id. units is the setting. */
export function addLineFromMapMeasure(draft, { mapMeasureId, units }) {
  const { name, kind } = getRecord(draft, 'mapMeasures', mapMeasureId);
  const unit = DEFAULT_LINE_UNITS[units][kind === 'line' ? 'length' : 'area'];
  const [lineItemId] = addLineItems(draft, {
    lines: [{ description: name, unit }],
    source: 'takeoff',
  });
  linkLineToTakeoffs(draft, {
    lineItemId,
    link: { quantitySources: [{ kind: 'mapMeasure', id: mapMeasureId }] },
  });
  return lineItemId;
}

import { AppError } from '../../../lib/AppError';
import { isJsonEqual } from '../../../lib/assistant/isJsonEqual';
import { buildMeasurementShapes } from '../../../lib/assistant/previewShapes';
import { assertPointOnSheet } from '../../../lib/takeoff/drawing';
import {
  getMeasurementName,
  MEASUREMENT_TYPE_LABELS,
} from '../../../lib/takeoff/getMeasurementName';
import { getPipe } from '../../../lib/takeoff/pipe';
import { getEffectiveQuantity } from '../../../lib/takeoff/quantities';
import { formatCount, formatNumber } from '../../../lib/units/formatNumber';
import { formatDimension, formatQuantity } from '../../../lib/units/formatQuantity';
import { listLinesUsingMeasurement } from '../../estimate/selectors';
import { ensureGroup } from '../../groups/commands';
import { findGroup } from '../../groups/selectors';
import { addMeasurement, updateMeasurement } from '../../measurements/commands';
import { setPipeDiameter } from '../../measurements/pipeCommands';
import { reshapeMeasurement } from '../../measurements/shapeCommands';
import { getRecord } from '../../records';
import { compareSheetTotals, compareTexts, createRow, formatSheetLocation } from './summaryRows';
import { getActiveRecord, getCurrentSheet, pickFields, readSheetScale } from './targets';

const EDITED_FIELDS = ['points', 'arcIndexes', 'pipe', 'label', 'groupId', 'source'];
const QUANTITY_FIELDS = ['cutouts', 'multiplier', 'manualQty', 'computedQty'];

function applyDiameter(draft, measurementId, diameterFt) {
  if (diameterFt === undefined) return;
  const { type } = getRecord(draft, 'measurements', measurementId);
  if (type !== 'pipe') throw new AppError('diameterNeedsPipe', `type ${type} has no diameterFt`);
  setPipeDiameter(draft, { measurementId, diameterFt });
}

function buildNameFields(draft, input) {
  return {
    ...pickFields(input, ['label']),
    ...(input.groupName && { groupId: ensureGroup(draft, { name: input.groupName }) }),
  };
}

function formatFields(project, measurement, units) {
  const diameterFt = measurement.pipe?.diameterFt;
  return {
    Label: measurement.label,
    Group: findGroup(project, measurement.groupId)?.name ?? null,
    Diameter: diameterFt ? formatDimension(diameterFt, units) : null,
    Quantity: formatQuantity(getEffectiveQuantity(measurement), measurement.unit, units),
  };
}

/** previous is null for a new measurement. */
function describeMeasurement(context, { title, previous, measurement }) {
  const { before, after, settings } = context;
  const { sheetId } = measurement;
  const isReshaped = previous !== null && !isJsonEqual(previous.points, measurement.points);
  const lineCount = listLinesUsingMeasurement(after, measurement).length;
  return {
    title,
    location: formatSheetLocation(after.sheets[sheetId]),
    rows: [
      ...compareTexts(
        previous && formatFields(before, previous, settings.units),
        formatFields(after, measurement, settings.units),
      ),
      ...(isReshaped ? [createRow('Shape', 'Redrawn')] : []),
      ...compareSheetTotals(context, sheetId),
      ...(lineCount > 0 ? [createRow('Estimate lines that use it', formatNumber(lineCount))] : []),
    ],
    preview: { sheetId, shapes: buildMeasurementShapes(measurement) },
  };
}

function formatAdditionTitle({ type, points }) {
  if (type === 'count') return `Place ${formatCount(points.length, 'stamp')}`;
  return `Add ${type === 'area' ? 'an' : 'a'} ${MEASUREMENT_TYPE_LABELS[type].toLowerCase()}`;
}

/** Serves add_measurement, and place_stamps, whose input has no type. */
export const measurementAddition = {
  targetField: 'sheetId',
  createdCollectionName: 'measurements',
  readState: (project, { sheetId }) => readSheetScale(project, sheetId),

  apply(draft, input) {
    const sheet = getCurrentSheet(draft, input.sheetId);
    for (const point of input.points) assertPointOnSheet(point, sheet);
    const measurementId = addMeasurement(draft, {
      type: 'count',
      ...pickFields(input, ['sheetId', 'type', 'points', 'stamp']),
      ...buildNameFields(draft, input),
      source: 'ai',
    });
    applyDiameter(draft, measurementId, input.diameterFt);
    return [measurementId];
  },

  describe(context) {
    const measurement = getRecord(context.after, 'measurements', context.createdIds[0]);
    return describeMeasurement(context, {
      title: formatAdditionTitle(measurement),
      previous: null,
      measurement,
    });
  },
};

/** Arcs and pipe depths belong to the vertices that points replaces. */
function buildShapeFields(measurement, points) {
  if (!points || isJsonEqual(points, measurement.points)) return {};
  const pipe = measurement.pipe && getPipe({ points, pipe: { ...measurement.pipe, vertices: [] } });
  return { points, arcIndexes: [], pipe };
}

export const measurementUpdate = {
  targetField: 'measurementId',

  readState(project, { measurementId }) {
    const measurement = getActiveRecord(project, 'measurements', measurementId);
    return {
      ...pickFields(measurement, [...EDITED_FIELDS, ...QUANTITY_FIELDS]),
      ...readSheetScale(project, measurement.sheetId),
    };
  },

  apply(draft, input) {
    const { measurementId } = input;
    const measurement = getActiveRecord(draft, 'measurements', measurementId);
    const changes = {
      ...buildShapeFields(measurement, input.points),
      ...buildNameFields(draft, input),
    };
    if (changes.points) changes.source = 'ai';
    reshapeMeasurement(draft, { measurementId, changes });
    applyDiameter(draft, measurementId, input.diameterFt);
    return [];
  },

  revert(draft, { measurementId }, stateBefore) {
    updateMeasurement(draft, { measurementId, changes: pickFields(stateBefore, EDITED_FIELDS) });
    // The diameter is shared by every part of a run that crosses sheets.
    applyDiameter(draft, measurementId, stateBefore.pipe?.diameterFt);
  },

  describe(context) {
    const { before, after, input } = context;
    const previous = getRecord(before, 'measurements', input.measurementId);
    return describeMeasurement(context, {
      title: `Edit takeoff: ${getMeasurementName(previous, findGroup(before, previous.groupId))}`,
      previous,
      measurement: getRecord(after, 'measurements', input.measurementId),
    });
  },
};

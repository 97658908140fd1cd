import { addLineItems, applyLineRates, updateEstimate } from '../../store/estimate/commands';
import { linkLineToTakeoffs } from '../../store/estimate/quantityCommands';
import { addGroup } from '../../store/groups/commands';
import { addMeasurement, setMeasurementsReviewed } from '../../store/measurements/commands';
import { ensureScope } from '../../store/scopes/commands';
import { buildSampleProject } from './buildProject';

/** The civil sheets are drawn at 1" = 20'. */
const PIXELS_PER_FOOT = 3.6;

export function buildRunPoints(lengthFt, y) {
  return [
    [200, y],
    [200 + lengthFt * PIXELS_PER_FOOT, y],
  ];
}

/** Adds 1,100 ft of sewer in a group, 742 ft of curb (id 'curb') and an unreviewed patch. */
export function addSewerTakeoffs(draft) {
  const groupId = addGroup(draft, { name: '8" PVC sewer' });
  const scopeCode = ensureScope(draft, { name: 'Sanitary sewer' });
  const pipe = { diameterFt: 8 / 12, vertices: [{ depthFt: 5.75 }, { depthFt: 11.52 }] };
  const measurementIds = [
    ['C-301', 400, 600],
    ['C-301', 300, 700],
    ['C-302', 400, 600],
  ].map(([sheetId, lengthFt, y], index) =>
    addMeasurement(draft, {
      sheetId,
      groupId,
      scopeCode,
      pipe,
      type: 'pipe',
      label: `MH ${index + 1} to MH ${index + 2}`,
      points: buildRunPoints(lengthFt, y),
    }),
  );
  addMeasurement(draft, {
    id: 'curb',
    sheetId: 'C-301',
    type: 'length',
    label: 'Curb',
    multiplier: 2,
    points: buildRunPoints(371, 800),
  });
  addMeasurement(draft, {
    sheetId: 'C-302',
    type: 'area',
    label: 'Driveway patch',
    points: [
      [200, 200],
      [308, 200],
      [308, 308],
      [200, 308],
    ],
  });
  setMeasurementsReviewed(draft, { measurementIds: [...measurementIds, 'curb'], isReviewed: true });
  return groupId;
}

/** Returns the sample project with a priced estimate, after populate(draft). */
export function buildSewerEstimate(populate = () => {}) {
  return buildSampleProject((draft) => {
    const groupId = addSewerTakeoffs(draft);
    const [sewer, paving] = ['Sanitary sewer', 'Paving'].map((name) =>
      ensureScope(draft, { name }),
    );
    const alternate = ensureScope(draft, { name: 'Park restroom service', isAlternate: true });
    addLineItems(draft, {
      source: 'schedule',
      lines: [
        {
          id: 'main',
          scopeCode: sewer,
          description: '8" PVC sewer main',
          unit: 'LF',
          ownerQty: 1000,
          quantityBasis: 'takeoff',
          laborRate: 700,
          productionPerHour: 25,
          equipmentRate: 20.5,
        },
        {
          id: 'manhole',
          scopeCode: sewer,
          description: '48" manhole',
          unit: 'EA',
          ownerQty: 9,
          takeoffQty: 9,
          laborRate: 700,
          productionPerHour: 0.3,
          materialRate: 3150,
        },
        {
          id: 'mobilization',
          scopeCode: sewer,
          description: 'Mobilization',
          unit: 'LS',
          equipmentRate: 12000,
        },
        {
          id: 'asphalt',
          scopeCode: paving,
          description: 'Asphalt patch, 4"',
          unit: 'SY',
          ownerQty: 860,
          takeoffQty: 854,
          subcontractRate: 60,
        },
        {
          id: 'curbLine',
          scopeCode: paving,
          description: 'Curb and gutter',
          unit: 'LF',
          ownerQty: 742,
          laborRate: 18,
          materialRate: 29.92,
        },
        {
          id: 'lateral',
          scopeCode: alternate,
          description: '6" service lateral with cleanout and connection to the existing building',
          unit: 'LF',
          ownerQty: 410,
        },
      ],
    });
    linkLineToTakeoffs(draft, {
      lineItemId: 'main',
      link: { quantitySources: [{ kind: 'group', id: groupId }] },
    });
    linkLineToTakeoffs(draft, {
      lineItemId: 'curbLine',
      link: { quantitySources: [{ kind: 'measurement', id: 'curb' }] },
    });
    applyLineRates(draft, {
      lineItemId: 'main',
      rates: { materialRate: 36.5 },
      source: { kind: 'quote', label: 'Valley Pipe, quote Q-2291, Jan 6' },
    });
    updateEstimate(draft, { changes: { indirectPct: 10 } });
    populate(draft);
  }, 'Oak Street Sewer');
}

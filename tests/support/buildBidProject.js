import { toFloorPlanPoint } from '../../dev/sample/drawFloorPlan';
import { toUtilityPlanPoint } from '../../dev/sample/drawUtilityPlan';
import { getBoxCorners } from '../../lib/geometry/points';
import { addLineItems } from '../../store/estimate/commands';
import { addGroup } from '../../store/groups/commands';
import { addMeasurement } from '../../store/measurements/commands';
import { ensureScope } from '../../store/scopes/commands';
import { buildSampleProject } from './buildProject';

const toRoom = (box) => getBoxCorners(box).map(([x, y]) => toFloorPlanPoint(x, y));

const WORK_ITEMS = [
  {
    scope: 'Sanitary sewer',
    line: {
      description: '8" PVC sewer main',
      unit: 'LF',
      takeoffQty: 850,
      ownerQty: 800,
      materialRate: 36.5,
      equipmentRate: 20.5,
      laborRate: 700,
      productionPerHour: 25,
    },
    takeoffs: [
      {
        sheetId: 'C-301',
        type: 'pipe',
        points: [toUtilityPlanPoint(50, 8), toUtilityPlanPoint(500, 8)],
      },
      {
        sheetId: 'C-302',
        type: 'pipe',
        points: [toUtilityPlanPoint(0, 8), toUtilityPlanPoint(400, 8)],
      },
    ],
  },
  {
    scope: 'Finishes',
    line: {
      description: 'Carpet tile',
      unit: 'SF',
      takeoffQty: 449.5,
      materialRate: 4.1,
      laborRate: 1.35,
    },
    takeoffs: [
      { sheetId: 'A-101', type: 'area', label: 'Office', points: toRoom([0.5, 0.5, 16, 16]) },
      {
        sheetId: 'A-101',
        type: 'area',
        label: 'Meeting room',
        points: toRoom([16.5, 0.5, 30, 16]),
      },
    ],
  },
  {
    scope: 'Concrete',
    line: {
      description: 'Shop slab',
      unit: 'SF',
      takeoffQty: 1927,
      materialRate: 5.2,
      laborRate: 3.4,
      equipmentRate: 0.6,
    },
    takeoffs: [{ sheetId: 'A-101', type: 'area', points: toRoom([30.5, 0.5, 71.5, 47.5]) }],
  },
  {
    scope: 'Concrete',
    line: {
      description: 'Floor drains',
      unit: 'EA',
      takeoffQty: 4,
      materialRate: 310,
      laborRate: 180,
    },
    takeoffs: [{ sheetId: 'A-101', type: 'count', points: toRoom([42, 14, 60, 34]) }],
  },
];

/** The sample project, measured and priced. */
export function buildBidProject() {
  return buildSampleProject((draft) => {
    const lines = WORK_ITEMS.map(({ scope, line, takeoffs }) => {
      const scopeCode = ensureScope(draft, { name: scope });
      const groupId = addGroup(draft, { name: line.description });
      for (const takeoff of takeoffs)
        addMeasurement(draft, { ...takeoff, groupId, scopeCode, reviewedAt: draft.info.createdAt });
      return { ...line, scopeCode, quantitySources: [{ kind: 'group', id: groupId }] };
    });
    addLineItems(draft, { lines });
  });
}

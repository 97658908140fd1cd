import { toFloorPlanPoint } from '../../dev/sample/drawFloorPlan';
import { toUtilityPlanPoint } from '../../dev/sample/drawUtilityPlan';
import { getBoxCorners } from '../../lib/geometry/points';
import { addGroup } from '../../store/groups/commands';
import { addMeasurement } from '../../store/measurements/commands';
import { buildSampleProject } from './buildProject';

const toPlanPoints = (points) => points.map(([x, y]) => toFloorPlanPoint(x, y));

/** The sample project with takeoffs ready to model. Each takeoff's id is its label. */
export function buildModelProject(populate = () => {}) {
  return buildSampleProject((draft) => {
    const [slabs, exterior, partitions] = ['Slab', 'Exterior walls', 'Partitions'].map(
      (name, index) => addGroup(draft, { name, color: ['#0F766E', '#1E3A8A', '#C2410C'][index] }),
    );
    const addTakeoff = (label, groupId, type, points, fields) =>
      addMeasurement(draft, {
        id: label,
        label,
        groupId,
        sheetId: 'A-101',
        type,
        points: toPlanPoints(points),
        ...fields,
      });
    const corners = getBoxCorners([0.25, 0.25, 71.75, 47.75]);
    addTakeoff('Floor', slabs, 'area', getBoxCorners([0, 0, 72, 48]), {
      cutouts: [toPlanPoints(getBoxCorners([46, 10, 56, 20]))],
    });
    addTakeoff('Perimeter', exterior, 'length', [...corners, corners[0]]);
    addTakeoff('Shop wall', partitions, 'length', [
      [30.25, 0.5],
      [30.25, 47.5],
    ]);
    addTakeoff('Office wall', partitions, 'length', [
      [0.5, 16.25],
      [24.5, 16.25],
    ]);
    addMeasurement(draft, {
      id: 'Sewer',
      label: 'Sewer',
      sheetId: 'C-301',
      type: 'pipe',
      points: [toUtilityPlanPoint(50, 8), toUtilityPlanPoint(300, 8)],
      pipe: { diameterFt: 2 / 3, vertices: [{ invertFt: 184.45 }, { invertFt: 183.45 }] },
    });
    populate(draft);
  });
}

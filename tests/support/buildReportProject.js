import { addLineItems, updateEstimate } from '../../store/estimate/commands';
import { addMeasurement } from '../../store/measurements/commands';
import { ensureScope } from '../../store/scopes/commands';
import { buildSampleProject } from './buildProject';

export const SAMPLE_COMPANY = {
  name: 'Mill Creek Civil',
  address: '40 Quarry Road\nSpringfield, IL 62701',
  phone: '217-555-0142',
  email: 'bids@example.com',
  licenseNumber: 'GC-20417',
};

/**
 * A priced project with 10% profit: a sewer main measured at 100 ft and costed on the owner's 90 LF,
 * a manhole, and an alternate. extraLines join the base bid.
 */
export function buildReportProject(extraLines = []) {
  return buildSampleProject((draft) => {
    const scopeCode = ensureScope(draft, { name: 'Sanitary sewer' });
    const alternateCode = ensureScope(draft, { name: 'Alternate 1: Trail', isAlternate: true });
    const measurementId = addMeasurement(draft, {
      sheetId: 'C-301',
      type: 'length',
      label: 'Main, MH-1 to MH-2',
      points: [
        [400, 800],
        [760, 800],
      ],
    });
    addLineItems(draft, {
      lines: [
        {
          scopeCode,
          itemNumber: '0010',
          code: '2503.600',
          description: '8" PVC sewer main',
          unit: 'LF',
          ownerQty: 90,
          takeoffQty: 100,
          quantityBasis: 'owner',
          quantitySources: [{ kind: 'measurement', id: measurementId }],
          materialRate: 36.5,
          laborRate: 700,
          productionPerHour: 25,
          equipmentRate: 20.5,
        },
        {
          scopeCode,
          itemNumber: '0020',
          description: '48" manhole',
          unit: 'EA',
          ownerQty: 2,
          subcontractRate: 6450,
        },
        {
          scopeCode: alternateCode,
          itemNumber: '0030',
          description: 'Asphalt trail',
          unit: 'SY',
          ownerQty: 100,
          materialRate: 31,
        },
        ...extraLines,
      ],
    });
    updateEstimate(draft, {
      changes: {
        profitPct: 10,
        inclusions: 'Traffic control\nTesting',
        exclusions: 'Rock excavation',
      },
    });
  });
}

import { buildProject } from '../../tests/support/buildProject';
import { applyCommand } from '../applyCommand';
import {
  addLineItems,
  applyLineRates,
  deleteLineItems,
  duplicateLineItem,
  updateEstimate,
  updateLineItem,
} from './commands';
import { getEstimateTotals, listEstimateSnapshots, listLineItems } from './selectors';
import {
  MAX_AUTOMATIC_SNAPSHOT_COUNT,
  restoreEstimateSnapshot,
  saveEstimateSnapshot,
} from './snapshotCommands';
import { summarizeEstimate } from './summary';

const PIPE = { id: 'pipe', description: 'Pipe', unit: 'LF', takeoffQty: 10, laborRate: 2 };

const buildEstimate = (...lines) => buildProject((draft) => addLineItems(draft, { lines }));
const updatePipe = (project, changes) =>
  applyCommand(project, updateLineItem, { lineItemId: 'pipe', changes });

test('an edit reprices only its own line', () => {
  const project = buildEstimate(PIPE, { ...PIPE, id: 'other' });

  const edited = updatePipe(project, { materialRate: 5 });

  expect(edited.lineItems.pipe.total).toBe(70);
  expect(edited.lineItems.other).toBe(project.lineItems.other);
});

test('a line from an owner schedule stays costed on ownerQty after a partial takeoff', () => {
  const project = buildEstimate({ ...PIPE, takeoffQty: null, ownerQty: 1000 });

  expect(updatePipe(project, { takeoffQty: 300 }).lineItems.pipe.total).toBe(2000);
});

test('a lump sum without a quantity counts once', () => {
  expect(buildEstimate({ ...PIPE, unit: 'LS', takeoffQty: null }).lineItems.pipe).toMatchObject({
    quantityMode: 'lumpSum',
    total: 2,
  });
});

test('setting production asks to confirm the labor rate', () => {
  expect(
    updatePipe(buildEstimate(PIPE), { productionPerHour: 25 }).lineItems.pipe
      .needsLaborConfirmation,
  ).toBe(true);
});

test('a new labor rate confirms its meaning', () => {
  const project = updatePipe(buildEstimate(PIPE), { productionPerHour: 25 });

  expect(updatePipe(project, { laborRate: 700 }).lineItems.pipe.needsLaborConfirmation).toBe(false);
});

test.each([
  [{ productionPerHour: 0 }, 'invalidProduction'],
  [{ description: ' ' }, 'descriptionRequired'],
  [{ wastePct: -1 }, 'negativeValue'],
  [{ takeoffQty: 1e15 }, 'invalidRecord'],
])('%j is rejected with %s', (changes, code) => {
  expect(() => updatePipe(buildEstimate(PIPE), changes)).toThrow(expect.objectContaining({ code }));
});

test('editing an applied rate keeps the original rate and its source', () => {
  const project = applyCommand(buildEstimate(PIPE), applyLineRates, {
    lineItemId: 'pipe',
    rates: { materialRate: 36.5 },
    source: { kind: 'quote', label: 'Q-2291' },
  });

  expect(
    updatePipe(project, { materialRate: 40 }).lineItems.pipe.rateSources.materialRate,
  ).toMatchObject({ originalRate: 36.5, originalUnit: 'LF', label: 'Q-2291' });
});

test('a duplicate is appended with the same total', () => {
  const project = applyCommand(buildEstimate(PIPE), duplicateLineItem, { lineItemId: 'pipe' });

  expect(listLineItems(project)).toMatchObject([
    { order: 1, total: 20 },
    { order: 2, total: 20 },
  ]);
});

test('the summary is reused while the estimate is unchanged', () => {
  const project = buildEstimate(PIPE);

  expect(summarizeEstimate({ ...project, measurements: {} })).toBe(summarizeEstimate(project));
});

describe('snapshots', () => {
  function buildEditedEstimate() {
    return applyCommand(buildEstimate(PIPE), (draft) => {
      saveEstimateSnapshot(draft, { reason: 'named', name: 'First pass' });
      deleteLineItems(draft, { lineItemIds: ['pipe'] });
      addLineItems(draft, {
        lines: [{ description: 'Manhole', takeoffQty: 1, materialRate: 100 }],
      });
      updateEstimate(draft, { changes: { indirectPct: 10 } });
    });
  }

  const restoreLatest = (project) =>
    applyCommand(project, restoreEstimateSnapshot, {
      snapshotId: listEstimateSnapshots(project)[0].id,
    });

  test('restore returns the lines and the markups', () => {
    const restored = restoreLatest(buildEditedEstimate());

    expect(listLineItems(restored)).toMatchObject([PIPE]);
    expect(getEstimateTotals(restored).bidTotal).toBe('20.00');
  });

  test('restore first saves the state that it replaces', () => {
    expect(listEstimateSnapshots(restoreLatest(buildEditedEstimate()))[0]).toMatchObject({
      reason: 'restore',
      bidTotal: '110.00',
    });
  });

  test('ids stay outside json, so that an import can remap them', () => {
    const [snapshot] = listEstimateSnapshots(buildEditedEstimate());

    expect(snapshot.referencedIds).toEqual(['pipe']);
    expect(snapshot.json).not.toContain('"pipe"');
  });

  test('pruning removes only automatic snapshots', () => {
    const project = applyCommand(buildEditedEstimate(), (draft) => {
      for (let index = 0; index <= MAX_AUTOMATIC_SNAPSHOT_COUNT; index += 1)
        saveEstimateSnapshot(draft, { reason: 'export' });
    });

    expect(listEstimateSnapshots(project)).toHaveLength(MAX_AUTOMATIC_SNAPSHOT_COUNT + 1);
    expect(listEstimateSnapshots(project).at(-1).name).toBe('First pass');
  });
});

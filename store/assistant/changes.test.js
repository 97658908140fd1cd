import { createAssistantHarness } from '../../tests/support/createAssistantHarness';
import { addLineItems, updateLineItem } from '../estimate/commands';
import { addCallout } from '../measurements/calloutCommands';
import { addMeasurement, updateMeasurement } from '../measurements/commands';
import { ALL_CATEGORIES, selectExportedRecords } from '../portable/exportContents';
import { remapProject } from '../portable/remapIds';
import { saveVendor } from '../quotes/commands';
import { calibrateSheet } from '../scale/commands';
import { ensureScope } from '../scopes/commands';
import { deleteSheet } from '../sheets/commands';
import { acceptChange, acceptChanges, rejectChanges, undoChange } from './changeActions';
import { inspectChange, listPendingChanges } from './selectors';

// A-101 has 18 px to the foot.
const sheetId = 'A-101';
const TEN_FEET = [
  [0, 0],
  [180, 0],
];
const TWENTY_FEET = [
  [0, 0],
  [360, 0],
];
const STAMPS = {
  sheetId,
  points: [
    [10, 10],
    [20, 20],
  ],
};
const REVIEW_OFF = { aiRequireReview: false };
const NOTE = { sheetId, text: 'Verify', point: [5, 5] };
const SCALE = { sheetId, startPoint: [0, 0], endPoint: [90, 0], distanceFt: 10 };

function populateProject(draft) {
  addMeasurement(draft, { id: 'wall', sheetId, type: 'length', points: TEN_FEET, label: 'Wall' });
  addCallout(draft, NOTE);
  addLineItems(draft, {
    lines: [{ id: 'slab', description: 'Slab', takeoffQty: 10, materialRate: 5 }],
  });
  ensureScope(draft, { name: 'Concrete' });
}

const createHarness = (settings) => createAssistantHarness({ populateProject, settings });
const readContent = ({ listRecords }) =>
  ['sheets', 'measurements', 'callouts', 'lineItems'].map(listRecords);
const formatRows = ({ rows }) =>
  rows.map(
    ({ label, before, after }) => `${label}: ${before === null ? '' : `${before} > `}${after}`,
  );

const EDIT_CASES = [
  ['place_stamps', () => STAMPS, ['Quantity: 2 ea', 'Sheet total, counts: 0 ea > 2 ea']],
  [
    'add_measurement',
    () => ({
      sheetId,
      type: 'area',
      points: [
        [0, 0],
        [180, 0],
        [180, 180],
      ],
    }),
    ['Quantity: 50 sq ft', 'Sheet total, areas: 0 sq ft > 50 sq ft'],
  ],
  [
    'add_measurement',
    () => ({ sheetId, type: 'pipe', points: TEN_FEET, diameterFt: 0.5, groupName: 'Sewer' }),
    ['Group: Sewer', 'Diameter: 6"', 'Quantity: 10.0 ft', 'Sheet total, pipe: 0.0 ft > 10.0 ft'],
  ],
  [
    'edit_measurement',
    () => ({ measurementId: 'wall', points: TWENTY_FEET }),
    ['Quantity: 10.0 ft > 20.0 ft', 'Shape: Redrawn', 'Sheet total, lengths: 10.0 ft > 20.0 ft'],
  ],
  ['add_note', () => ({ ...NOTE, text: 'New', leaderPoint: [50, 50] }), ['Text: New']],
  [
    'edit_note',
    ({ listRecords }) => ({ noteId: listRecords('callouts')[0].id, text: 'Checked' }),
    ['Text: Verify > Checked'],
  ],
  [
    'propose_scale',
    () => SCALE,
    [
      `Scale: 1/4" = 1'-0" > 1/8" = 1'-0"`,
      'From a distance of: 10.0 ft',
      'Sheet total, lengths: 10.0 ft > 20.0 ft',
    ],
  ],
  [
    'edit_estimate_line',
    () => ({ lineItemId: 'slab', materialRate: 7 }),
    ['Material: $5.00 > $7.00', 'Line total: $50.00 > $70.00', 'Bid total: $50.00 > $70.00'],
  ],
];

describe.each(EDIT_CASES)('%s (case %#)', (toolName, buildInput, expectedRows) => {
  test('is summarized, and changes nothing while pending', async () => {
    const harness = await createHarness();
    const contentBefore = readContent(harness);

    const { status, summary } = await harness.callTool(toolName, buildInput(harness));

    expect(status).toBe('pending');
    expect(formatRows(summary)).toEqual(expectedRows);
    expect(readContent(harness)).toEqual(contentBefore);
  });

  test('is restored by undo after acceptance and a reload', async () => {
    const harness = await createHarness();
    const { actions } = harness.projectStore;
    const contentBefore = readContent(harness);
    const { changeId } = await harness.callTool(toolName, buildInput(harness));
    acceptChange(harness.services, { changeId });
    expect(readContent(harness)).not.toEqual(contentBefore);
    const projectId = harness.getProject().info.id;
    await actions.closeProject();
    await actions.openProject(projectId);

    undoChange(harness.services, { changeId });

    expect(readContent(harness)).toEqual(contentBefore);
  });

  test.each([true, false])(
    'is stored once when retried with aiRequireReview %s',
    async (aiRequireReview) => {
      const harness = await createHarness({ aiRequireReview });
      const first = await harness.callTool(toolName, buildInput(harness));

      const second = await harness.callTool(toolName, buildInput(harness));

      expect(second).toMatchObject({ changeId: first.changeId, isRepeat: true });
    },
  );

  test('is refused with live control off', async () => {
    const harness = await createHarness({ aiLiveControl: false });

    const { error } = await harness.callTool(toolName, buildInput(harness));

    expect(error.code).toBe('liveControlOff');
  });
});

test.each([
  ['send_email', {}, 'unknownTool'],
  ['place_stamps', { ...STAMPS, source: 'user' }, 'invalidToolInput'],
  ['place_stamps', { ...STAMPS, points: [[-1, 0]] }, 'pointOutsideSheet'],
  ['place_stamps', { ...STAMPS, sheetId: 'G-001' }, 'sheetNotCalibrated'],
  ['place_stamps', { ...STAMPS, sheetId: 'constructor' }, 'recordNotFound'],
  [
    'add_measurement',
    {
      sheetId,
      type: 'area',
      points: [
        [0, 0],
        [90, 90],
        [90, 0],
        [0, 90],
      ],
    },
    'polygonNotSimple',
  ],
  ['edit_measurement', { measurementId: 'wall', diameterFt: 1 }, 'diameterNeedsPipe'],
  ['edit_measurement', { measurementId: 'wall', label: 'Wall' }, 'editHasNoEffect'],
  ['edit_estimate_line', { lineItemId: 'slab', productionPerHour: 0 }, 'invalidProduction'],
])('%s with %j fails with %s and stores nothing', async (toolName, input, expectedCode) => {
  const { callTool, getProject } = await createHarness();
  const projectBefore = getProject();

  const { error } = await callTool(toolName, input);

  expect(error.code).toBe(expectedCode);
  expect(getProject()).toBe(projectBefore);
});

test('a redelivered callId does not revive a rejected change', async () => {
  const { services, callTool } = await createHarness();
  const { changeId } = await callTool('place_stamps', STAMPS, 'call-1');
  await rejectChanges(services, { changeIds: [changeId] });

  expect(await callTool('place_stamps', STAMPS, 'call-1')).toMatchObject({
    changeId,
    status: 'rejected',
  });
});

test('an identical edit applies again after another edit replaced its value', async () => {
  const { callTool, getProject } = await createHarness(REVIEW_OFF);

  for (const materialRate of [7, 8, 7])
    await callTool('edit_estimate_line', { lineItemId: 'slab', materialRate });

  expect(getProject().lineItems.slab.materialRate).toBe(7);
});

test('500 stamps are one change and one undo step', async () => {
  const { callTool, projectStore, listRecords } = await createHarness(REVIEW_OFF);
  await callTool('place_stamps', {
    sheetId,
    points: Array.from({ length: 500 }, (_, index) => [index, 9]),
  });
  expect(listRecords('aiChanges')).toHaveLength(1);
  expect(listRecords('measurements')[1].computedQty).toBe(500);

  projectStore.actions.undo();

  expect(listRecords('measurements')).toHaveLength(1);
});

test('a change whose target was edited needs confirmation', async () => {
  const { services, callTool, runCommand, listRecords } = await createHarness();
  const { changeId } = await callTool('edit_measurement', {
    measurementId: 'wall',
    label: 'North wall',
  });
  runCommand(updateMeasurement, { measurementId: 'wall', changes: { label: 'South wall' } });

  expect(() => acceptChange(services, { changeId })).toThrow('differs from stateBefore');
  acceptChange(services, { changeId, isConflictConfirmed: true });

  expect(listRecords('measurements')[0].label).toBe('North wall');
});

test('a batch skips an addition whose sheet was recalibrated', async () => {
  const { services, callTool, runCommand } = await createHarness();
  const { changeId } = await callTool('add_measurement', {
    sheetId,
    type: 'length',
    points: TWENTY_FEET,
  });
  runCommand(calibrateSheet, { sheetId, scaleFtPerPx: 1 });

  expect(await acceptChanges(services, { changeIds: [changeId] })).toBe(0);
});

test('a batch does not let its second edit of a target overwrite the first', async () => {
  const { services, callTool, getProject } = await createHarness();
  const first = await callTool('edit_estimate_line', { lineItemId: 'slab', materialRate: 7 });
  const second = await callTool('edit_estimate_line', { lineItemId: 'slab', materialRate: 9 });

  await acceptChanges(services, { changeIds: [first.changeId, second.changeId] });

  expect(getProject().lineItems.slab.materialRate).toBe(7);
});

test('a batch does not overwrite an edit that is made while it is inspected', async () => {
  const { services, callTool, runCommand, getProject } = await createHarness();
  const { changeId } = await callTool('edit_estimate_line', {
    lineItemId: 'slab',
    materialRate: 7,
  });

  const pendingBatch = acceptChanges(services, { changeIds: [changeId] });
  runCommand(updateLineItem, { lineItemId: 'slab', changes: { materialRate: 8 } });
  await pendingBatch;

  expect(getProject().lineItems.slab.materialRate).toBe(8);
});

test('a change on a deleted sheet cannot be accepted', async () => {
  const { services, callTool, runCommand } = await createHarness();
  const { changeId } = await callTool('place_stamps', STAMPS);
  runCommand(deleteSheet, { sheetId });

  expect(() => acceptChange(services, { changeId, isConflictConfirmed: true })).toThrow(
    'deleted or superseded',
  );
});

test('undo does not overwrite a later edit by the user', async () => {
  const { services, callTool, runCommand } = await createHarness(REVIEW_OFF);
  const { changeId } = await callTool('edit_estimate_line', {
    lineItemId: 'slab',
    materialRate: 7,
  });
  runCommand(updateLineItem, { lineItemId: 'slab', changes: { laborRate: 3 } });

  expect(() => undoChange(services, { changeId })).toThrow('differs from stateAfter');
});

test('a pending change targets the new ids in an imported copy', async () => {
  const { callTool, getProject } = await createHarness();
  await callTool('edit_estimate_line', { lineItemId: 'slab', materialRate: 7 });

  const copy = await remapProject(getProject(), new Map());

  const [change] = listPendingChanges(copy);
  expect(change.patch.input.lineItemId).toBe(Object.keys(copy.lineItems)[0]);
  expect(inspectChange(change, copy, { currency: 'USD' })).toMatchObject({
    hasConflict: false,
    error: null,
  });
});

test('an export without the estimate omits changes, which hold prices', async () => {
  const { callTool, getProject } = await createHarness();
  await callTool('edit_estimate_line', { lineItemId: 'slab', materialRate: 7 });

  expect(
    selectExportedRecords(getProject(), { ...ALL_CATEGORIES, estimates: false }).aiChanges,
  ).toEqual({});
});

test('a quote email becomes an unsent draft only on acceptance, and undo deletes it', async () => {
  const { services, callTool, quotes } = await createHarness();
  const listRequests = () => [...quotes.getData().quoteRequests.values()];
  quotes.runCommand(saveVendor, { id: 'vendor', name: 'Ridge Supply' });
  const { changeId } = await callTool('draft_quote_email', {
    vendorId: 'vendor',
    scopeCode: 'Concrete',
    subject: 'Slab\nquote',
    body: 'Please quote.',
  });
  expect(listRequests()).toEqual([]);

  acceptChange(services, { changeId });
  expect(listRequests()).toMatchObject([
    { status: 'draft', sentAt: null, emailSubject: 'Slab quote' },
  ]);

  undoChange(services, { changeId });
  expect(listRequests()).toEqual([]);
});

test.each([
  ['list_projects', {}, { name: 'Mill Creek Shop', isOpen: true }],
  ['list_sheets', {}, { id: 'G-001', scale: 'No scale' }],
  ['list_takeoffs', { sheetId }, { id: 'wall', quantity: 10, unit: 'ft' }],
  ['read_estimate', {}, { id: 'slab', total: 50 }],
  ['read_text', { sheetId, box: [90, 0, 200, 50] }, { text: 'DOOR 2', box: [100, 0, 140, 10] }],
  ['search_text', { query: 'door 2' }, { sheetId: 'G-001', text: 'DOOR 2' }],
])('%s reads with live control off', async (toolName, input, expectedItem) => {
  const { services, callTool } = await createHarness({ aiLiveControl: false });
  const textItems = [1, 2].map((number) => ({
    text: `DOOR ${number}`,
    x: (number - 1) * 100,
    y: 0,
    width: 40,
    height: 10,
  }));
  services.documentEngine.handlers.extractText = () => ({ textItems });

  expect((await callTool(toolName, input)).items[0]).toMatchObject(expectedItem);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { SheetCanvas } from '../../../components/sheetCanvas/SheetCanvas';
import { getBoxCorners } from '../../../lib/geometry/points';
import { addLineItems } from '../../../store/estimate/commands';
import { addGroup } from '../../../store/groups/commands';
import { addMeasurement } from '../../../store/measurements/commands';
import { listSheetMeasurements } from '../../../store/measurements/selectors';
import { buildSampleProject, insertSheet } from '../../../tests/support/buildProject';
import { renderApp } from '../../../tests/support/renderApp';

// Sheet A-101 has 18 px to the foot, so this room is 10 ft square.
const ROOM = {
  id: 'room',
  sheetId: 'A-101',
  type: 'area',
  points: getBoxCorners([180, 180, 360, 360]),
};
const addRoom = (draft, fields) => addMeasurement(draft, { ...ROOM, ...fields });

async function openViewer({ populate, params, settings } = {}) {
  const app = await renderApp({
    project: buildSampleProject(populate),
    route: 'SheetViewer',
    params: { sheetId: 'A-101', ...params },
    settings,
  });
  await screen.findByRole('button', { name: 'Legend' });
  return { ...app, listMeasurements: () => listSheetMeasurements(app.getProject(), 'A-101') };
}

const openRoomEditor = (options) =>
  openViewer({ populate: addRoom, params: { measurementId: 'room' }, ...options });
const getCanvasProps = () => screen.UNSAFE_getByType(SheetCanvas).props;
const pressControl = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

/** Places points as the canvas does: each is snapped first. */
async function placePoints(points) {
  for (const point of points) {
    const { snapPoint, onPlace } = getCanvasProps();
    await act(async () => onPlace(snapPoint(point, 10, null)?.point ?? point));
  }
}

/** The toast sets state when its fade-in ends, which the Jest preset schedules after 16 ms. */
const waitForToastAnimation = () => act(() => new Promise((resolve) => setTimeout(resolve, 32)));

async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

describe('drawing', () => {
  test('every measuring tool is disabled without a scale', async () => {
    await openViewer({ params: { sheetId: 'G-001' } });

    for (const name of ['Length', 'Area', 'Count', 'Pipe run'])
      expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('a point that makes an area cross itself is refused with the reason', async () => {
    await openViewer();
    await pressControl('Area');

    await placePoints([
      [0, 0],
      [180, 180],
      [180, 0],
      [0, 180],
    ]);

    await waitForToastAnimation();

    expect(screen.getByText('An area can’t cross itself.')).toBeOnTheScreen();
    expect(screen.getByTestId('live-quantity')).toHaveTextContent('50 sq ft');
  });

  test('Redo restores the point that Undo removed', async () => {
    await openViewer();
    await pressControl('Length');
    await placePoints([
      [0, 0],
      [180, 0],
      [180, 90],
    ]);

    await pressControl('Undo');
    expect(screen.getByTestId('live-quantity')).toHaveTextContent('10.0 ft');
    await pressControl('Redo');
    expect(screen.getByTestId('live-quantity')).toHaveTextContent('15.0 ft');
  });

  test('with Snap off, a point ignores the measurement beside it', async () => {
    const { listMeasurements } = await openViewer({ populate: addRoom });
    await pressControl('Length');

    await placePoints([[183, 184]]);
    await pressControl('Snap', 'switch');
    await placePoints([[363, 184]]);
    await pressControl('Done');

    expect(listMeasurements()[1].points).toEqual([
      [180, 180],
      [363, 184],
    ]);
  });

  test('changing the tool saves a complete shape', async () => {
    const { listMeasurements } = await openViewer();
    await pressControl('Count');
    await placePoints([
      [10, 10],
      [50, 50],
    ]);

    await pressControl('Length');

    expect(listMeasurements()).toMatchObject([{ type: 'count', computedQty: 2 }]);
  });

  test('a saved quantity is not shown under another group', async () => {
    await openViewer({ populate: (draft) => addGroup(draft, { name: 'Doors' }) });
    await pressControl('Count');
    await placePoints([[10, 10]]);
    await pressControl('Done');

    await pressControl('Group: No group');
    await pressControl('Doors', 'radio');

    expect(screen.getByTestId('live-quantity')).toHaveTextContent('0 ea');
  });

  test('Undo leaves an edit of the estimate alone', async () => {
    const { projectStore } = await openViewer();
    await act(async () =>
      projectStore.actions.runCommand(addLineItems, {
        lines: [{ description: 'Mobilization', unit: 'LS' }],
      }),
    );

    await pressControl('Length');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

describe('the editor', () => {
  test('a metric override is stored in square feet', async () => {
    const { listMeasurements } = await openRoomEditor({ settings: { units: 'metric' } });

    await fillField('Quantity override', '10');

    expect(listMeasurements()[0].manualQty).toBeCloseTo(107.639, 3);
  });

  test('Reviewed first saves the label being typed', async () => {
    const { listMeasurements } = await openRoomEditor();
    fireEvent.changeText(screen.getByLabelText('Label'), 'Office');

    await pressControl('Reviewed', 'checkbox');

    expect(listMeasurements()).toMatchObject([{ label: 'Office', reviewedAt: expect.any(String) }]);
  });

  test('a cutout returns to the editor with the net area', async () => {
    await openRoomEditor();
    await pressControl('Cutout');
    await pressControl('Rectangle', 'switch');

    await placePoints([
      [216, 216],
      [306, 306],
    ]);

    expect(await screen.findByRole('heading', { name: '75 sq ft' })).toBeOnTheScreen();
  });

  test('a tapped vertex can be deleted', async () => {
    const { listMeasurements } = await openRoomEditor();
    await pressControl('Edit points');
    await act(async () => getCanvasProps().onTap([358, 358], 10));

    await pressControl('Delete point');

    expect(listMeasurements()[0].computedQty).toBeCloseTo(50, 9);
  });

  test('a superseded sheet has no fields, handles or tools', async () => {
    await openRoomEditor({
      populate(draft) {
        addRoom(draft);
        insertSheet(draft, { id: 'reissued', name: 'A-101', supersedesSheetId: 'A-101' });
      },
    });

    expect(screen.getByRole('heading', { name: '100 sq ft' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Label')).toBeNull();
    expect(getCanvasProps().handles).toBeUndefined();
    expect(screen.getByRole('button', { name: 'Length', hidden: true })).toBeDisabled();
  });
});

test('hiding a group in the legend removes it from the canvas', async () => {
  await openViewer({
    populate: (draft) => addRoom(draft, { groupId: addGroup(draft, { name: 'Carpet' }) }),
  });
  expect(getCanvasProps().scene.shapes).toHaveLength(1);
  await pressControl('Legend');

  await pressControl('Hide Carpet');

  expect(getCanvasProps().scene.shapes).toEqual([]);
});

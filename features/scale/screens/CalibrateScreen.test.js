import { act, fireEvent, screen } from '@testing-library/react-native';
import { SheetCanvas } from '../../../components/sheetCanvas/SheetCanvas';
import { AppError } from '../../../lib/AppError';
import { addMeasurement } from '../../../store/measurements/commands';
import { EMPTY_ANALYSIS } from '../../../store/scale/analyzeSheet';
import { buildProject, insertSheet } from '../../../tests/support/buildProject';
import { createTestServices, renderApp } from '../../../tests/support/renderApp';

const ZOOMED_IN_TOLERANCE_PX = 0.5;
const ZOOMED_OUT_TOLERANCE_PX = 130;
const PRINTED_ANALYSIS = { ...EMPTY_ANALYSIS, printedScales: [{ scaleFtPerPx: 1 / 18 }] };

async function openCalibrate({
  sheetFields,
  analyzeScale = () => PRINTED_ANALYSIS,
  populate,
} = {}) {
  const services = createTestServices();
  services.documentEngine.handlers.analyzeScale = analyzeScale;
  const project = buildProject((draft) => {
    insertSheet(draft, { name: 'A-1', ...sheetFields });
    populate?.(draft);
  });
  const { getProject } = await renderApp({
    services,
    project,
    route: 'Calibrate',
    params: { sheetId: 'A-1' },
  });
  return () => getProject().sheets['A-1'];
}

async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

function placePoints(points, tolerancePx = ZOOMED_IN_TOLERANCE_PX) {
  for (const point of points)
    act(() => screen.UNSAFE_getByType(SheetCanvas).props.onPlace(point, tolerancePx));
}

function enterSpan(start, end, distanceText, tolerancePx) {
  placePoints([start, end], tolerancePx);
  fireEvent.changeText(screen.getByLabelText('Distance'), distanceText);
}

test('skipping the check on a full-size sheet leaves the scale not checked', async () => {
  const getSheet = await openCalibrate();

  await pressControl('Skip check');

  expect(getSheet()).toMatchObject({ scaleFtPerPx: 1 / 18, scaleCheckedAt: null });
});

test('the check cannot be skipped on an 11 × 17 page', async () => {
  await openCalibrate({ sheetFields: { widthPx: 1224, heightPx: 792 } });

  await screen.findByText(/usually a reduced print/);

  expect(screen.queryByRole('button', { name: 'Skip check' })).toBeNull();
});

test('a two-tap check within 1% keeps the exact printed scale', async () => {
  const getSheet = await openCalibrate();
  await pressControl('Check with two taps');

  enterSpan([0, 0], [361, 0], `20'`);
  await pressControl('Use this scale');

  expect(getSheet()).toMatchObject({ scaleFtPerPx: 1 / 18, scaleCheckedAt: expect.any(String) });
});

test('a scale from zoomed-out taps is set only after each end is inspected', async () => {
  const getSheet = await openCalibrate();
  await pressControl('Two points', 'radio');
  enterSpan([0, 0], [1417, 0], '400', ZOOMED_OUT_TOLERANCE_PX);

  await pressControl('Check the ends');
  await pressControl('Check the other end');
  placePoints([[1440, 0]], 12);
  await pressControl('Set scale');

  expect(getSheet().scaleFtPerPx).toBeCloseTo(20 / 72, 9);
});

test('zoomed-out taps cannot replace the printed scale', async () => {
  await openCalibrate();
  await pressControl('Check with two taps');

  enterSpan([0, 0], [366, 0], `20'`, ZOOMED_OUT_TOLERANCE_PX);

  expect(screen.getByRole('button', { name: 'Check the ends' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Use measured scale' })).toBeNull();
});

test('zoomed-out taps that agree with the printed scale need no inspection', async () => {
  await openCalibrate();
  await pressControl('Check with two taps');

  enterSpan([0, 0], [361, 0], `20'`, ZOOMED_OUT_TOLERANCE_PX);

  expect(screen.getByRole('button', { name: 'Use this scale' })).toBeTruthy();
});

test('a distance of 0 shows an error and changes nothing', async () => {
  const getSheet = await openCalibrate();
  await pressControl('Two points', 'radio');

  enterSpan([0, 0], [100, 0], '0');
  await pressControl('Set scale');

  expect(screen.getByText('Enter a distance greater than 0.')).toBeTruthy();
  expect(getSheet().scaleFtPerPx).toBeNull();
});

test('two points still calibrate a sheet that could not be analyzed', async () => {
  const analyzeScale = () =>
    Promise.reject(new AppError('engineTimeout', 'analyzeScale timed out'));
  const getSheet = await openCalibrate({ analyzeScale });
  await screen.findByText('This sheet took too long to read. Try again.');
  await pressControl('Two points', 'radio');

  enterSpan([0, 0], [100, 0], '3.048');
  await pressControl('m', 'radio');
  await pressControl('Set scale');

  expect(getSheet().scaleFtPerPx).toBeCloseTo(0.1, 9);
});

test('a scan whose directions differ by over 1% reports it and stays not checked', async () => {
  const getSheet = await openCalibrate({ sheetFields: { kind: 'image' } });
  enterSpan([0, 0], [100, 0], '10');
  await pressControl('Set scale');

  enterSpan([0, 0], [0, 103], '10');
  expect(screen.getByText(/differ by 3%/)).toBeTruthy();
  await pressControl('Use anyway');

  expect(getSheet()).toMatchObject({ scaleFtPerPx: 0.1, scaleCheckedAt: null });
});

test('a region that cuts a takeoff cannot be confirmed', async () => {
  const populate = (draft) =>
    addMeasurement(draft, {
      sheetId: 'A-1',
      type: 'length',
      points: [
        [0, 150],
        [500, 150],
      ],
    });
  await openCalibrate({ sheetFields: { scaleFtPerPx: 1 / 18 }, populate });
  await pressControl('Regions', 'radio');
  await pressControl('Add region');

  placePoints([
    [100, 100],
    [200, 200],
  ]);

  expect(screen.getByText(/edge cuts 1 takeoff/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Confirm 1 region' })).toBeDisabled();
});

test('going back asks before it discards an added region', async () => {
  await openCalibrate({ sheetFields: { scaleFtPerPx: 1 / 18 } });
  await pressControl('Regions', 'radio');
  await pressControl('Add region');
  placePoints([
    [100, 100],
    [200, 200],
  ]);

  await pressControl('Back');

  expect(await screen.findByText('Discard region changes?')).toBeTruthy();
});

import { setTimeout } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addLineItems } from '../../../store/estimate/commands';
import { getBidForm, getEstimate, listLineItems } from '../../../store/estimate/selectors';
import { saveEstimateSnapshot } from '../../../store/estimate/snapshotCommands';
import { addMeasurement } from '../../../store/measurements/commands';
import { buildProject, buildSampleProject } from '../../../tests/support/buildProject';
import { buildRunPoints } from '../../../tests/support/buildSewerEstimate';
import { renderApp } from '../../../tests/support/renderApp';

/** Longer than the timers from which a transition and a list's first layout set state. */
const TRANSITION_MS = 50;
const PIPE = { id: 'pipe', description: 'Pipe', unit: 'LF', takeoffQty: 10, laborRate: 2 };

const buildEstimate = (...lines) => buildProject((draft) => addLineItems(draft, { lines }));
const pressButton = (name) => pressRole('button', name);
const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function pressRole(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
  await act(() => setTimeout(TRANSITION_MS));
}

async function renderEstimateTab(project) {
  const app = await renderApp({ project });
  await pressRole('tab', 'Estimate');
  return app;
}

test('an inline quantity edit changes the bid total', async () => {
  await renderEstimateTab(buildEstimate(PIPE));

  await pressButton('Edit quantity of Pipe');
  await typeText('Takeoff quantity', '1,250');
  await pressButton('Done editing quantity');

  expect(screen.getByTestId('bid-total')).toHaveTextContent('$2,500.00');
});

test('a typed owner item is costed on the owner quantity, and the item number advances', async () => {
  const { getProject } = await renderApp({
    project: buildProject(),
    route: 'NewLine',
    params: { isOwnerItem: true },
  });

  await typeText('Item number', '009');
  await typeText('Description', 'Curb');
  await typeText('Owner quantity', '742');
  await typeText('Unit', 'lin ft');
  await pressButton('Add and next');

  expect(listLineItems(getProject())).toMatchObject([
    { ownerQty: 742, unit: 'LF', quantityBasis: 'owner' },
  ]);
  expect(screen.getByLabelText('Item number')).toHaveDisplayValue('010');
});

/** Opens the line list of the 100 ft takeoff "Curb", in an estimate of ownerItem alone. */
async function renderLineChoice(ownerItem) {
  const project = buildSampleProject((draft) => {
    addMeasurement(draft, {
      sheetId: 'C-301',
      type: 'length',
      label: 'Curb',
      points: buildRunPoints(100, 600),
    });
    addLineItems(draft, { lines: [{ description: 'Concrete curb', ownerQty: 90, ...ownerItem }] });
  });
  const app = await renderApp({ project, route: 'AddTakeoffLines' });
  await pressButton('Link Curb to a line');
  return app;
}

test('one tap links a takeoff to an owner item in a matching unit', async () => {
  const { getProject } = await renderLineChoice({ unit: 'LF' });

  await pressButton(/Concrete curb/);

  expect(listLineItems(getProject())).toMatchObject([{ ownerQty: 90, takeoffQty: 100 }]);
});

test('a typed quantity is not replaced before its link is confirmed', async () => {
  const { getProject } = await renderLineChoice({ unit: 'LF', takeoffQty: 95 });

  await pressButton(/Concrete curb/);

  expect(await screen.findByText('Quantity from takeoffs')).toBeOnTheScreen();
  expect(listLineItems(getProject())).toMatchObject([{ takeoffQty: 95 }]);
});

test('a formula that changes the unit of an owner item shows a warning', async () => {
  await renderLineChoice({ unit: 'EA' });
  await pressButton(/Concrete curb/);

  await pressButton('Formula');
  await pressButton('Formula: None');
  await pressRole('radio', 'Length × height');

  expect(screen.getByText(/The owner’s 90 EA would be bid as 90 SF/)).toBeOnTheScreen();
});

test('a lump sum offers no link to takeoffs', async () => {
  const project = buildEstimate({ id: 'sum', description: 'Bond', unit: 'LS', ownerQty: 1 });
  await renderApp({ project, route: 'LineEditor', params: { lineItemId: 'sum' } });

  expect(await screen.findByText('Rates')).toBeOnTheScreen();
  expect(screen.queryByText('Link takeoffs')).toBeNull();
});

test('leaving a half-typed line asks first', async () => {
  await renderEstimateTab(buildProject());
  await pressButton(/Add a line/);

  await typeText('Description', 'Curb');
  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a production rate asks to confirm the labor rate as hourly', async () => {
  await renderApp({
    project: buildEstimate(PIPE),
    route: 'LineEditor',
    params: { lineItemId: 'pipe' },
  });

  await typeText('Production', '25');
  await act(async () => fireEvent(screen.getByLabelText('Production'), 'blur'));

  expect(screen.getByText(/Labor now means \$2.00 per hour/)).toBeOnTheScreen();
});

test('"Use my takeoff" costs the line on its takeoff', async () => {
  const project = buildEstimate({ ...PIPE, ownerQty: 100, quantityBasis: 'owner' });
  const { getProject } = await renderApp({
    project,
    route: 'LineEditor',
    params: { lineItemId: 'pipe' },
  });

  await pressButton('Use my takeoff');

  expect(getProject().lineItems.pipe.total).toBe(20);
});

test('accepting an owner difference clears its check', async () => {
  await renderEstimateTab(buildEstimate({ ...PIPE, ownerQty: 8 }));
  await pressRole('tab', 'Checks');
  await pressButton(/Owner 8 LF/);

  await pressButton('Mark checked');
  await pressButton('Done');

  expect(await screen.findByText('7 of 7 checks done')).toBeOnTheScreen();
});

test('the bid form moves its difference into the chosen lump sum', async () => {
  const { getProject } = await renderEstimateTab(
    buildEstimate(
      { ...PIPE, takeoffQty: 3000, laborRate: 100, productionPerHour: 30 },
      { description: 'Mobilization', unit: 'LS', laborRate: 500 },
    ),
  );
  await pressRole('tab', 'Bid form');
  expect(await screen.findByText('The form is $10.00 below the estimate.')).toBeOnTheScreen();

  await pressButton('Move difference to: No item');
  await pressRole('radio', /Mobilization/);

  expect(getBidForm(getProject()).rows[1].unitPrice).toBe('510.00');
});

test('History compares a snapshot with the current estimate and restores it', async () => {
  const project = buildProject((draft) => {
    addLineItems(draft, { lines: [PIPE] });
    saveEstimateSnapshot(draft, { reason: 'named', name: 'First pass' });
    addLineItems(draft, { lines: [{ description: 'Manhole' }] });
  });
  const { getProject } = await renderEstimateTab(project);

  await pressButton('History');
  await pressButton(/^First pass/);
  expect(await screen.findByText('Added')).toBeOnTheScreen();
  await pressButton('Restore “First pass”');

  expect(listLineItems(getProject())).toMatchObject([{ id: 'pipe' }]);
});

test('an itemized indirect cost is added to the bid total', async () => {
  await renderEstimateTab(buildEstimate(PIPE));
  await pressRole('tab', 'Markups');

  await pressButton(/Add an indirect cost/);
  await typeText('Name', 'Permits');
  await typeText('Amount', '1,200');
  await pressButton('Save');

  expect(screen.getByTestId('bid-total')).toHaveTextContent('$1,220.00');
});

test('an external document is added to the estimate', async () => {
  const { getProject } = await renderApp({
    project: buildEstimate(PIPE),
    route: 'ExternalDocuments',
  });

  await pressButton('Add a document');
  await typeText('Name, link or location', 'Soils report');
  await pressButton('Add');

  expect(getEstimate(getProject()).externalDocRefs).toEqual(['Soils report']);
});

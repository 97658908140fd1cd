import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addLineItems } from '../../store/estimate/commands';
import { getStore } from '../../store/getStore';
import { addReply, createDraftRequests, saveVendor } from '../../store/quotes/commands';
import { createQuoteStore } from '../../store/quotes/createQuoteStore';
import { ensureScope } from '../../store/scopes/commands';
import { buildProject } from '../../tests/support/buildProject';
import { buildSewerProject, SEWER_SCOPE } from '../../tests/support/buildQuotes';
import { waitForState } from '../../tests/support/createQuoteServices';
import { createTestServices, renderApp } from '../../tests/support/renderApp';

/** The asynchronous act also covers the save that follows an edit. */
async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Renders the app with one draft request for projectInfo, which defaults to the open project. */
async function renderWithRequest(route, { projectInfo, replyFields } = {}) {
  const services = createTestServices();
  const project = buildSewerProject();
  const store = getStore(services, createQuoteStore);
  await waitForState(store, (state) => state.isLoaded);
  const { runCommand } = store.actions;
  const vendorIds = runCommand(saveVendor, {
    name: 'Valley Pipe',
    contactEmail: 'quotes@example.com',
  }).ids;
  const [requestId] = runCommand(createDraftRequests, {
    projectInfo: projectInfo ?? project.info,
    scope: SEWER_SCOPE,
    vendorIds,
  }).ids;
  if (replyFields) runCommand(addReply, { requestId, receivedAt: '2027-01-06', ...replyFields });
  return renderApp({
    services,
    project,
    route,
    params: { requestId, scopeCode: SEWER_SCOPE.code },
  });
}

test('a request names its project on a device that lacks the project', async () => {
  await renderWithRequest('QuoteRequest', {
    projectInfo: { id: 'absent', name: 'Fire Station 6' },
  });

  expect(await screen.findByText(/Fire Station 6 isn’t on this phone/)).toBeOnTheScreen();
});

test('Send is disabled without an account', async () => {
  await renderWithRequest('QuoteEmail');

  expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Sending email needs an account.')).toBeOnTheScreen();
});

test('leaving a typed reply asks first', async () => {
  const { navigationRef } = await renderWithRequest('QuoteReply');
  fireEvent.changeText(await screen.findByLabelText('Total price'), '500');

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText('Discard this reply?')).toBeOnTheScreen();
});

test('a lump sum is used as a subcontract from the comparison', async () => {
  const { getProject } = await renderWithRequest('CompareQuotes', {
    replyFields: { price: 125_375 },
  });

  await pressButton('Use Valley Pipe in estimate');
  fireEvent.press((await screen.findAllByRole('radio', { name: 'Subcontract' })).at(-1));
  await pressButton('Use these rates');

  expect(getProject().lineItems.main).toMatchObject({ subcontractRate: 67.25, materialRate: 0 });
});

test('without an account the draft opens in the mail app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderWithRequest('QuoteEmail');

  await pressButton(/Open in your mail app/);

  expect(openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/^mailto:quotes@example\.com\?subject=Quote/),
  );
});

test('a new request starts on the project’s only scope', async () => {
  await renderApp({ project: buildSewerProject(), route: 'NewQuoteRequest' });

  expect(await screen.findByRole('button', { name: 'Scope: Sanitary sewer' })).toBeOnTheScreen();
});

test('a line with no scope is added to the scope of a new request', async () => {
  const project = buildProject((draft) => {
    ensureScope(draft, SEWER_SCOPE);
    addLineItems(draft, { lines: [{ id: 'main', description: 'PVC main', unit: 'LF' }] });
  });
  const { getProject } = await renderApp({ project, route: 'NewQuoteRequest' });

  await pressButton('Add lines');
  await pressButton('Select all');
  await pressButton('Add 1 line');

  expect(getProject().lineItems.main.scopeCode).toBe(SEWER_SCOPE.code);
});

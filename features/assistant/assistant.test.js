import { act, fireEvent, screen } from '@testing-library/react-native';
import { executeToolCall } from '../../store/assistant/executeToolCall';
import { listAllRecords } from '../../store/records';
import { buildSampleProject } from '../../tests/support/buildProject';
import { createTestServices, renderApp } from '../../tests/support/renderApp';

function proposeStamps(services, label) {
  const call = {
    callId: label,
    toolName: 'place_stamps',
    input: { sheetId: 'A-101', points: [[10, 10]], label },
  };
  return act(() => executeToolCall(services, call, { onChange: () => {} }));
}

test('an unpaired app shows the assistant as off and creates no client', async () => {
  const services = { ...createTestServices(), createCompanionClient: jest.fn() };

  await renderApp({ services, project: buildSampleProject(), route: 'Assistant' });

  expect(await screen.findByText('The assistant is off')).toBeTruthy();
  expect(services.createCompanionClient).not.toHaveBeenCalled();
});

test('a batch accepts only the selected changes', async () => {
  const { services, getProject } = await renderApp({
    project: buildSampleProject(),
    route: 'AiChanges',
  });
  await proposeStamps(services, 'Doors');
  await proposeStamps(services, 'Windows');

  fireEvent.press((await screen.findAllByRole('checkbox'))[1]);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Accept 1' })));
  await screen.findByText('1 edit accepted.');

  expect(listAllRecords(getProject(), 'measurements')).toMatchObject([{ label: 'Windows' }]);
});

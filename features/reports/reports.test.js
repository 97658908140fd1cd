import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listEstimateSnapshots } from '../../store/estimate/selectors';
import { buildReportProject } from '../../tests/support/buildReportProject';
import { renderApp } from '../../tests/support/renderApp';

async function shareReport(buttonName) {
  const app = await renderApp({ project: buildReportProject(), route: 'Reports' });
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  await waitFor(() => expect(app.services.sharing.sharedFiles).toHaveLength(1));
  return app;
}

test('the bid is handed to the share sheet as a PDF', async () => {
  const { services } = await shareReport('Share customer’s bid as PDF');

  expect(services.sharing.sharedFiles[0]).toEqual({
    fileName: 'Bid proposal - Mill Creek Shop.pdf',
    html: expect.stringContaining('$22,605.00'),
  });
});

test('an export writes a snapshot', async () => {
  const { getProject } = await shareReport('Share cost report as CSV');

  expect(listEstimateSnapshots(getProject())).toMatchObject([
    { reason: 'export', name: 'Cost report CSV' },
  ]);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppError } from '../../lib/AppError';
import { renderApp } from '../../tests/support/renderApp';

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('a rate that is added shows in the list', async () => {
  await renderApp({ route: 'Codebook' });

  await pressButton('Add rate');
  typeText('Description', 'Bedding stone');
  typeText('Unit', 'tons');
  typeText('Rate', '28.75');
  await pressButton('Save');

  expect(await screen.findByText('$28.75')).toBeTruthy();
  expect(screen.getByText('per TON')).toBeTruthy();
});

test('a rate without a unit is refused beside its field', async () => {
  await renderApp({ route: 'Codebook' });

  await pressButton('Add rate');
  typeText('Description', 'Bedding stone');
  await pressButton('Save');

  expect(await screen.findByText('Enter a unit, such as LF, SY or HR.')).toBeTruthy();
});

test('a UTF-16 price book is read with the phone’s text decoder', async () => {
  const { services } = await renderApp({ route: 'CodebookImport' });
  services.filePicker.queueFile(
    'rates.txt',
    Uint8Array.from(Buffer.from('\uFEFFDescription\tUnit\tRate\n1½ inch copper\tLF\t9', 'utf16le')),
  );

  await pressButton('Choose a file');

  expect(await screen.findByText('1½ inch copper')).toBeTruthy();
});

test('a workbook that crashes the engine is refused as too large', async () => {
  const { services } = await renderApp({ route: 'CodebookImport' });
  jest
    .spyOn(services.documentEngine, 'request')
    .mockRejectedValue(new AppError('engineCrashed', 'worker ended'));
  services.filePicker.queueFile('rates.xlsx', Uint8Array.from(Buffer.from('PK\x03\x04')));

  await pressButton('Choose a file');

  expect(await screen.findByText(/This workbook holds too much/)).toBeTruthy();
});

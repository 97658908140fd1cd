import { File } from 'expo-file-system';
import { createAssistantServices } from './createAssistantServices';

const createClient = () =>
  createAssistantServices().createCompanionClient({
    address: 'http://localhost:8765',
    token: 'token',
  });

afterEach(() => jest.restoreAllMocks());

test('a plan is downloaded natively with the token, and release deletes it', async () => {
  const downloadSpy = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (url, file) => file.create({ intermediates: true }));

  const { uri, release } = await createClient().downloadPlan('call-1');

  expect(downloadSpy).toHaveBeenCalledWith(
    'http://localhost:8765/app/plan?callId=call-1',
    expect.any(File),
    { headers: { Authorization: 'Bearer token' } },
  );
  expect(new File(uri).exists).toBe(true);
  release();
  expect(new File(uri).exists).toBe(false);
});

test('a failed download leaves no partial file', async () => {
  const downloadSpy = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (url, file) => {
      file.create({ intermediates: true });
      throw new Error('connection reset');
    });

  await expect(createClient().downloadPlan('call-1')).rejects.toMatchObject({
    code: 'planDownloadFailed',
  });

  expect(downloadSpy.mock.calls[0][1].exists).toBe(false);
});

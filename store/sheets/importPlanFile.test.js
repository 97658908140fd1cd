import { MAX_PLAN_FILE_BYTES } from '../../constants/limits';
import { createMemoryServices } from '../../dev/fakes/createMemoryServices';
import { AppError } from '../../lib/AppError';
import { importPlanFile } from './importPlanFile';

const PAGES = [{ widthPx: 100, heightPx: 50 }];
const onStored = (file) => file;

async function pickFile(name) {
  const services = createMemoryServices();
  services.filePicker.queueFile(name, new Uint8Array(4));
  const [file] = await services.filePicker.pickDocuments();
  return { services, file };
}

test('an unreadable file leaves nothing in storage', async () => {
  const { services, file } = await pickFile('plans.pdf');
  services.documentEngine.handlers.openDocument = () =>
    Promise.reject(new AppError('unreadableFile', 'corrupt'));

  await expect(importPlanFile(services, file, { onStored })).rejects.toMatchObject({
    code: 'unreadableFile',
  });

  expect([...(await services.fileStore.list()), ...services.keyValueStore.values]).toEqual([]);
});

test('a file over the size limit is refused before it is copied', async () => {
  const { services, file } = await pickFile('plans.pdf');
  const put = jest.spyOn(services.fileStore, 'put');

  await expect(
    importPlanFile(services, { ...file, size: MAX_PLAN_FILE_BYTES + 1 }, { onStored }),
  ).rejects.toMatchObject({ code: 'planTooLarge' });

  expect(put).not.toHaveBeenCalled();
});

test('a wrong password is asked for again', async () => {
  const { services, file } = await pickFile('plans.pdf');
  services.documentEngine.handlers.openDocument = ({ source }) =>
    source.password === 'right'
      ? { pages: PAGES }
      : Promise.reject(new AppError('passwordRequired', 'locked'));
  const requestPassword = async ({ isRetry }) => (isRetry ? 'right' : 'wrong');

  expect((await importPlanFile(services, file, { requestPassword, onStored })).pages).toEqual(
    PAGES,
  );
});

test('a HEIC photo is stored as a JPEG', async () => {
  const { services, file } = await pickFile('IMG_0001.HEIC');
  services.bytesByUri.set('memory://converted', Uint8Array.of(0xff, 0xd8));
  services.imageConverter.convertToJpeg = async () => 'memory://converted';

  const { fileUri } = await importPlanFile(services, file, { onStored });

  expect(await services.fileStore.get(fileUri)).toEqual(Uint8Array.of(0xff, 0xd8));
});

test('a refused read is reported as denied access', async () => {
  const { services, file } = await pickFile('plans.pdf');
  services.fileStore.put = () => Promise.reject(new Error("Missing 'READ' permission"));

  await expect(importPlanFile(services, file, { onStored })).rejects.toMatchObject({
    code: 'accessDenied',
  });
});

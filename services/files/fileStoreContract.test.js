import { Buffer } from 'node:buffer';
import { Directory, Paths } from 'expo-file-system';
import { createMemoryFileStore } from '../../dev/fakes/createMemoryFileStore';
import { createId } from '../../lib/createId';
import { createFileStore } from './createFileStore';
import { createTileCache } from './createTileCache';

// jest-expo replaces expo-file-system's native module with the mock that the package ships.
function createDeviceFileStore() {
  return createFileStore(
    new Directory(Paths.document, createId()),
    new Directory(Paths.cache, 'staging'),
  );
}

describe.each([
  ['the memory FileStore', createMemoryFileStore],
  ['the device FileStore', createDeviceFileStore],
])('%s', (_, createStore) => {
  let fileStore;
  const readBytes = async (key) => [...(await fileStore.get(key))];
  const listKeys = async (directoryKey) =>
    (await fileStore.list(directoryKey)).map(({ key }) => key).sort();

  beforeEach(async () => {
    fileStore = createStore();
    await fileStore.put('sources/plan.pdf', { bytes: Uint8Array.of(1, 2, 3) });
  });

  test.each([
    ['bytes', { bytes: Uint8Array.of(0, 255) }, [0, 255]],
    ['text', { text: '½' }, [0xc2, 0xbd]],
    ['empty text', { text: '' }, []],
    ['base64', { base64: 'AP8=' }, [0, 255]],
  ])('stores %s', async (__, content, expectedBytes) => {
    await fileStore.put('a/b/file.bin', content);
    expect(await readBytes('a/b/file.bin')).toEqual(expectedBytes);
  });

  test.each([
    ['bytes', (buffer) => ({ bytes: new Uint8Array(buffer) })],
    ['text', (buffer) => ({ text: buffer.toString() })],
    ['base64', (buffer) => ({ base64: buffer.toString('base64') })],
  ])('stores %s that span several chunks', async (__, toContent) => {
    const expectedBuffer = Buffer.from('a📐'.repeat(400_000));
    await fileStore.put('large.bin', toContent(expectedBuffer));
    expect(expectedBuffer.equals(Buffer.from(await fileStore.get('large.bin')))).toBe(true);
  });

  test('a copy from a URI outlives its source', async () => {
    await fileStore.put('sources/copy.pdf', {
      sourceUri: await fileStore.getUri('sources/plan.pdf'),
    });
    await fileStore.delete('sources/plan.pdf');
    expect(await readBytes('sources/copy.pdf')).toEqual([1, 2, 3]);
  });

  test('put replaces a file', async () => {
    await fileStore.put('sources/plan.pdf', { bytes: Uint8Array.of(9) });
    expect(await readBytes('sources/plan.pdf')).toEqual([9]);
  });

  test('a failed put keeps the previous content', async () => {
    const sourceUri = `${await fileStore.getUri('sources/plan.pdf')}.absent`;
    await expect(fileStore.put('sources/plan.pdf', { sourceUri })).rejects.toThrow();
    expect(await readBytes('sources/plan.pdf')).toEqual([1, 2, 3]);
  });

  test('a deleted key has no content and no URI', async () => {
    await fileStore.delete('sources/plan.pdf');
    expect([
      await fileStore.get('sources/plan.pdf'),
      await fileStore.getUri('sources/plan.pdf'),
    ]).toEqual([null, null]);
  });

  test('deleting an absent key changes nothing', async () => {
    await fileStore.delete('sources/absent.pdf');
    expect(await listKeys()).toEqual(['sources/plan.pdf']);
  });

  test('list gives the size and modification time', async () => {
    expect(await fileStore.list()).toEqual([
      { key: 'sources/plan.pdf', size: 3, modifiedAt: expect.any(Number) },
    ]);
  });

  test('list covers a directory’s descendants, and no directory that shares its prefix', async () => {
    await fileStore.put('sources/nested/file.pdf', { text: 'a' });
    await fileStore.put('sources2/file.pdf', { text: 'a' });
    expect(await listKeys('sources')).toEqual(['sources/nested/file.pdf', 'sources/plan.pdf']);
  });

  test('an absent directory lists as empty', async () => {
    expect(await listKeys('absent')).toEqual([]);
  });

  test('a tile cache over it evicts the oldest file once it is over its limit', async () => {
    await fileStore.put('tiles/newer.png', { text: 'ab' });
    await createTileCache(fileStore, 4).put('tiles/newest.png', { text: 'a' });
    expect(await listKeys()).toEqual(['tiles/newer.png', 'tiles/newest.png']);
  });
});

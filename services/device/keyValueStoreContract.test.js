import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { createMemoryKeyValueStore } from '../../dev/fakes/createMemoryKeyValueStore';

describe.each([
  ['the memory store', createMemoryKeyValueStore()],
  ['AsyncStorage', AsyncStorage],
])('%s', (_, store) => {
  beforeEach(() =>
    store.multiSet([
      ['a', '1'],
      ['b', '2'],
    ]),
  );

  test('multiGet pairs each key with its value, or with null', async () => {
    expect(await store.multiGet(['b', 'absent'])).toEqual([
      ['b', '2'],
      ['absent', null],
    ]);
  });

  test('setItem replaces a value', async () => {
    await store.setItem('a', '3');

    expect(await store.getItem('a')).toBe('3');
  });

  test('multiRemove leaves the other keys', async () => {
    await store.multiRemove(['a']);

    expect(await store.getAllKeys()).toEqual(['b']);
  });
});

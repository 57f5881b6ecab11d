import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueryClient, persistQueryCache } from './query-cache';

/** Caches one query per value, the last as the newest, and resolves once the cache is stored. */
async function storeQueries(values) {
  const queryClient = createQueryClient(jest.fn());
  const stopStoring = await persistQueryCache(queryClient, 'user-1');
  values.forEach((value, index) => queryClient.setQueryData([index], value, { updatedAt: index + 1 }));
  await jest.runAllTimersAsync();
  stopStoring();
}

async function listRestoredIndexes(userId = 'user-1') {
  const queryClient = createQueryClient(jest.fn());
  const stopStoring = await persistQueryCache(queryClient, userId);
  stopStoring();
  return queryClient
    .getQueriesData({})
    .map(([[index]]) => index)
    .sort();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

it('stores at most 1 MB, counted in UTF-8 bytes', async () => {
  await storeQueries(Array(1_000).fill('車'.repeat(250)));

  const [key] = await AsyncStorage.getAllKeys();
  const byteLength = Buffer.byteLength(await AsyncStorage.getItem(key));
  expect(byteLength).toBeLessThanOrEqual(1_000_000);
  expect(byteLength).toBeGreaterThan(990_000);
});

it('drops the oldest queries first', async () => {
  await storeQueries(Array(5).fill('a'.repeat(300_000)));

  expect(await listRestoredIndexes()).toEqual([2, 3, 4]);
});

it('keeps the other queries when one alone is over the limit', async () => {
  await storeQueries(['small', 'a'.repeat(1_000_000)]);

  expect(await listRestoredIndexes()).toEqual([0]);
});

it('restores nothing for another user', async () => {
  await storeQueries(['small']);

  expect(await listRestoredIndexes('user-2')).toEqual([]);
});

it('drops a throttled write that is due after the stop', async () => {
  const queryClient = createQueryClient(jest.fn());
  const stopStoring = await persistQueryCache(queryClient, 'user-1');
  queryClient.setQueryData(['job'], 'private');

  stopStoring();
  await jest.runAllTimersAsync();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

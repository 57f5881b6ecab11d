import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import type { z } from 'zod';

// Copies of server data for the signed-in user. Unlike drafts, all of it can be fetched again.

const CACHE_KEY_PREFIX = 'lotmark/cache/';

export function getCacheKey(name: string): string {
  return CACHE_KEY_PREFIX + name;
}

/** Resolves with null if the value is absent or unreadable. */
export async function readCachedValue<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
  try {
    const json = await AsyncStorage.getItem(getCacheKey(name));
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function writeCachedValue(name: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(getCacheKey(name), JSON.stringify(value));
}

export async function clearCaches(): Promise<void> {
  const cacheKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CACHE_KEY_PREFIX));
  await Promise.all([
    ...cacheKeys.map((key) => AsyncStorage.removeItem(key)),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

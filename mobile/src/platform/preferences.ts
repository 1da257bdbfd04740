import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

const storage = createAsyncStorage('sulear');

export interface Preference<Value> {
  read(): Promise<Value | null>;
  save(value: Value): Promise<void>;
  forget(): Promise<void>;
}

/** A small value kept outside the user's database. */
export function preference<Value>(key: string, schema: z.ZodType<Value>): Preference<Value> {
  return {
    read: async () =>
      schema.safeParse(JSON.parse((await storage.getItem(key)) ?? 'null')).data ?? null,
    save: value => storage.setItem(key, JSON.stringify(value)),
    forget: () => storage.removeItem(key),
  };
}

/** A preference that belongs to one account has a key that ends in a dot and that user's id. */
export async function forgetPreferencesOf(userId: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key => key.endsWith(`.${userId}`));
  await Promise.all(keys.map(key => storage.removeItem(key)));
}

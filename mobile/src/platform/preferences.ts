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

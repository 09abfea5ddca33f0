import AsyncStorage from "@react-native-async-storage/async-storage";
import * as z from "zod";

import { FailureError, STORAGE_FAILURE } from "@/lib/domain/failure";
import { parseJson } from "@/lib/domain/json";

const FORMAT_VERSION = 1;

/** Each record has its own key, so that an unreadable one affects no other. */
export function buildRecordKey(userId: string, collection: string, id: string): string {
  return `${userId}/${collection}/${id}`;
}

/** Returns undefined if the record is absent, unreadable or does not match `schema`. */
export async function readRecord<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
  const text = await AsyncStorage.getItem(key).catch(() => null);
  return parseJson(text, z.object({ version: z.literal(FORMAT_VERSION), value: schema }))?.value;
}

/** Returns the readable records of `collection`, by id. */
export async function readCollection<T>(
  userId: string,
  collection: string,
  schema: z.ZodType<T>,
): Promise<Record<string, T>> {
  const prefix = buildRecordKey(userId, collection, "");
  const records: Record<string, T> = {};
  const keys = await listKeys(prefix);
  await Promise.all(
    keys.map(async (key) => {
      const value = await readRecord(key, schema);
      if (value !== undefined) records[key.slice(prefix.length)] = value;
    }),
  );
  return records;
}

/** Throws a `FailureError` that asks the user to free up space. */
export async function writeRecord(key: string, value: unknown): Promise<void> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
  } catch (cause) {
    throw new FailureError(STORAGE_FAILURE, { cause });
  }
}

export function deleteRecord(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function deleteUserRecords(userId: string): Promise<void> {
  await Promise.all((await listKeys(`${userId}/`)).map(deleteRecord));
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { TransferredRecord } from '@moonwren/core';
import type { KeyValueStorage } from '@platform/types';
import { getStringField } from '../records';

const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = 1;

/** The JSON characters of records in one stored value. It bounds the bytes that a save writes. */
export const VALUE_MAX_LENGTH = 64 * 1024;

/** Checks only what storage relies on: a record was validated in full before it was stored. */
export const storedRecordSchema = z.custom<TransferredRecord>(
  (value) =>
    typeof value === 'object' &&
    value !== null &&
    getStringField(value, 'id') !== undefined &&
    getStringField(value, 'updatedAt') !== undefined,
);

/** Marks new storage with the format version, and rejects storage in a later format. */
export async function ensureFormatVersion(storage: KeyValueStorage): Promise<void> {
  const { [FORMAT_VERSION_KEY]: version } = await storage.getMany([FORMAT_VERSION_KEY]);
  if (!version) {
    await storage.setMany({ [FORMAT_VERSION_KEY]: String(FORMAT_VERSION) });
  } else if (Number(version) > FORMAT_VERSION) {
    throw new Error(`Storage format ${version} is later than supported format ${FORMAT_VERSION}`);
  }
}

/** Resolves with the value of each of `keys`: `undefined` if missing, unreadable or malformed. */
export async function readValues<Value>(
  storage: KeyValueStorage,
  keys: string[],
  schema: z.ZodType<Value>,
): Promise<(Value | undefined)[]> {
  try {
    const texts = keys.length > 0 ? await storage.getMany(keys) : {};
    return keys.map(
      (key) => attempt(() => schema.parse(JSON.parse(texts[key] ?? '')))[1] ?? undefined,
    );
  } catch {
    if (keys.length === 1) {
      return [undefined];
    }
    // One unreadable value fails the read of every key.
    const results = await Promise.all(keys.map((key) => readValues(storage, [key], schema)));
    return results.map(([value]) => value);
  }
}

import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { createWriteQueue } from './createWriteQueue';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

/** The stored text is not a valid record of this format version. */
export class UnreadableRecordError extends Error {
  constructor(key: string) {
    super(`Record "${key}" is not valid in format version ${FORMAT_VERSION}`);
    this.name = 'UnreadableRecordError';
  }
}

/** Versioned, validated JSON records, one per key. Writes and removals apply in call order. */
export interface RecordStorage {
  listKeys(prefix: string): Promise<string[]>;
  /** Resolves with null for an absent key. Rejects when the record cannot be read. */
  readRecord<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null>;
  /**
   * Never destroys a record that failed to read: a corrupt one is first copied
   * to `<key>/backup`, and one of a newer format makes the write reject.
   */
  writeRecord(key: string, data: unknown): Promise<void>;
  removeRecords(keys: string[]): Promise<void>;
  /** Includes the records of writes in flight. */
  removeAllRecords(): Promise<void>;
}

export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  const unreadableRecords = new Map<
    string,
    { text: string; version: number }
  >();
  const enqueueWrite = createWriteQueue();

  async function writeRecord(key: string, data: unknown): Promise<void> {
    const unreadable = unreadableRecords.get(key);
    if (unreadable) {
      if (unreadable.version > FORMAT_VERSION) {
        throw new UnreadableRecordError(key);
      }
      await storage.writeItem(`${key}/backup`, unreadable.text);
      unreadableRecords.delete(key);
    }
    const text = JSON.stringify({ version: FORMAT_VERSION, data });
    await storage.writeItem(key, text);
  }

  async function removeRecords(keys: string[]): Promise<void> {
    for (const key of keys) {
      await storage.removeItem(key);
      unreadableRecords.delete(key);
    }
  }

  return {
    async listKeys(prefix) {
      const keys = await storage.listKeys();
      return keys.filter(key => key.startsWith(prefix));
    },

    async readRecord(key, schema) {
      const text = await storage.readItem(key);
      if (text === null) {
        return null;
      }
      const [, json] = attempt(() => JSON.parse(text));
      const envelope = envelopeSchema.safeParse(json).data;
      const result = schema.safeParse(envelope?.data);
      if (envelope?.version !== FORMAT_VERSION || !result.success) {
        unreadableRecords.set(key, { text, version: envelope?.version ?? 0 });
        throw new UnreadableRecordError(key);
      }
      return result.data;
    },

    writeRecord: (key, data) => enqueueWrite(() => writeRecord(key, data)),

    removeRecords: keys => enqueueWrite(() => removeRecords(keys)),

    removeAllRecords: () =>
      enqueueWrite(async () => removeRecords(await storage.listKeys())),
  };
}

import { range } from 'es-toolkit';
import { z } from 'zod';
import { roundDurationS } from '../../domain/route/measurePath';
import type { RoutePath } from '../../domain/route/types';
import { type RecordStorage, UnreadableRecordError } from './recordStorage';
import { createLongArraySchema, encodeLine, lineSchema } from './schemas';

/** Keeps each record below Android's limit of 2 MB a row. */
const VERTICES_PER_PART = 50_000;

const headerSchema = z.object({
  partCount: z.number().int().min(1),
  legEndIndexes: z.array(z.number()).min(1),
  roads: z.array(z.object({ startIndex: z.number(), name: z.string() })),
  distanceM: z.number(),
  durationS: z.number(),
  ignoresVehicleLimits: z.boolean(),
});

const partSchema = z.object({
  geometry: lineSchema,
  segmentDurationsS: createLongArraySchema(item => typeof item === 'number'),
});

/** Writes `path` to `key` and its vertices to `key/0`, `key/1` and so on. */
export async function writePath(
  records: RecordStorage,
  key: string,
  { geometry, segmentDurationsS, ...header }: RoutePath,
): Promise<void> {
  const partCount = Math.ceil(geometry.length / VERTICES_PER_PART);
  for (const partIndex of range(partCount)) {
    const start = partIndex * VERTICES_PER_PART;
    const end = start + VERTICES_PER_PART;
    await records.writeRecord(`${key}/${partIndex}`, {
      geometry: encodeLine(geometry.slice(start, end)),
      segmentDurationsS: segmentDurationsS
        .slice(start, end)
        .map(roundDurationS),
    });
  }
  await records.writeRecord(key, { ...header, partCount });
}

/** Rejects when any record of the path is absent or unreadable. */
export async function readPath(
  records: RecordStorage,
  key: string,
): Promise<RoutePath> {
  const stored = await records.readRecord(key, headerSchema);
  if (!stored) {
    throw new UnreadableRecordError(key);
  }
  const { partCount, ...header } = stored;
  const parts = await Promise.all(
    range(partCount).map(index =>
      records.readRecord(`${key}/${index}`, partSchema),
    ),
  );
  const geometry = parts.flatMap(part => part?.geometry ?? []);
  const segmentDurationsS = parts.flatMap(
    part => part?.segmentDurationsS ?? [],
  );
  const lastIndex = header.legEndIndexes.at(-1);
  if (
    geometry.length - 1 !== lastIndex ||
    segmentDurationsS.length !== lastIndex
  ) {
    throw new UnreadableRecordError(key);
  }
  return { ...header, geometry, segmentDurationsS };
}

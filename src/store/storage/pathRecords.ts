import { range } from 'es-toolkit';
import { z } from 'zod';
import { encodeLine } from '../../domain/geo/polyline';
import { roundDurationS } from '../../domain/route/measurePath';
import type { RoutePath } from '../../domain/route/types';
import { HOUR_S } from '../../domain/time/units';
import { type RecordStorage, UnreadableRecordError } from './recordStorage';
import { createLongArraySchema, lineSchema } from './schemas';

/** Keeps each record below Android's limit of 2 MB a row. */
const VERTICES_PER_PART = 50_000;

// Far above any real route. A corrupt value above them would exhaust the memory.
const MAX_PART_COUNT = 1000;
const MAX_SEGMENT_DURATION_S = 240 * HOUR_S;

const isAscending = (values: number[]) =>
  values.every((value, index) => value >= (values[index - 1] ?? 0));

const headerSchema = z.object({
  partCount: z.int().min(1).max(MAX_PART_COUNT),
  legEndIndexes: z.array(z.int()).min(1).refine(isAscending),
  roads: z.array(z.object({ startIndex: z.number(), name: z.string() })),
  distanceM: z.number(),
  durationS: z.number(),
  ignoresVehicleLimits: z.boolean(),
});

const partSchema = z.object({
  geometry: lineSchema,
  segmentDurationsS: createLongArraySchema(
    (item): item is number =>
      typeof item === 'number' && item >= 0 && item <= MAX_SEGMENT_DURATION_S,
  ),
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

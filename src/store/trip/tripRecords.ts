import uuid from 'react-native-uuid';
import { z } from 'zod';
import type { RouteWeather } from '../../domain/forecast/routeWeather';
import { LEVELS } from '../../domain/hazard/types';
import { sampleRoute } from '../../domain/route/sampleRoute';
import type { RoutePath } from '../../domain/route/types';
import type { EpochMs } from '../../domain/time/units';
import type { TripEngineState } from '../../domain/trip/advanceTrip';
import { TRIP_FAULTS } from '../../domain/trip/faults';
import { indexRoute } from '../../domain/trip/matchPosition';
import { createTracking } from '../../domain/trip/tracking';
import type { Trip } from '../../domain/trip/types';
import { createWriteQueue } from '../storage/createWriteQueue';
import {
  readSavedForecast,
  writeSavedForecast,
} from '../storage/forecastRecords';
import { readPath, writePath } from '../storage/pathRecords';
import { UnreadableRecordError } from '../storage/recordStorage';
import { itinerarySchema } from '../storage/schemas';
import { reportFailedWrite, type StoreContext } from '../StoreContext';

const TRIP_KEY = 'trip';
const DATA_PREFIX = 'tripData/';

const recordSchema = z.object({
  trip: z.object({
    id: z.string(),
    routeId: z.string().nullable(),
    startedAt: z.number(),
    endedAt: z.number().nullable(),
    state: z.enum(['active', 'ended']),
    departure: z.number(),
  }),
  /** Null once the trip has ended: no place or position outlives it. */
  session: z
    .object({
      revisionId: z.string(),
      itinerary: itinerarySchema,
      progress: z.object({
        distanceM: z.number(),
        matchedAt: z.number().nullable(),
        stopReachedAt: z.number().nullable(),
      }),
      closestApproach: z.object({ remainingM: z.number(), time: z.number() }),
      notifiedHazards: z.array(
        z.object({
          key: z.string(),
          level: z.enum(LEVELS),
          startM: z.number(),
          endM: z.number(),
          dueAt: z.number(),
        }),
      ),
      notifiedFaults: z.array(z.enum(TRIP_FAULTS)),
    })
    .nullable(),
});

export interface ResumableTrip {
  state: TripEngineState;
  weather: RouteWeather | null;
}

export type TripRecords = ReturnType<typeof createTripRecords>;

const getDataPrefix = (revisionId: string) => `${DATA_PREFIX}${revisionId}/`;

/**
 * The record `trip` names one revision of the path and the weather under
 * `tripData/<revisionId>/`. It is written after the path, so an interruption
 * leaves either the earlier or the later state whole. No write rejects.
 */
export function createTripRecords(context: StoreContext) {
  const { records } = context;
  const enqueue = createWriteQueue();
  /** The revision whose path is stored. */
  let storedRevision: { id: string; path: RoutePath } | null = null;
  let hasUnusedData = false;
  let isFailing = false;

  /** Reports only the first of consecutive failures: a trip writes every minute. */
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      if (isFailing) {
        const [result] = await Promise.allSettled([write()]);
        isFailing = result.status === 'rejected';
      } else {
        isFailing = !(await reportFailedWrite(context, write()));
      }
    });
  }

  const writeRecord = (record: z.infer<typeof recordSchema>) =>
    records.writeRecord(TRIP_KEY, record);

  async function removeUnusedData(): Promise<void> {
    const usedPrefix = storedRevision && getDataPrefix(storedRevision.id);
    const keys = await records.listKeys(DATA_PREFIX);
    await records.removeRecords(
      keys.filter(key => !usedPrefix || !key.startsWith(usedPrefix)),
    );
  }

  async function writeState(state: TripEngineState): Promise<string> {
    const { trip, route, tracking, notifiedHazards, notifiedFaults } = state;
    const { path, itinerary } = route;
    if (storedRevision?.path !== path) {
      const id = uuid.v4();
      await writePath(records, `${getDataPrefix(id)}path`, path);
      storedRevision = { id, path };
      hasUnusedData = true;
    }
    const revisionId = storedRevision.id;
    const { progress, closestApproach } = tracking;
    await writeRecord({
      trip,
      session: {
        revisionId,
        itinerary,
        progress,
        closestApproach,
        notifiedHazards,
        notifiedFaults,
      },
    });
    if (hasUnusedData) {
      await removeUnusedData();
      hasUnusedData = false;
    }
    return revisionId;
  }

  return {
    /** `weather` must belong to the route of `state`. */
    saveTrip: (state: TripEngineState, weather?: RouteWeather) =>
      enqueueWrite(async () => {
        const revisionId = await writeState(state);
        if (weather) {
          await writeSavedForecast(
            records,
            `${getDataPrefix(revisionId)}weather`,
            { departure: state.trip.departure, weather },
          );
        }
      }),

    saveEndedTrip: (trip: Trip, endedAt: EpochMs) =>
      enqueueWrite(async () => {
        await writeRecord({
          trip: { ...trip, state: 'ended', endedAt },
          session: null,
        });
        storedRevision = null;
        await removeUnusedData();
      }),

    /** Resolves with null when no trip is active. Rejects when it cannot be read. */
    async readTrip(now: EpochMs): Promise<ResumableTrip | null> {
      const record = await records.readRecord(TRIP_KEY, recordSchema);
      if (!record?.session) {
        return null;
      }
      const { revisionId, itinerary, progress, closestApproach, ...notified } =
        record.session;
      const prefix = getDataPrefix(revisionId);
      const path = await readPath(records, `${prefix}path`);
      if (path.legEndIndexes.length !== itinerary.stops.length + 1) {
        throw new UnreadableRecordError(TRIP_KEY);
      }
      storedRevision = { id: revisionId, path };
      const saved = await readSavedForecast(records, `${prefix}weather`);
      const route = sampleRoute(itinerary, path);
      // After a re-route, the points include those of the earlier route.
      const points = saved?.weather.points ?? route.points;
      return {
        state: {
          ...notified,
          trip: record.trip,
          route: indexRoute({ ...route, points }),
          tracking: createTracking(progress, now, closestApproach),
          forecast: null,
        },
        weather: saved?.weather ?? null,
      };
    },
  };
}

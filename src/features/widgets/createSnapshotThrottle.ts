import { isEqual, omit, pick } from 'es-toolkit';
import { type EpochMs, MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import type { Services } from '../../services/Services';
import type { SnapshotContent } from './buildSurfaceSnapshot';

const TRIP_INTERVAL_MS = 15 * SECOND_MS;
/** An unchanged trip is published again when its `staleAt` is this close. */
const STALE_MARGIN_MS = 3 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

interface Publication {
  content: SnapshotContent;
  revision: number;
  sentAt: EpochMs;
  /** Set after the publisher has rejected it. */
  retryDelayMs: number | null;
}

/** The fields whose change is published without delay. */
function pickUrgentFields({ trip, ...content }: SnapshotContent) {
  return {
    ...content,
    trip: trip && pick(trip, ['tripId', 'level', 'title', 'noticeText']),
  };
}

function isDue(
  content: SnapshotContent,
  last: Publication,
  now: EpochMs,
  tripIntervalMs: number,
): boolean {
  if (!isEqual(pickUrgentFields(content), pickUrgentFields(last.content))) {
    return true;
  }
  // The difference is negative after the device's clock is set back.
  const elapsedMs = Math.abs(now - last.sentAt);
  if (last.retryDelayMs !== null) {
    return elapsedMs >= last.retryDelayMs;
  }
  const { trip } = content;
  const lastTrip = last.content.trip;
  if (!trip || !lastTrip) {
    return false;
  }
  const endsStaleState = lastTrip.staleAt <= now && trip.staleAt > now;
  if (elapsedMs < tripIntervalMs && !endsStaleState) {
    return false;
  }
  return lastTrip.staleAt - now <= STALE_MARGIN_MS
    ? !isEqual(trip, lastTrip)
    : !isEqual(omit(trip, ['staleAt']), omit(lastTrip, ['staleAt']));
}

/**
 * Returns `offerSnapshot`, which publishes `content` if it is due. It uses no
 * timer, so call it on each clock tick. `isImmediate` skips the trip interval.
 */
export function createSnapshotThrottle({
  clock,
  surfacePublisher,
}: Pick<Services, 'clock' | 'surfacePublisher'>) {
  let last: Publication | null = null;

  return function offerSnapshot(
    content: SnapshotContent,
    { isImmediate = false } = {},
  ): void {
    const now = clock.getTime();
    const tripIntervalMs = isImmediate ? 0 : TRIP_INTERVAL_MS;
    if (last && !isDue(content, last, now, tripIntervalMs)) {
      return;
    }
    const retryDelayMs = last?.retryDelayMs
      ? Math.min(2 * last.retryDelayMs, MAX_RETRY_DELAY_MS)
      : FIRST_RETRY_DELAY_MS;
    // Based on the time, so that it also increases across launches.
    const revision = Math.max(now, (last?.revision ?? 0) + 1);
    const publication: Publication = {
      content,
      revision,
      sentAt: now,
      retryDelayMs: null,
    };
    last = publication;
    surfacePublisher.publishSnapshot({ ...content, revision }).catch(() => {
      publication.retryDelayMs = retryDelayMs;
    });
  };
}

import { MAX_FORECAST_AGE_MS } from '../../domain/forecast/series';
import { type EpochMs, MINUTE_MS } from '../../domain/time/units';
import type { ActiveTrip } from '../../domain/trip/types';
import {
  SURFACE_SNAPSHOT_VERSION,
  type SurfaceSnapshot,
  type TripSurface,
  type WidgetRoute,
} from '../../services/surfaces/SurfaceSnapshot';
import type { Formatter } from '../../shared/format/createFormatter';
import { describeTrip } from '../../shared/format/tripTexts';
import { TRIP_LINK } from '../../shared/navigation';
import { toSurfaceStrip } from './toSurfaceStrip';

const MAX_TRIP_SURFACE_AGE_MS = 5 * MINUTE_MS;

/** The publisher adds the revision. */
export type SnapshotContent = Omit<SurfaceSnapshot, 'revision'>;

interface SnapshotInput {
  format: Formatter;
  haptics: boolean;
  widgetRoutes: WidgetRoute[];
  activeTrip: ActiveTrip | null;
}

function getStaleTime({ updatedAt, forecast }: ActiveTrip): EpochMs {
  const { fetchedAt } = forecast.summary;
  const forecastExpiry =
    fetchedAt === null ? Infinity : fetchedAt + MAX_FORECAST_AGE_MS;
  return Math.min(updatedAt + MAX_TRIP_SURFACE_AGE_MS, forecastExpiry);
}

function buildTripSurface(format: Formatter, trip: ActiveTrip): TripSurface {
  const { progressM, forecast } = trip;
  const texts = describeTrip(format, trip);
  const remainingStrip = forecast.strip
    .filter(({ endM }) => endM > progressM)
    .map(segment => ({
      ...segment,
      startM: Math.max(segment.startM, progressM),
    }));
  return {
    tripId: trip.trip.id,
    url: TRIP_LINK,
    level: texts.level,
    icon: texts.icon,
    title: texts.title,
    headline: texts.headline,
    detailText: texts.detailText,
    noticeText: texts.noticeText,
    hazardAt: texts.hazardAt === null ? null : Math.round(texts.hazardAt),
    distanceText: texts.distanceText,
    temperatureText: texts.temperatureText,
    arrivalText: texts.arrivalText,
    strip: toSurfaceStrip(remainingStrip),
    staleAt: getStaleTime(trip),
  };
}

export function buildSurfaceSnapshot({
  format,
  haptics,
  widgetRoutes,
  activeTrip,
}: SnapshotInput): SnapshotContent {
  return {
    version: SURFACE_SNAPSHOT_VERSION,
    haptics,
    texts: format.t('surfaces.texts', { returnObjects: true }),
    routes: widgetRoutes,
    trip: activeTrip && buildTripSurface(format, activeTrip),
  };
}

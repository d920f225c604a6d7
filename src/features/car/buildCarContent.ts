import { getTimeZone } from '../../domain/time/timeZone';
import type { EpochMs } from '../../domain/time/units';
import type { ActiveTrip } from '../../domain/trip/types';
import type { CarContent } from '../../services/car/CarDisplay';
import {
  type Formatter,
  joinDetails,
} from '../../shared/format/createFormatter';
import { describeRadar } from '../../shared/format/radarTexts';
import { describeTrip } from '../../shared/format/tripTexts';
import type { RadarView } from '../../store/radar/radarStore';

interface CarContentInput {
  format: Formatter;
  activeTrip: ActiveTrip | null;
  /** Null while the radar is switched off. */
  radarView: RadarView | null;
  usesMiles: boolean;
  now: EpochMs;
}

export function buildCarContent({
  format,
  activeTrip,
  radarView,
  usesMiles,
  now,
}: CarContentInput): CarContent {
  const { t } = format;
  const radarText = radarView && describeRadar(format, radarView, now);
  const controls = {
    usesMiles,
    isRadarOn: radarView !== null,
    labels: { endTrip: t('trip.end.action'), radar: t('trip.radar') },
  };
  if (!activeTrip) {
    return {
      ...controls,
      trip: null,
      level: 'unknown',
      icon: 'unknown',
      headline: t('surfaces.texts.noTrip'),
      detailText: radarText ?? '',
    };
  }

  const { trip, route, remainingM, remainingS } = activeTrip;
  const { origin, destination } = route.itinerary;
  const texts = describeTrip(format, activeTrip);
  return {
    ...controls,
    trip: {
      tripId: trip.id,
      origin,
      destination,
      remainingM,
      remainingS,
      timeZone: getTimeZone(destination),
    },
    level: texts.level,
    icon: texts.icon,
    headline: texts.headline,
    // The template shows the arrival time itself.
    detailText: joinDetails(texts.detailText, texts.noticeText, radarText),
  };
}

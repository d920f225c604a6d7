import type {
  AutoImage,
  MessageManeuver,
  TripConfig,
  TripPoint,
} from '@iternio/react-native-auto-play';
import { round } from 'es-toolkit';
import { Platform } from 'react-native';
import { KM_PER_MILE } from '../../../domain/geo/measure';
import { getPlaceName } from '../../../domain/route/itinerary';
import type { Place } from '../../../domain/route/types';
import { MINUTE_S } from '../../../domain/time/units';
import { colors, levelColors } from '../../../shared/theme';
import {
  getCodePoint,
  SURFACE_ICONS,
} from '../../surfaces/adapters/surfaceGlyphs';
import type { CarContent } from '../CarDisplay';

type CarTrip = NonNullable<CarContent['trip']>;

export function buildRadarImage(isRadarOn: boolean): AutoImage {
  return {
    type: 'glyph',
    codepoint: getCodePoint('radar'),
    color: isRadarOn ? colors.accent : colors.textSecondary,
    backgroundColor: colors.panel,
  };
}

export function buildHazardImage({
  icon,
  level,
}: Pick<CarContent, 'icon' | 'level'>) {
  return {
    type: 'glyph',
    codepoint: getCodePoint(SURFACE_ICONS[icon]),
    color: levelColors[level].solid,
  } as const;
}

/** The card that a navigation app uses for its next turn. */
export function buildHazardCard(content: CarContent): MessageManeuver {
  const { headline, detailText, level } = content;
  return {
    type: 'message',
    // CarPlay draws only the title.
    title: Platform.OS === 'ios' ? `${headline}\n${detailText}` : headline,
    text: detailText,
    image: buildHazardImage(content),
    cardBackgroundColor: levelColors[level].surface,
  };
}

function buildTripPoint(
  place: Place,
  { remainingM, remainingS, timeZone }: CarTrip,
  usesMiles: boolean,
): TripPoint {
  const remainingKm = remainingM / 1000;
  const distance = usesMiles ? remainingKm / KM_PER_MILE : remainingKm;
  return {
    latitude: place.lat,
    longitude: place.lon,
    name: getPlaceName(place.label),
    travelEstimates: {
      distanceRemaining: {
        value: round(distance, distance < 10 ? 1 : 0),
        unit: usesMiles ? 'miles' : 'kilometers',
      },
      timeRemaining: {
        seconds: Math.round(remainingS / MINUTE_S) * MINUTE_S,
        timezone: timeZone,
      },
    },
  };
}

/** Rounded to the displayed precision, so that most positions cause no update. */
export function buildDestination(trip: CarTrip, usesMiles: boolean): TripPoint {
  return buildTripPoint(trip.destination, trip, usesMiles);
}

export function buildTripConfig(trip: CarTrip, usesMiles: boolean): TripConfig {
  const atOrigin = { ...trip, remainingM: 0, remainingS: 0 };
  const summaries = [getPlaceName(trip.destination.label)];
  return {
    id: trip.tripId,
    routeChoice: {
      id: trip.tripId,
      summaryVariants: summaries,
      additionalInformationVariants: summaries,
      selectionSummaryVariants: summaries,
      steps: [
        buildTripPoint(trip.origin, atOrigin, usesMiles),
        buildDestination(trip, usesMiles),
      ],
    },
  };
}

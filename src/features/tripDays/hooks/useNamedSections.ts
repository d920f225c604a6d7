import { upperFirst } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { getCoordinateKey } from '../../../domain/forecast/routeWeather';
import { renameEndpoints } from '../../../domain/route/slicePath';
import type { Place, TripDay } from '../../../domain/route/types';
import type { DaySection } from '../../../domain/tripDays/splitRoute';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useAppStore, useServices } from '../../../store/StoresProvider';

/** Longer than the gap between two presses of the stepper. */
const LOOKUP_DELAY_MS = 400;
/** Later nights lie beyond the forecast, and keep their distance marker. */
const MAX_LOOKUP_COUNT = 16;

/** By coordinate key. Null where the geocoder knows no town. */
type TownLabels = ReadonlyMap<number, string | null>;

/** Looks up each unnamed overnight stop once, one at a time, until a request fails. */
function useTownLabels(sections: DaySection[]): TownLabels {
  const { geocoder } = useServices();
  const isOnline = useAppStore('device', state => state.isOnline);
  const [labels, setLabels] = useState<TownLabels>(new Map());

  const lookUpTowns = useEffectEvent(async (signal: AbortSignal) => {
    const places = sections
      .slice(0, MAX_LOOKUP_COUNT)
      .map(({ route }) => route.itinerary.destination)
      .filter(place => !place.label && !labels.has(getCoordinateKey(place)));
    for (const place of places) {
      const town = await geocoder.findNearestTown(place).catch(() => undefined);
      if (town === undefined || signal.aborted) {
        return;
      }
      setLabels(known =>
        new Map(known).set(getCoordinateKey(place), town?.label ?? null),
      );
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(
      () => lookUpTowns(controller.signal),
      LOOKUP_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [sections, isOnline]);

  return labels;
}

/** Names each overnight stop after its nearest town, else as in `savedDays`, else "Mile 709". */
export function useNamedSections(
  sections: DaySection[],
  savedDays: TripDay[],
): DaySection[] {
  const format = useFormatter();
  const townLabels = useTownLabels(sections);
  return useMemo(() => {
    function getLabel(place: Place, distanceM: number): string {
      const key = getCoordinateKey(place);
      return (
        place.label ||
        townLabels.get(key) ||
        savedDays.find(({ end }) => getCoordinateKey(end) === key)?.end.label ||
        // A comma would end the name part of the label.
        upperFirst(format.formatMarker(distanceM)).replace(/,/g, '')
      );
    }

    return sections.map(section => {
      const { origin, destination } = section.route.itinerary;
      const route = renameEndpoints(
        section.route,
        getLabel(origin, section.startM),
        getLabel(destination, section.endM),
      );
      return { ...section, route };
    });
  }, [sections, savedDays, townLabels, format]);
}

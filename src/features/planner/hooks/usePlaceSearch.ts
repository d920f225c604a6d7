import { uniqBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { parseCoordinates } from '../../../domain/route/parseCoordinates';
import type { Place } from '../../../domain/route/types';
import { subscribeToFlag } from '../../../store/deviceStore';
import { useStores } from '../../../store/StoresProvider';

const DEBOUNCE_DELAY_MS = 400;
const MIN_QUERY_LENGTH = 3;
export const MAX_QUERY_LENGTH = 200;

export type SearchStatus =
  | 'tooShort'
  | 'tooLong'
  | 'coordinates'
  | 'searching'
  | 'found'
  | 'noResults'
  | 'failed';

interface SearchResult {
  status: SearchStatus;
  places: Place[];
}

/** The result for a query that needs no request, else null. */
function getLocalResult(query: string): SearchResult | null {
  if (query.length > MAX_QUERY_LENGTH) {
    return { status: 'tooLong', places: [] };
  }
  if (query.length < MIN_QUERY_LENGTH) {
    return { status: 'tooShort', places: [] };
  }
  const place = parseCoordinates(query);
  return place && { status: 'coordinates', places: [place] };
}

/**
 * Searches for `text` once typing pauses, and after a failure again when the
 * network returns. A new `text` cancels the request in flight.
 */
export function usePlaceSearch(
  text: string,
): SearchResult & { retrySearch(): void } {
  const { services, device, planner, location } = useStores();
  const [response, setResponse] = useState<
    (SearchResult & { query: string }) | null
  >(null);
  const query = text.trim();
  const result =
    getLocalResult(query) ?? (response?.query === query ? response : null);
  const isPending = result === null;

  useEffect(() => {
    if (!isPending) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;

    async function fetchResult(): Promise<SearchResult> {
      const bias = planner.getState().origin ?? location.getState().position;
      try {
        const places = await services.geocoder.searchPlaces({
          text: query,
          bias,
          signal,
        });
        return {
          status: places.length > 0 ? 'found' : 'noResults',
          places: uniqBy(places, place => place.label),
        };
      } catch {
        return { status: 'failed', places: [] };
      }
    }

    const timer = setTimeout(async () => {
      const fetched = await fetchResult();
      if (!signal.aborted) {
        setResponse({ ...fetched, query });
      }
    }, DEBOUNCE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [query, isPending, services, planner, location]);

  const hasFailed = result?.status === 'failed';
  useEffect(
    () =>
      hasFailed
        ? subscribeToFlag(device, 'isOnline', () => setResponse(null))
        : undefined,
    [hasFailed, device],
  );

  return {
    status: result?.status ?? 'searching',
    places: result?.places ?? [],
    retrySearch: () => setResponse(null),
  };
}

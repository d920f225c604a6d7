import type { HourlySeries } from '../../domain/forecast/types';
import type { LatLng } from '../../domain/geo/types';
import type { TimeRange } from '../../domain/time/units';

export interface ForecastRequest extends LatLng {
  /** Both ends are whole hours. */
  range: TimeRange;
}

/** A series omits the hours beyond the provider's horizon, and can be empty. */
export type ForecastResult = HourlySeries | 'outOfCoverage';

export interface ForecastSource {
  /** Resolves with one result per request, in the same order. */
  fetchForecasts(requests: ForecastRequest[]): Promise<ForecastResult[]>;
}

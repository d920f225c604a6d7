import type { Alert } from '../../../domain/alert/types';
import type { LatLng } from '../../../domain/geo/types';
import type { HttpClient } from '../../http/adapters/httpClient';
import type { PartialResult } from './partialResults';
import type { TimeSource } from './requestCache';

/** The alert feed of one national weather service. */
export interface AlertIssuer {
  coversPoint(point: LatLng): boolean;
  /** `routePoints` is not empty. */
  fetchAlerts(routePoints: LatLng[]): Promise<PartialResult<Alert>>;
}

export interface AlertEndpoints {
  /** The base address of the NWS API. */
  nwsUrl: string;
  /** The query operation of NOAA's watch, warning and advisory (WWA) map layer. */
  wwaUrl: string;
  /** The items of ECCC's weather alerts collection. */
  ecccUrl: string;
}

export interface IssuerOptions {
  httpClient: HttpClient;
  clock: TimeSource;
  endpoints: AlertEndpoints;
}

/** Stops a server that ignores the offset from being paged forever. */
export const MAX_PAGE_COUNT = 10;

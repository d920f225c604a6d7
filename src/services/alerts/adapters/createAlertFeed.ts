import { isNearRegion } from '../../../domain/region/regions';
import type { AlertFeed } from '../AlertFeed';
import type { AlertEndpoints, IssuerOptions } from './AlertIssuer';
import { createEcccIssuer } from './ecccIssuer';
import { createNwsIssuer } from './nwsIssuer';
import { combineResults } from './partialResults';

export const ALERT_ENDPOINTS: AlertEndpoints = {
  nwsUrl: 'https://api.weather.gov',
  wwaUrl:
    'https://mapservices.weather.noaa.gov/eventdriven/rest/services/WWA/watch_warn_adv/MapServer/1/query',
  ecccUrl: 'https://api.weather.gc.ca/collections/weather-alerts/items',
};

/**
 * This near a border, both issuers are asked: the outlines are approximate, and
 * the road can cross between two route points.
 */
const BORDER_MARGIN_DEG = 0.12;

/** Official alerts for the United States and Canada. */
export function createAlertFeed(options: IssuerOptions): AlertFeed {
  const issuers = [createNwsIssuer(options), createEcccIssuer(options)];

  return {
    async fetchAlerts(routePoints) {
      const coveredPoints = routePoints.filter(point =>
        issuers.some(issuer => issuer.coversPoint(point)),
      );
      if (coveredPoints.length === 0) {
        return { alerts: [], coverage: 'none', isComplete: true };
      }
      const { items: alerts, isComplete } = await combineResults(
        issuers.flatMap(({ coversPoint, fetchAlerts }) => {
          const issuerPoints = routePoints.filter(point =>
            isNearRegion(coversPoint, point, BORDER_MARGIN_DEG),
          );
          return issuerPoints.length > 0 ? [fetchAlerts(issuerPoints)] : [];
        }),
      );
      const coverage =
        coveredPoints.length === routePoints.length ? 'full' : 'partial';
      return { alerts, coverage, isComplete };
    },
  };
}

import type { Alert, AlertCoverage } from '../../domain/alert/types';
import type { LatLng } from '../../domain/geo/types';

export interface AlertReport {
  /** Alerts near the route. The caller intersects them with the route line. */
  alerts: Alert[];
  coverage: AlertCoverage;
  /** False when an alert, a shape or one of several feeds could not be loaded. */
  isComplete: boolean;
}

export interface AlertFeed {
  /**
   * `routePoints` are at most 25 km apart along the route. An adapter sends
   * only coarse grid cells, never these coordinates.
   */
  fetchAlerts(routePoints: LatLng[]): Promise<AlertReport>;
}

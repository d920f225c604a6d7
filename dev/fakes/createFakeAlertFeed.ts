import type { Alert } from '../../src/domain/alert/types';
import type { LatLng } from '../../src/domain/geo/types';
import type { AlertReport } from '../../src/services/alerts/AlertFeed';
import { createFakeEndpoint } from './createFakeEndpoint';
import type { FakeNetwork } from './createFakeNetwork';

export function createFakeAlertFeed(network: FakeNetwork) {
  const endpoint = createFakeEndpoint<LatLng[]>(network);
  let report: AlertReport = { alerts: [], coverage: 'full', isComplete: true };

  function setReport(changes: Partial<AlertReport>) {
    report = { ...report, ...changes };
  }

  return {
    ...endpoint.controls,
    fetchAlerts: (routePoints: LatLng[]) =>
      endpoint.handleRequest(routePoints, () => report),
    setReport,
    setAlerts: (alerts: Alert[]) => setReport({ alerts }),
  };
}

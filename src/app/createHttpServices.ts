import {
  ALERT_ENDPOINTS,
  createAlertFeed,
} from '../services/alerts/adapters/createAlertFeed';
import type { Clock } from '../services/clock/Clock';
import type { Configuration } from '../services/configuration/parseConfiguration';
import { createOpenMeteoSource } from '../services/forecast/adapters/openMeteoSource';
import { createPhotonGeocoder } from '../services/geocoder/adapters/photonGeocoder';
import {
  createHttpClient,
  type HttpClientOptions,
} from '../services/http/adapters/httpClient';
import {
  createRadarSources,
  RADAR_ENDPOINTS,
} from '../services/radar/adapters/createRadarSources';
import { createFallbackRouter } from '../services/router/adapters/fallbackRouter';
import { createOsrmEngine } from '../services/router/adapters/osrmEngine';
import { createValhallaEngine } from '../services/router/adapters/valhallaEngine';
import type { Services } from '../services/Services';

type HttpServices = Pick<
  Services,
  'forecastSource' | 'router' | 'geocoder' | 'alertFeed' | 'radarSources'
>;

interface HttpServicesOptions extends HttpClientOptions {
  /** Defaults to the system time. */
  clock?: Pick<Clock, 'getTime'>;
  alertEndpoints?: typeof ALERT_ENDPOINTS;
  radarEndpoints?: typeof RADAR_ENDPOINTS;
}

/** Imports no native library, so that the browser preview can use it too. */
export function createHttpServices(
  configuration: Configuration,
  {
    clock = { getTime: () => Date.now() },
    alertEndpoints = ALERT_ENDPOINTS,
    radarEndpoints = RADAR_ENDPOINTS,
    ...clientOptions
  }: HttpServicesOptions = {},
): HttpServices {
  const httpClient = createHttpClient(clientOptions);
  const { valhallaUrl, osrmUrl } = configuration;
  return {
    forecastSource: createOpenMeteoSource({
      httpClient,
      clock,
      baseUrl: configuration.forecastUrl,
      apiKey: configuration.forecastApiKey,
    }),
    router: createFallbackRouter([
      ...(valhallaUrl ? [createValhallaEngine(httpClient, valhallaUrl)] : []),
      ...(osrmUrl ? [createOsrmEngine(httpClient, osrmUrl)] : []),
    ]),
    geocoder: createPhotonGeocoder(httpClient, configuration.geocoderUrl),
    alertFeed: createAlertFeed({
      httpClient,
      clock,
      endpoints: alertEndpoints,
    }),
    radarSources: createRadarSources({
      httpClient,
      endpoints: radarEndpoints,
      indexUrls: configuration.radarIndexUrls,
    }),
  };
}

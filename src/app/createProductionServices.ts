import { readBuildVariables } from '../services/configuration/adapters/readBuildVariables';
import { parseConfiguration } from '../services/configuration/parseConfiguration';
import { createMapLibreRenderer } from '../services/map/adapters/createMapLibreRenderer';
import type { Services } from '../services/Services';
import { createDeviceServices } from './createDeviceServices';
import { createHttpServices } from './createHttpServices';

/** Several providers refuse requests that do not identify the app. */
const USER_AGENT = 'Milecast/1.0 (app.milecast)';

/** Throws when `.env` is invalid, with a message that names each invalid variable. */
export function createProductionServices(): Services {
  const configuration = parseConfiguration(readBuildVariables());
  const deviceServices = createDeviceServices();
  return {
    ...deviceServices,
    ...createHttpServices(configuration, {
      clock: deviceServices.clock,
      userAgent: USER_AGENT,
    }),
    MapRenderer: createMapLibreRenderer({
      basemapUrl: configuration.basemapUrl,
      userAgent: USER_AGENT,
    }),
  };
}

import { compact } from 'es-toolkit';
import { readBuildVariables } from '../services/configuration/adapters/readBuildVariables';
import { parseConfiguration } from '../services/configuration/parseConfiguration';
import { createMapLibreRenderer } from '../services/map/adapters/createMapLibreRenderer';
import type { Services } from '../services/Services';
import { createDeviceServices } from './createDeviceServices';
import { createHttpServices } from './createHttpServices';

/** Several providers refuse requests that do not identify the app. */
function buildUserAgent(contact: string | undefined): string {
  return `Milecast/1.0 (${compact(['app.milecast', contact]).join('; ')})`;
}

/** Throws when `.env` is invalid, with a message that names each invalid variable. */
export function createProductionServices(): Services {
  const configuration = parseConfiguration(readBuildVariables());
  const userAgent = buildUserAgent(configuration.userAgentContact);
  const deviceServices = createDeviceServices();
  return {
    ...deviceServices,
    ...createHttpServices(configuration, {
      clock: deviceServices.clock,
      userAgent,
    }),
    MapRenderer: createMapLibreRenderer({
      basemapUrl: configuration.basemapUrl,
      userAgent,
    }),
  };
}

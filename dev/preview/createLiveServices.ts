import type { StyleSpecification } from 'maplibre-gl';
import { createHttpServices } from '../../src/app/createHttpServices';
import { parseConfiguration } from '../../src/services/configuration/parseConfiguration';
import {
  createBasemapStyle,
  FIRST_LABEL_LAYER_ID,
} from '../../src/services/map/basemapStyle';
import { createMapRenderer } from './map/createMapRenderer';

/** The production HTTP adapters and basemap, configured by `.env` and the environment. */
export function createLiveServices() {
  const configuration = parseConfiguration(import.meta.env);
  const style = createBasemapStyle(
    configuration.basemapUrl,
  ) as StyleSpecification;
  return {
    ...createHttpServices(configuration),
    MapRenderer: createMapRenderer({
      loadStyle: async () => style,
      firstLabelLayerId: FIRST_LABEL_LAYER_ID,
    }),
  };
}

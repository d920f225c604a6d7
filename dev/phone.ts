import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { createApp } from '../src/app/createApp';
import { createDeviceServices } from '../src/app/createDeviceServices';
import { createHttpClient } from '../src/services/http/adapters/httpClient';
import { createMapLibreRenderer } from '../src/services/map/adapters/createMapLibreRenderer';
import {
  createRadarSources,
  RADAR_ENDPOINTS,
} from '../src/services/radar/adapters/createRadarSources';
import { createFakeServices } from './fakes/createFakeServices';
import { loadSampleData } from './sampleData/loadSampleData';
import { createDriveSimulator } from './simulation/createDriveSimulator';

// The debug entry for a real phone. A trip drives itself at the routed speed:
// start one from Cheyenne to Salt Lake City to meet the sample storm.

const BASEMAP_URL = 'https://tiles.openfreemap.org';
const USER_AGENT = 'Milecast/debug (app.milecast)';

const device = createDeviceServices();
const fakes = createFakeServices({ startTime: device.clock.getTime() });
loadSampleData(fakes);
fakes.location.setPermission('granted');
device.clock.subscribeToTicks(now =>
  fakes.clock.advanceTime(now - fakes.clock.getTime(), Infinity),
);

const { App, stores } = createApp({
  ...device,
  alertFeed: fakes.alertFeed,
  forecastSource: fakes.forecastSource,
  geocoder: fakes.geocoder,
  router: fakes.router,
  // The real permission and mode keep the app running while the phone is locked.
  location: {
    ...device.location,
    getCurrentPosition: fakes.location.getCurrentPosition,
    subscribeToPositions: fakes.location.subscribeToPositions,
  },
  // Only a browser can draw the sample radar tiles, so the radar is live.
  radarSources: createRadarSources({
    httpClient: createHttpClient({ userAgent: USER_AGENT }),
    endpoints: RADAR_ENDPOINTS,
    indexUrls: [],
  }),
  MapRenderer: createMapLibreRenderer({
    basemapUrl: BASEMAP_URL,
    userAgent: USER_AGENT,
  }),
});

const simulator = createDriveSimulator(fakes, stores.trip);
stores.trip.subscribe(({ activeTrip }, previous) => {
  if (activeTrip && activeTrip.trip !== previous.activeTrip?.trip) {
    simulator.setDriveState({ isDriving: true });
  }
});

AppRegistry.registerComponent(name, () => App);

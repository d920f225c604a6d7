import { once } from 'es-toolkit';
import type { Place } from '../../src/domain/route/types';
import { floorTime, HOUR_MS } from '../../src/domain/time/units';
import type { FakeServices } from '../fakes/createFakeServices';
import { createHighwayNetwork } from './createHighwayNetwork';
import { createSampleAlerts } from './createSampleAlerts';
import { createWeatherField, type WeatherField } from './createWeatherField';
import { TOWNS } from './highways';

const PLACES: Place[] = TOWNS.map(({ label, lat, lon }) => ({
  label,
  lat,
  lon,
}));

/** Returns the sample town with this label, such as "Denver, CO". */
export function getTown(label: string): Place {
  const town = PLACES.find(place => place.label === label);
  if (!town) {
    throw new Error(`usHighways.json has no town with the label "${label}".`);
  }
  return town;
}

/** Fills the fakes with sample data. The storm starts at the clock's current hour. */
export function loadSampleData(services: FakeServices): WeatherField {
  const startTime = floorTime(services.clock.getTime(), HOUR_MS);
  const weatherField = createWeatherField(startTime);
  const getNetwork = once(createHighwayNetwork);
  const [primaryRadar, backupRadar] = services.radarSources;

  services.forecastSource.setWeather(weatherField.getMeasurements);
  services.alertFeed.setAlerts(createSampleAlerts(startTime));
  services.geocoder.setPlaces(PLACES);
  services.router.setRoadNetwork({
    findPath: waypoints => getNetwork().findPath(waypoints),
    findAlternativePaths: waypoints =>
      getNetwork().findAlternativePaths(waypoints),
    getDistanceM: (from, to) => getNetwork().getDistanceM(from, to),
  });
  primaryRadar.setNowcastLength(HOUR_MS / 2);
  backupRadar.setHistoryLength(2 * HOUR_MS);
  return weatherField;
}

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createDriveSimulator } from '../../dev/simulation/createDriveSimulator';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import { createI18n } from '../../src/i18n/createTranslator';
import { describeTrip } from '../../src/shared/format/tripTexts';
import { createStores } from '../../src/store/createStores';
import { loadStoredData } from '../../src/store/storedData';
import { buildPlace, buildRoute, getKm } from '../builders';

export const HEAVY_RAIN = { precipMmH: 9, precipProb: 90, weatherCode: 65 };
export const EXTREME_RAIN = { ...HEAVY_RAIN, precipMmH: 20 };
export const ICE = { tempC: -1, precipProb: 60 };

const TICK_MS = 10 * SECOND_MS;
/** The forecast queue rounds coordinates, which moves them by up to 0.6 km. */
const ROUNDING_MARGIN_KM = 1;
const { t } = createI18n();

export const waitForPromises = () =>
  new Promise(resolve => setImmediate(resolve));

/** A weather model from `[startKm, endKm, changes]` areas on the test meridian. */
export function buildWeatherModel(...areas) {
  return point =>
    areas.find(
      ([startKm, endKm]) =>
        getKm(point) >= startKm - ROUNDING_MARGIN_KM &&
        getKm(point) <= endKm + ROUNDING_MARGIN_KM,
    )?.[2] ?? {};
}

/** Fake services with the phone parked at km 0 and the weather of `areas`. */
export function createTripServices(...areas) {
  const services = createFakeServices();
  services.forecastSource.setWeather(buildWeatherModel(...areas));
  services.location.emitPosition(buildPlace(0));
  return services;
}

/** The services of a new process on the same phone. It has no position yet. */
export function createRelaunchServices({ storage, clock }, ...areas) {
  const services = createFakeServices({ storage, startTime: clock.getTime() });
  services.forecastSource.setWeather(buildWeatherModel(...areas));
  services.location.setPermission('granted');
  services.location.clearPosition();
  return services;
}

/** Controls for the trip of `stores`. */
export function createTripControls(services, stores) {
  const simulator = createDriveSimulator(services, stores.trip);
  const getTrip = () => stores.trip.getState().activeTrip;

  async function advanceMinutes(minutes, tickMs = TICK_MS) {
    const endTime = services.clock.getTime() + minutes * MINUTE_MS;
    while (services.clock.getTime() < endTime) {
      const stepMs = Math.min(tickMs, endTime - services.clock.getTime());
      services.clock.advanceTime(stepMs, stepMs);
      await waitForPromises();
    }
  }

  return {
    services,
    stores,
    simulator,
    getTrip,
    advanceMinutes,
    getTexts: () => describeTrip(stores.formatter.getState().format, getTrip()),
    listTitles: () =>
      services.pushChannel.shownNotifications.map(({ title }) => title),

    async startTrip(route = buildRoute([0, 100])) {
      await stores.trip
        .getState()
        .startTrip({ route, routeId: null, weather: null });
      await waitForPromises();
    },

    /** Drives at the routed speed: 100 km/h covers 5 km in 3 minutes. */
    async driveMinutes(minutes, tickMs = TICK_MS) {
      simulator.setDriveState({ isDriving: true });
      await advanceMinutes(minutes, tickMs);
    },

    /** Stops the vehicle, at `point` if given, and reports it there for three minutes. */
    async parkVehicle(point = {}) {
      simulator.store.setState({ isDriving: false });
      for (let minute = 0; minute <= 3; minute++) {
        await advanceMinutes(minute === 0 ? 0 : 1, MINUTE_MS);
        services.location.emitPosition({
          ...point,
          time: services.clock.getTime(),
          speedKmh: 0,
          headingDeg: null,
        });
      }
    },

    /** Reports a vehicle that heads north at `km`. */
    async reportPosition(km, changes = {}) {
      const { lat, lon } = buildPlace(km);
      const motion = { accuracyM: 5, speedKmh: 100, headingDeg: 0 };
      services.location.emitPosition({ lat, lon, ...motion, ...changes });
      await waitForPromises();
    },
  };
}

/** Runs the stores without any screen. */
export async function launchStores(services) {
  const stores = createStores(services, t);
  const controls = createTripControls(services, stores);
  await loadStoredData(stores);
  await waitForPromises();
  return controls;
}

export async function launchTrip({
  route = buildRoute([0, 100]),
  areas = [],
  settings = {},
  services = createTripServices(...areas),
} = {}) {
  const app = await launchStores(services);
  await app.stores.settings.getState().updateSettings(settings);
  await app.startTrip(route);
  return app;
}

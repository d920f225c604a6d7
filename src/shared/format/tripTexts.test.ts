import { buildAlert, buildRoute, getKm } from '../../../test/builders';
import {
  createTripServices,
  EXTREME_RAIN,
  HEAVY_RAIN,
  ICE,
  launchTrip,
} from '../../../test/trip/tripHarness';

const LIGHT_RAIN = { precipMmH: 2 };

async function describeAfter(minutes, ...areas) {
  const app = await launchTrip({ areas, route: buildRoute([0, 200]) });
  await app.driveMinutes(minutes);
  return app.getTexts();
}

async function describeWith(setUpServices) {
  const services = createTripServices();
  setUpServices(services);
  const app = await launchTrip({ services, route: buildRoute([0, 200]) });
  return app.getTexts();
}

describe('describeTrip', () => {
  it('names the next hazard with its distance, time and temperature', async () => {
    const texts = await describeAfter(10.8, [
      50,
      50,
      { ...HEAVY_RAIN, tempC: 4 },
    ]);

    expect(texts).toMatchObject({
      level: 'caution',
      icon: 'rain',
      title: 'Heavy rain',
      headline: 'Heavy rain in 32 km',
      detailText: 'Caution · 19 min',
      distanceText: '32 km',
      temperatureText: '4°C',
      noticeText: null,
    });
  });

  it('says how far a hazard lasts from inside it', async () => {
    expect(await describeAfter(33, [50, 75, HEAVY_RAIN])).toMatchObject({
      headline: 'Heavy rain for 45 km',
      detailText: 'Caution · now',
      hazardAt: null,
    });
  });

  it('gives the side of a crosswind that is near', async () => {
    const texts = await describeAfter(0, [25, 25, { gustKmh: 55 }]);

    expect(texts.detailText).toBe('Caution · 15 min · from the left');
  });

  it('measures a hazard to its first bubble of level caution', async () => {
    const texts = await describeAfter(
      0,
      [25, 25, LIGHT_RAIN],
      [50, 50, HEAVY_RAIN],
    );

    expect(texts.headline).toBe('Heavy rain in 50 km');
  });

  it('measures to the danger that is due from inside a caution', async () => {
    const texts = await describeAfter(
      18,
      [25, 25, HEAVY_RAIN],
      [50, 50, EXTREME_RAIN],
    );

    expect(texts).toMatchObject({ level: 'danger', distanceText: '20 km' });
  });

  it('names a due hazard from inside an official alert', async () => {
    const services = createTripServices([25, 25, ICE]);
    services.alertFeed.setAlerts([buildAlert({ startKm: -10 })]);

    const app = await launchTrip({ services });

    expect(app.getTexts().headline).toBe('Ice risk in 25 km');
  });

  it('names an advisory when nothing worse lies ahead', async () => {
    expect(await describeAfter(0, [50, 50, LIGHT_RAIN])).toMatchObject({
      level: 'advisory',
      headline: 'Rain in 50 km',
    });
  });

  it('says "No hazards ahead" once the last hazard is behind', async () => {
    expect(await describeAfter(31, [25, 25, ICE])).toMatchObject({
      level: 'none',
      headline: 'No hazards ahead',
    });
  });

  it.each([
    ['Loading forecast…', s => s.forecastSource.setDelay(Infinity)],
    ['Weather unavailable', s => s.forecastSource.setFailure('server')],
    [
      'Forecast not available in this region',
      s => s.forecastSource.setWeather(() => 'outOfCoverage'),
    ],
    [
      'Incomplete forecast',
      s =>
        s.forecastSource.setWeather(point =>
          getKm(point) > 150 ? { windKmh: null } : {},
        ),
    ],
    ['Forecast looks clear', s => s.alertFeed.setFailure('server')],
    ['Finding your position', s => s.location.clearPosition()],
  ])('says "%s" without an all-clear', async (headline, setUpServices) => {
    expect(await describeWith(setUpServices)).toMatchObject({
      level: 'unknown',
      headline,
    });
  });

  it('does not lead with a distant hazard while the road before it has no data', async () => {
    const texts = await describeWith(({ forecastSource }) =>
      forecastSource.setWeather(point =>
        getKm(point) > 140 ? ICE : 'outOfCoverage',
      ),
    );

    expect(texts).toMatchObject({
      level: 'unknown',
      detailText: 'Last known: Ice risk in 150 km',
    });
  });
});

import { act, render, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildPlace } from '../../../test/builders';
import { flushPromises, startApp } from '../../../test/renderApp';
import { setCrosswindAtKm50, startSurfaceTrip } from '../../../test/surfaces';
import { createApp } from '../../app/createApp';
import { MINUTE_MS } from '../../domain/time/units';

async function startInCar(setUpServices = _services => {}) {
  const services = createFakeServices();
  services.location.setPermission('granted');
  setUpServices(services);
  const app = await startApp({ services });
  services.carDisplay.setConnected(true);
  await flushPromises();
  return app;
}

async function startTripInCar(setUpServices = setCrosswindAtKm50) {
  const app = await startInCar(setUpServices);
  await startSurfaceTrip(app);
  return app;
}

describe('connection', () => {
  test('the handlers are registered before storage has loaded', () => {
    const services = createFakeServices();

    createApp(services);

    expect(services.carDisplay.handlers).not.toBeNull();
  });

  test('a car that connects during launch gets content and location', async () => {
    const services = createFakeServices();
    services.location.setPermission('granted');

    createApp(services);
    services.carDisplay.setConnected(true);
    await flushPromises();

    expect([
      services.carDisplay.content.headline,
      services.location.mode,
    ]).toEqual(['No trip in progress', 'screen']);
  });

  test('without a car no radar is requested', async () => {
    const { services } = await startApp();

    services.clock.advanceTime(10 * MINUTE_MS, MINUTE_MS);

    expect(services.radarSources[0].requests).toEqual([]);
  });

  test('disconnecting stops location and radar', async () => {
    const { services } = await startInCar();

    services.carDisplay.setConnected(false);
    services.clock.advanceTime(10 * MINUTE_MS, MINUTE_MS);

    expect(services.location.mode).toBe('off');
    expect(services.radarSources[0].requests).toHaveLength(1);
  });
});

describe('content', () => {
  test('without a trip it says so, with the radar’s timestamp', async () => {
    const { services } = await startInCar();

    expect(services.carDisplay.content).toMatchObject({
      trip: null,
      headline: 'No trip in progress',
      detailText: 'Radar 08:00',
    });
  });

  test('a hazard shows its distance and its level', async () => {
    const { services } = await startTripInCar();

    expect(services.carDisplay.content).toMatchObject({
      level: 'caution',
      icon: 'crosswind',
      headline: 'Crosswind in 50 km',
      detailText: 'Caution · 30 min · from the left · Radar 08:00',
      trip: { remainingM: expect.closeTo(100_000, -2) },
    });
  });

  test('a clear road reads "No hazards ahead"', async () => {
    const { services } = await startTripInCar(() => {});

    expect(services.carDisplay.content.headline).toBe('No hazards ahead');
  });

  test('a failed forecast reads "Weather unavailable"', async () => {
    const { services } = await startTripInCar(({ forecastSource }) =>
      forecastSource.setFailure('server'),
    );

    expect(services.carDisplay.content).toMatchObject({
      level: 'unknown',
      headline: 'Weather unavailable',
    });
  });

  test('a failed alert check adds "Alerts not checked"', async () => {
    const { services } = await startTripInCar(({ alertFeed }) =>
      alertFeed.setFailure('server'),
    );

    expect(services.carDisplay.content.detailText).toContain(
      'Alerts not checked',
    );
  });

  test('when every radar source fails it reads "Radar unavailable"', async () => {
    const { services } = await startInCar(({ radarSources }) =>
      radarSources.forEach(source => source.setFailure('server')),
    );

    expect(services.carDisplay.content.detailText).toBe('Radar unavailable');
  });

  test('the radar button removes the timestamp and stops the requests', async () => {
    const { carDisplay, clock, radarSources } = (await startInCar()).services;

    carDisplay.pressRadar();
    clock.advanceTime(10 * MINUTE_MS, MINUTE_MS);

    expect(carDisplay.content).toMatchObject({
      isRadarOn: false,
      detailText: '',
    });
    expect(radarSources[0].requests).toHaveLength(1);
  });
});

describe('map', () => {
  /** The map is mounted alone, as in the car's own React root. */
  async function renderCarMap() {
    const { services } = await startTripInCar();
    const { MapComponent } = services.carDisplay.handlers;
    render(<MapComponent width={800} height={480} />);
    return services;
  }

  const getScene = () => screen.getByTestId('map').props.scene;
  const listLayerTypes = () => getScene().layers.map(layer => layer.type);
  const listOverlayIds = () => getScene().overlayLayers.map(layer => layer.id);

  test('it draws the route in style layers, without view markers', async () => {
    await renderCarMap();

    expect(getScene().layers.map(layer => layer.id)).toContain('route-core');
    expect(screen.getByTestId('map').props.markers).toEqual([]);
  });

  test('the radar button removes the radar layer', async () => {
    const { carDisplay } = await renderCarMap();
    expect(listLayerTypes()).toContain('raster');

    act(carDisplay.pressRadar);

    expect(listLayerTypes()).not.toContain('raster');
  });

  test('it labels the bubbles ahead with their temperature', async () => {
    await renderCarMap();

    const { features } = getScene().sources['car-temperatures'].data;
    expect(features[0].properties.text).toBe('15°');
  });

  test.each([
    [0, 'car-position-dot'],
    [80, 'car-position-arrow'],
  ])('at %i km/h it draws %s', async (speedKmh, layerId) => {
    const { location } = await renderCarMap();

    act(() => location.emitPosition({ ...buildPlace(0), speedKmh }));

    expect(listOverlayIds()).toContain(layerId);
  });
});

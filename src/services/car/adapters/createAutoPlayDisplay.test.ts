import {
  CarPlayDashboard,
  HybridAutoPlay,
  MapTemplate,
} from '@iternio/react-native-auto-play';
import { Platform } from 'react-native';
import { createAutoPlayDisplay } from './createAutoPlayDisplay';

jest.mock('@iternio/react-native-auto-play', () => ({
  Flag: { Persistent: 2 },
  setIconFont: jest.fn(),
  HybridAutoPlay: { addListener: jest.fn() },
  CarPlayDashboard: {
    addListener: jest.fn(),
    setComponent: jest.fn(),
    setButtons: jest.fn(),
  },
  MapTemplate: jest.fn(config => ({
    config,
    setRootTemplate: async () => {},
    setHeaderActions: jest.fn(),
    setMapButtons: jest.fn(),
    startNavigation: jest.fn(),
    stopNavigation: jest.fn(),
    updateManeuvers: jest.fn(),
    updateTravelEstimates: jest.fn(),
  })),
}));

const tripContent = {
  trip: {
    tripId: 'trip-1',
    origin: { label: 'Denver, Colorado', lat: 39.7, lon: -105 },
    destination: { label: 'Salt Lake City, Utah', lat: 40.8, lon: -111.9 },
    remainingM: 160_934,
    remainingS: 5410,
    timeZone: 'America/Denver',
  },
  level: 'caution',
  icon: 'crosswind',
  headline: 'Crosswind in 12 mi',
  detailText: 'Radar 9:40 AM',
  usesMiles: true,
  isRadarOn: true,
  labels: { endTrip: 'End trip', radar: 'Radar' },
};
const noTripContent = { ...tripContent, trip: null, headline: 'No trip' };

function emitEvent(scene, eventName) {
  scene.addListener.mock.calls.find(([name]) => name === eventName)[1]();
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function connectCar(content, platform = 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = {
    onConnectionChange: jest.fn(),
    onToggleRadar: jest.fn(),
    onEndTrip: jest.fn(),
  };
  const display = createAutoPlayDisplay();
  display.registerHandlers(handlers);
  display.showContent(content);
  emitEvent(HybridAutoPlay, 'didConnect');
  await flushPromises();
  return { display, handlers, template: MapTemplate.mock.results[0].value };
}

function getHeaderButtons(template) {
  return template.setHeaderActions.mock.lastCall[0].android;
}

function getHeaderTitles(template) {
  return getHeaderButtons(template).map(({ title }) => title);
}

beforeEach(() => jest.clearAllMocks());

test('shows the next hazard on a car that connects during a trip', async () => {
  const { template } = await connectCar(tripContent);

  expect(template.updateManeuvers.mock.lastCall).toMatchObject([
    { title: 'Crosswind in 12 mi', text: 'Radar 9:40 AM' },
  ]);
});

test('puts the detail text into the title on CarPlay', async () => {
  const { template } = await connectCar(tripContent, 'ios');

  expect(template.updateManeuvers.mock.lastCall[0].title).toBe(
    'Crosswind in 12 mi\nRadar 9:40 AM',
  );
});

test('shows the remaining distance in miles and the time in whole minutes', async () => {
  const { template } = await connectCar(tripContent);

  const [[destination]] = template.updateTravelEstimates.mock.lastCall;
  expect(destination.travelEstimates).toEqual({
    distanceRemaining: { value: 100, unit: 'miles' },
    timeRemaining: { seconds: 5400, timezone: 'America/Denver' },
  });
});

test('sends no update for progress below the displayed precision', async () => {
  const { display, template } = await connectCar(tripContent);

  display.showContent({
    ...tripContent,
    trip: { ...tripContent.trip, remainingM: 160_900, remainingS: 5409 },
  });
  await flushPromises();

  expect(template.updateTravelEstimates).toHaveBeenCalledTimes(1);
  expect(template.updateManeuvers).toHaveBeenCalledTimes(1);
  expect(template.setHeaderActions).toHaveBeenCalledTimes(1);
});

test('sends no update while the previous one is pending', async () => {
  const { display, template } = await connectCar(noTripContent);
  jest.clearAllMocks();
  template.setMapButtons.mockReturnValueOnce(new Promise(() => {}));

  display.showContent({ ...tripContent, isRadarOn: false });
  await flushPromises();

  expect(template.setMapButtons).toHaveBeenCalledTimes(1);
  expect(template.setHeaderActions).not.toHaveBeenCalled();
});

test('End trip reports the trip id', async () => {
  const { handlers, template } = await connectCar(tripContent);

  getHeaderButtons(template)[0].onPress();

  expect(handlers.onEndTrip).toHaveBeenCalledWith('trip-1');
});

test('the map button toggles the radar', async () => {
  const { handlers, template } = await connectCar(noTripContent);

  template.setMapButtons.mock.lastCall[0][0].onPress();

  expect(handlers.onToggleRadar).toHaveBeenCalledTimes(1);
});

test('without a trip, shows the status and starts no navigation session', async () => {
  const { template } = await connectCar(noTripContent);

  expect(getHeaderTitles(template)).toEqual(['No trip', 'Radar 9:40 AM']);
  expect(template.startNavigation).not.toHaveBeenCalled();
});

test('clears the session of an earlier connection', async () => {
  const { template } = await connectCar(noTripContent);

  expect(template.stopNavigation).toHaveBeenCalledTimes(1);
});

test('stops the navigation session when the trip ends', async () => {
  const { display, template } = await connectCar(tripContent);
  template.stopNavigation.mockClear();

  display.showContent(noTripContent);
  await flushPromises();

  expect(template.stopNavigation).toHaveBeenCalledTimes(1);
});

describe('when another app takes over guidance', () => {
  test('the trip continues with the hazard in the header', async () => {
    const { handlers, template } = await connectCar(tripContent);

    template.config.onStopNavigation();
    await flushPromises();

    expect(handlers.onEndTrip).not.toHaveBeenCalled();
    expect(getHeaderTitles(template)).toEqual([
      'Crosswind in 12 mi',
      'Radar 9:40 AM',
      'End trip',
    ]);
  });

  test('later content does not take the session back', async () => {
    const { display, template } = await connectCar(tripContent);
    template.config.onStopNavigation();

    display.showContent({ ...tripContent, headline: 'Crosswind in 11 mi' });
    await flushPromises();

    expect(template.startNavigation).toHaveBeenCalledTimes(1);
  });
});

describe('the CarPlay dashboard', () => {
  test.each([
    [tripContent, ['Crosswind in 12 mi', 'End trip']],
    [noTripContent, ['No trip', 'Radar']],
  ])('shows the status and one action (%#)', async (content, expected) => {
    await connectCar(content, 'ios');

    emitEvent(CarPlayDashboard, 'didConnect');

    const [buttons] = CarPlayDashboard.setButtons.mock.lastCall;
    expect(buttons.flatMap(button => button.titleVariants)).toEqual(expected);
  });

  test('keeps the car connected after the head unit scene disconnects', async () => {
    const { handlers } = await connectCar(tripContent, 'ios');
    emitEvent(CarPlayDashboard, 'didConnect');

    emitEvent(HybridAutoPlay, 'didDisconnect');

    expect(handlers.onConnectionChange).toHaveBeenLastCalledWith(true);
  });
});

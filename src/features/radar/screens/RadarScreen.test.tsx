import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { buildRoute, NOW } from '../../../../test/builders';
import {
  listVisibleRadarTiles,
  openRadar,
} from '../../../../test/radar/radarScreen';
import { flushPromises, pressControl } from '../../../../test/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/units';

/** 08:04 in Denver, so the latest frame is 08:00, or 15:00Z. */
const START_TIME = NOW + 4 * MINUTE_MS;

let services;
let primary;
let backup;

beforeEach(() => {
  services = createFakeServices({ startTime: START_TIME });
  [primary, backup] = services.radarSources;
});

const getTimestamp = name => screen.getByRole('heading', { name });
const getMapProps = () => screen.getByTestId('map').props;

function adjustScrubber(actionName) {
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

const advanceTimers = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

async function advanceClock(minutes) {
  act(() => services.clock.advanceTime(minutes * MINUTE_MS, Infinity));
  await flushPromises();
}

function openRadarAsPro() {
  services.billing.setEntitlement(true);
  return openRadar({ services });
}

describe('Radar frames', () => {
  it('open on the latest observation, with its timestamp and age', async () => {
    primary.setNowcastLength(HOUR_MS);

    await openRadar({ services });

    expect(getTimestamp('08:00')).toBeOnTheScreen();
    expect(screen.getByText('4 min ago')).toBeOnTheScreen();
    expect(listVisibleRadarTiles()).toEqual(['primary 15:00Z']);
  });

  it('follow the latest observation until the user selects one', async () => {
    await openRadar({ services });

    await advanceClock(6);

    expect(getTimestamp('08:10')).toBeOnTheScreen();
    expect(listVisibleRadarTiles()).toEqual(['primary 15:10Z']);
  });

  it('keep the timestamp and tiles of a paused frame through a refresh', async () => {
    await openRadar({ services });
    adjustScrubber('decrement');

    await advanceClock(6);

    expect(screen.getByText('06:10')).toBeOnTheScreen();
    expect(getTimestamp('07:50')).toBeOnTheScreen();
    expect(listVisibleRadarTiles()).toEqual(['primary 14:50Z']);
  });

  it('return to the latest observation once the paused frame has left the history', async () => {
    await openRadar({ services });
    adjustScrubber('decrement');

    await advanceClock(180);

    expect(getTimestamp('11:00')).toBeOnTheScreen();
  });

  it('after the latest observation are labelled as a forecast', async () => {
    primary.setNowcastLength(HOUR_MS);
    await openRadar({ services });

    adjustScrubber('increment');

    expect(screen.getByText('Forecast')).toBeOnTheScreen();
    expect(screen.getByText('in 6 min')).toBeOnTheScreen();
  });

  it('say when the source has no nowcast', async () => {
    await openRadar({ services });

    expect(screen.getByText('Nowcast not available here')).toBeOnTheScreen();
  });

  it('say when they are an estimate', async () => {
    primary.isEstimatedAt = () => true;

    await openRadar({ services });

    expect(screen.getByText(/^Estimated from satellites/)).toBeOnTheScreen();
  });
});

describe('Radar playback', () => {
  it('starts at the oldest frame and advances', async () => {
    await openRadar({ services });

    await pressControl('Play');
    advanceTimers(600);

    expect(getTimestamp('06:10')).toBeOnTheScreen();
    expect(listVisibleRadarTiles()).toEqual(['primary 13:10Z']);
  });

  it('holds its frame when paused', async () => {
    await openRadar({ services });
    await pressControl('Play');

    await pressControl('Pause');
    advanceTimers(5000);

    expect(getTimestamp('06:00')).toBeOnTheScreen();
  });

  it('stops while the app is in the background', async () => {
    await openRadar({ services });
    await pressControl('Play');

    act(() => services.lifecycle.setForeground(false));
    advanceTimers(5000);

    expect(getTimestamp('06:00')).toBeOnTheScreen();
  });
});

describe('Radar without live frames', () => {
  it('keeps the last frame with its timestamp when all sources fail', async () => {
    await openRadar({ services });

    primary.setFailure('server');
    backup.setFailure('server');
    await advanceClock(40);

    expect(screen.getByText('Radar unavailable')).toBeOnTheScreen();
    expect(screen.getByText('44 min ago')).toBeOnTheScreen();
    expect(listVisibleRadarTiles()).toEqual(['primary 15:00Z']);
  });

  it('recovers with "Try again"', async () => {
    primary.setFailure('server');
    backup.setFailure('server');
    await openRadar({ services });

    primary.setFailure(null);
    await pressControl('Try again');

    expect(getTimestamp('08:00')).toBeOnTheScreen();
  });

  it('says that the phone is offline', async () => {
    services.network.setOnline(false);

    await openRadar({ services });

    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });

  it('says that no source covers the map', async () => {
    primary.setCoverage(() => false);
    backup.setCoverage(() => false);

    await openRadar({ services });

    expect(screen.getByText('No radar coverage here')).toBeOnTheScreen();
  });
});

describe('Radar history', () => {
  it('of 12 h opens the purchase sheet for a free user', async () => {
    const { stores } = await openRadar({ services });

    await pressControl('Show 12 h of history');

    expect(stores.billing.getState().isSheetOpen).toBe(true);
  });

  it('offers only the length that a source holds', async () => {
    primary.setHistoryLength(3 * HOUR_MS);
    backup.setHistoryLength(2 * HOUR_MS);

    await openRadar({ services });

    expect(screen.getByText('3 h')).toBeOnTheScreen();
  });

  it('starts 12 h ago with Pro', async () => {
    await openRadarAsPro();

    expect(screen.getByText('Mon 20:00')).toBeOnTheScreen();
  });

  it('returns to 2 h on request', async () => {
    await openRadarAsPro();

    await pressControl('Show 2 h of history');

    expect(screen.getByText('06:00')).toBeOnTheScreen();
  });

  it('spans 2 h and says so for a Pro user when the source holds no more', async () => {
    primary.setHistoryLength(2 * HOUR_MS);
    backup.setHistoryLength(2 * HOUR_MS);

    await openRadarAsPro();

    expect(screen.getByText('06:00')).toBeOnTheScreen();
    expect(
      screen.getByText('This source has only 2 h of history'),
    ).toBeOnTheScreen();
  });
});

describe('Radar map', () => {
  it('draws the planned route above the radar', async () => {
    const { stores } = await openRadar({ services });

    act(() =>
      stores.planner.getState().openUnsavedRoute(buildRoute([0, 100]), null),
    );
    await flushPromises();

    const { layers } = getMapProps().scene;
    expect(layers[0].type).toBe('raster');
    expect(layers.map(({ source }) => source)).toContain('stretches');
  });

  it('centres on the position on request', async () => {
    await openRadar({ services });

    await pressControl('Show my position');

    expect(getMapProps().camera.center).toEqual({
      lat: 39.7392,
      lon: -104.9903,
    });
  });

  it('explains a denied location permission', async () => {
    services.location.setRequestResult('denied');
    await openRadar({ services });

    await pressControl('Show my position');

    expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
  });
});

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { PLACES } from '../../../dev/fakes/places';
import { flushPromises, startApp } from '../../../test/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/units';

const { denver, boulder, seattle } = PLACES;
const isWestOfUtah = ({ lon }) => lon < -114;

/** It is 13:35 UTC. */
async function setUpRadar() {
  const services = createFakeServices({
    startTime: Date.parse('2027-01-12T13:35Z'),
  });
  const { stores } = await startApp({ services });
  const [primary, backup] = services.radarSources;
  return {
    services,
    stores,
    primary,
    backup,
    getView: (display = 'phone') => stores.radar.getState().views[display],
    async watchRadar(center = denver, display = 'phone') {
      const stopWatch = stores.radar.getState().watchRadar(display, center);
      await flushPromises();
      return stopWatch;
    },
    async advanceMinutes(minutes) {
      services.clock.advanceTime(minutes * MINUTE_MS, minutes * MINUTE_MS);
      await flushPromises();
    },
  };
}

const listTimes = ({ frames }) =>
  frames.map(({ time }) => new Date(time).toISOString().slice(11, 16));

describe('radar failover', () => {
  it('loads only the first source while it works', async () => {
    const { watchRadar, getView, backup } = await setUpRadar();

    await watchRadar();

    expect(getView().source.id).toBe('primary');
    expect(backup.requests).toEqual([]);
  });

  it.each([
    ['times out', source => source.setFailure('timeout')],
    ['returns an error', source => source.setFailure('server')],
    ['lists no frames', source => (source.fetchFrames = async () => [])],
    ['serves a broken tile', source => source.setTileBroken(true)],
  ])('uses the second source when the first %s', async (_, breakSource) => {
    const { watchRadar, getView, primary } = await setUpRadar();
    breakSource(primary);

    await watchRadar();

    expect(getView().source.id).toBe('backup');
  });

  it('uses the 13:30 frame of the second source when the first ends at 12:00', async () => {
    const { watchRadar, getView, primary } = await setUpRadar();
    primary.setNewestFrameAge(95 * MINUTE_MS);

    await watchRadar();

    expect(getView().source.id).toBe('backup');
    expect(listTimes(getView()).at(-1)).toBe('13:30');
  });

  it('announces a switch once, not at each refresh', async () => {
    const { watchRadar, advanceMinutes, primary, stores } = await setUpRadar();
    const texts = [];
    stores.notices.subscribe(({ notice }) => texts.push(notice.text));
    primary.setFailure('server');

    await watchRadar();
    await advanceMinutes(5);

    expect(texts).toEqual([
      'Primary radar is unavailable. Switched to Backup.',
    ]);
  });

  it('returns to the preferred source at the next refresh', async () => {
    const { watchRadar, advanceMinutes, getView, primary } = await setUpRadar();
    primary.setFailure('server');
    await watchRadar();

    primary.setFailure(null);
    await advanceMinutes(5);

    expect(getView().source.id).toBe('primary');
  });

  it('keeps only the last observed frame when all sources fail', async () => {
    const { watchRadar, advanceMinutes, getView, primary, backup } =
      await setUpRadar();
    primary.setNowcastLength(HOUR_MS);
    await watchRadar();

    primary.setFailure('server');
    backup.setFailure('timeout');
    await advanceMinutes(5);

    expect(getView().status).toBe('unavailable');
    expect(listTimes(getView())).toEqual(['13:30']);
  });

  it('retries one minute after all sources failed', async () => {
    const { watchRadar, advanceMinutes, getView, primary, backup } =
      await setUpRadar();
    primary.setFailure('server');
    backup.setFailure('server');
    await watchRadar();

    backup.setFailure(null);
    await advanceMinutes(1);

    expect(getView().status).toBe('ready');
  });
});

describe('radar offline', () => {
  it('is unavailable at once, with the last frame', async () => {
    const { watchRadar, getView, services } = await setUpRadar();
    await watchRadar();

    services.network.setOnline(false);

    expect(getView().status).toBe('unavailable');
    expect(listTimes(getView())).toEqual(['13:30']);
  });

  it('reloads when the network returns', async () => {
    const { watchRadar, getView, services } = await setUpRadar();
    services.network.setOnline(false);
    await watchRadar();

    services.network.setOnline(true);
    await flushPromises();

    expect(getView().status).toBe('ready');
  });
});

describe('radar coverage', () => {
  it('reports a centre that no source covers, without frames', async () => {
    const { watchRadar, getView, primary, backup } = await setUpRadar();
    primary.setCoverage(isWestOfUtah);
    backup.setCoverage(isWestOfUtah);
    await watchRadar(seattle);

    await watchRadar(denver);

    expect(getView()).toMatchObject({ status: 'notCovered', frames: [] });
  });

  it('serves the phone and the car from the sources of their own centres', async () => {
    const { watchRadar, getView, primary } = await setUpRadar();
    primary.setCoverage(isWestOfUtah);

    await watchRadar(seattle, 'phone');
    await watchRadar(denver, 'car');

    expect(getView('phone').source.id).toBe('primary');
    expect(getView('car').source.id).toBe('backup');
  });

  it('requests nothing for a small pan', async () => {
    const { watchRadar, primary } = await setUpRadar();
    const stopWatch = await watchRadar(denver);

    stopWatch();
    await watchRadar(boulder);

    expect(primary.requests).toHaveLength(1);
  });

  it('ignores a late response for an earlier centre', async () => {
    const { watchRadar, getView, primary } = await setUpRadar();
    let finishTileCheck;
    primary.setCoverage(isWestOfUtah);
    primary.checkTile = () =>
      new Promise(resolve => (finishTileCheck = resolve));
    await watchRadar(seattle);
    await watchRadar(denver);

    finishTileCheck();
    await flushPromises();

    expect(getView().source.id).toBe('backup');
  });
});

describe('radar refresh', () => {
  it('adds new frames after 5 minutes', async () => {
    const { watchRadar, advanceMinutes, getView } = await setUpRadar();
    await watchRadar();

    await advanceMinutes(5);

    expect(listTimes(getView()).at(-1)).toBe('13:40');
  });

  it('stops when the watch ends', async () => {
    const { watchRadar, advanceMinutes, primary } = await setUpRadar();
    const stopWatch = await watchRadar();

    stopWatch();
    await advanceMinutes(10);

    expect(primary.requests).toHaveLength(1);
  });

  it('continues when a replaced watch ends', async () => {
    const { watchRadar, advanceMinutes, primary } = await setUpRadar();
    const stopReplacedWatch = await watchRadar(denver);
    await watchRadar(boulder);

    stopReplacedWatch();
    await advanceMinutes(5);

    expect(primary.requests).toHaveLength(2);
  });

  it('does not present hours-old frames as live while it reloads', async () => {
    const { watchRadar, advanceMinutes, getView, primary } = await setUpRadar();
    const stopWatch = await watchRadar();
    stopWatch();
    await advanceMinutes(180);
    primary.setDelay(Infinity);

    await watchRadar();

    expect(getView().status).toBe('loading');
  });
});

describe('radar history', () => {
  it('is 2 hours without Pro', async () => {
    const { watchRadar, getView } = await setUpRadar();

    await watchRadar();

    expect(listTimes(getView())[0]).toBe('11:30');
  });

  it('is 12 hours with Pro, from the source that holds them', async () => {
    const { watchRadar, getView, primary, services } = await setUpRadar();
    primary.setHistoryLength(3 * HOUR_MS);
    await watchRadar();

    services.billing.emitEntitlement(true);
    await flushPromises();

    expect(getView().source.id).toBe('backup');
    expect(listTimes(getView())[0]).toBe('01:30');
  });
});

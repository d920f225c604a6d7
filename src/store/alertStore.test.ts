import { buildAlert, buildRoute } from '../../test/builders';
import { flushPromises, startApp } from '../../test/renderApp';
import { MINUTE_MS } from '../domain/time/units';

const ROUTE = buildRoute([0, 100]);

/** The feed lists one alert on `ROUTE`, and the first check has finished. */
async function watchRoute() {
  const { stores, services } = await startApp();
  const { alertFeed, clock, network } = services;
  alertFeed.setAlerts([buildAlert()]);
  const stopWatch = stores.alerts.getState().watchAlerts(ROUTE);
  await flushPromises();
  return {
    alertFeed,
    network,
    stopWatch,
    store: stores.alerts,
    getAlerts: () => stores.alerts.getState().entries.get(ROUTE.pathKey).alerts,
    async advanceMinutes(minutes) {
      clock.advanceTime(minutes * MINUTE_MS, minutes * MINUTE_MS);
      await flushPromises();
    },
  };
}

const listIds = ({ crossings }) => crossings.map(({ alert }) => alert.id);

describe('alert store', () => {
  it('shares one check between two watches of a route', async () => {
    const { store, alertFeed } = await watchRoute();

    store.getState().watchAlerts(ROUTE);

    expect(alertFeed.requests).toHaveLength(1);
  });

  it('drops an alert that has left the feed after 5 minutes', async () => {
    const { alertFeed, advanceMinutes, getAlerts } = await watchRoute();

    alertFeed.setAlerts([]);
    await advanceMinutes(5);

    expect(getAlerts()).toMatchObject({ status: 'checked', crossings: [] });
  });

  it('stops checking when the watch ends', async () => {
    const { alertFeed, advanceMinutes, stopWatch } = await watchRoute();

    stopWatch();
    await advanceMinutes(10);

    expect(alertFeed.requests).toHaveLength(1);
  });

  it('keeps the known alerts when a check fails', async () => {
    const { alertFeed, advanceMinutes, getAlerts } = await watchRoute();

    alertFeed.setFailure('server');
    await advanceMinutes(5);

    expect(getAlerts().status).toBe('failed');
    expect(listIds(getAlerts())).toEqual(['alert-1']);
  });

  it('keeps a known alert that an incomplete report lacks', async () => {
    const { alertFeed, advanceMinutes, getAlerts } = await watchRoute();

    alertFeed.setReport({
      alerts: [buildAlert({ id: 'alert-2' })],
      isComplete: false,
    });
    await advanceMinutes(5);

    expect(getAlerts().status).toBe('incomplete');
    expect(listIds(getAlerts())).toEqual(['alert-2', 'alert-1']);
  });

  it('retries a failed check after one minute', async () => {
    const { alertFeed, advanceMinutes, getAlerts } = await watchRoute();
    alertFeed.setFailure('server');
    await advanceMinutes(5);

    alertFeed.setFailure(null);
    await advanceMinutes(1);

    expect(getAlerts().status).toBe('checked');
  });

  it('does not retry before Retry-After has elapsed', async () => {
    const { alertFeed, advanceMinutes } = await watchRoute();
    alertFeed.setFailure('rateLimited', 10 * MINUTE_MS);
    await advanceMinutes(5);

    await advanceMinutes(9);

    expect(alertFeed.requests).toHaveLength(2);
  });

  it('repeats a failed check when the network returns', async () => {
    const { alertFeed, network, advanceMinutes, getAlerts } =
      await watchRoute();
    alertFeed.setFailure('network');
    await advanceMinutes(5);
    network.setOnline(false);

    alertFeed.setFailure(null);
    network.setOnline(true);
    await flushPromises();

    expect(getAlerts().status).toBe('checked');
  });

  it('evicts the oldest unwatched route above 30 routes', async () => {
    const { store } = await watchRoute();
    const routes = Array.from({ length: 35 }, (_, index) =>
      buildRoute([0, index + 1]),
    );

    routes.forEach(route => store.getState().watchAlerts(route)());
    await flushPromises();

    const { entries } = store.getState();
    expect(entries.has(routes[0].pathKey)).toBe(false);
    expect(entries.has(ROUTE.pathKey)).toBe(true);
  });
});

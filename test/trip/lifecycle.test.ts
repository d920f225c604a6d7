import { createI18n } from '../../src/i18n/createTranslator';
import { createStores } from '../../src/store/createStores';
import { loadStoredData } from '../../src/store/storedData';
import { buildRoute, NOW } from '../builders';
import {
  createRelaunchServices,
  createTripServices,
  HEAVY_RAIN,
  launchStores,
  launchTrip,
  waitForPromises,
} from './tripHarness';

const readStoredTrip = ({ storage }) =>
  JSON.parse(storage.items.get('trip')).data.trip;
const listDataKeys = ({ storage }) =>
  [...storage.items.keys()].filter(key => key.startsWith('tripData/'));

describe('ending a trip', () => {
  it('stores the ended state and removes the route and its weather', async () => {
    const app = await launchTrip();
    await app.driveMinutes(1);

    await app.stores.trip.getState().endActiveTrip();

    expect(readStoredTrip(app.services)).toMatchObject({
      state: 'ended',
      endedAt: NOW + 60_000,
    });
    expect(listDataKeys(app.services)).toEqual([]);
  });

  it('stops location, refresh and notifications', async () => {
    const app = await launchTrip();
    const { location, forecastSource, alertFeed, pushChannel } = app.services;

    await app.stores.trip.getState().endActiveTrip();
    await app.advanceMinutes(30);

    expect(location.mode).toBe('off');
    expect(forecastSource.requests).toHaveLength(1);
    expect(alertFeed.requests).toHaveLength(1);
    expect(pushChannel.scheduledNotifications).toEqual([]);
    expect(pushChannel.tripStatus).toBeNull();
  });

  it('ignores the id of an earlier trip', async () => {
    const app = await launchTrip();
    const { endTrip } = app.stores.trip.getState();
    const earlierId = app.getTrip().trip.id;
    await endTrip(earlierId);
    await app.startTrip();

    await endTrip(earlierId);

    expect(app.getTrip().trip.state).toBe('active');
  });

  it('sends no warning that was still waiting for the watch', async () => {
    const services = createTripServices([25, 25, HEAVY_RAIN]);
    let replyFromWatch;
    services.surfacePublisher.playWatchHaptic = () =>
      new Promise(resolve => (replyFromWatch = resolve));
    const app = await launchTrip({ services });

    await app.stores.trip.getState().endActiveTrip();
    replyFromWatch(false);
    await waitForPromises();

    expect(app.listTitles()).toEqual([]);
  });

  const END_SOURCES = [
    [
      'a notification',
      ({ pushChannel }, tripId) =>
        pushChannel.pressAction({ type: 'endTrip', tripId }),
    ],
    [
      'the watch',
      ({ surfacePublisher }, tripId) => surfacePublisher.pressEndTrip(tripId),
    ],
  ];

  it.each(END_SOURCES)('ends from %s', async (_, pressEnd) => {
    const app = await launchTrip();

    await pressEnd(app.services, app.getTrip().trip.id);

    expect(app.getTrip()).toBeNull();
  });

  it.each(END_SOURCES)(
    'ends from %s before the stored trip has loaded',
    async (_, pressEnd) => {
      const app = await launchTrip();
      const services = createRelaunchServices(app.services);
      const stores = createStores(services, createI18n().t);

      const press = pressEnd(services, app.getTrip().trip.id);
      await Promise.all([press, loadStoredData(stores)]);

      expect(stores.trip.getState().activeTrip).toBeNull();
      expect(readStoredTrip(services).state).toBe('ended');
    },
  );

  it('does not resume a trip that a surface ended while the app was not running', async () => {
    const app = await launchTrip();
    const services = createRelaunchServices(app.services);
    services.surfacePublisher.setEndedTripId(app.getTrip().trip.id);

    const relaunched = await launchStores(services);

    expect(relaunched.getTrip()).toBeNull();
    expect(readStoredTrip(services).state).toBe('ended');
  });

  it('ends a trip that a surface ended while the app was suspended', async () => {
    const app = await launchTrip();
    app.services.lifecycle.setForeground(false);
    app.services.surfacePublisher.setEndedTripId(app.getTrip().trip.id);

    app.services.lifecycle.setForeground(true);
    await waitForPromises();

    expect(app.getTrip()).toBeNull();
  });
});

describe('starting during another trip', () => {
  it('keeps the trip when the route is the same', async () => {
    const app = await launchTrip();
    const { trip } = app.getTrip();

    await app.startTrip();

    expect(app.getTrip().trip).toBe(trip);
    expect(app.stores.trip.getState().pendingRequest).toBeNull();
  });

  it('stores the new trip once the driver confirms', async () => {
    const app = await launchTrip();
    await app.startTrip(buildRoute([0, 200]));

    await app.stores.trip.getState().confirmPendingRequest();
    await waitForPromises();

    const relaunched = await launchStores(createRelaunchServices(app.services));
    expect(relaunched.getTexts().remainingDistanceText).toBe('200 km');
  });
});

describe('storage', () => {
  const RAIN = [50, 75, HEAVY_RAIN];
  /** More than any update below performs. */
  const WRITE_COUNTS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

  async function relaunchAfterInterruption({ services }) {
    services.storage.allowWrites();
    const relaunched = await launchStores(
      createRelaunchServices(services, RAIN),
    );
    expect(relaunched.stores.notices.getState().notice).toBeNull();
    return relaunched.getTrip() && relaunched.getTexts().remainingTimeText;
  }

  it.each(WRITE_COUNTS)(
    'has no trip or a whole one after %i writes of a start',
    async writeCount => {
      const app = await launchStores(createTripServices(RAIN));
      app.services.storage.failWrites(writeCount);

      await app.startTrip();

      expect(await relaunchAfterInterruption(app)).toBe(
        writeCount < 3 ? null : '1 h',
      );
    },
  );

  it.each(WRITE_COUNTS)(
    'has the old route or the new one after %i writes of a re-route',
    async writeCount => {
      const app = await launchTrip({ route: buildRoute([0, 22, 100]) });
      app.services.storage.failWrites(writeCount);

      await app.stores.trip.getState().skipNextStop();
      await waitForPromises();

      expect(await relaunchAfterInterruption(app)).toBe(
        writeCount < 3 ? '1 h 10 min' : '1 h',
      );
    },
  );

  it.each(WRITE_COUNTS.slice(0, 5))(
    'has an active or an ended trip after %i writes of an end',
    async writeCount => {
      const app = await launchTrip();
      app.services.storage.failWrites(writeCount);

      await app.stores.trip.getState().endActiveTrip();

      expect(await relaunchAfterInterruption(app)).toBe(
        writeCount < 1 ? '1 h' : null,
      );
    },
  );

  it('stores a hazard before it is announced', async () => {
    const services = createTripServices([25, 25, HEAVY_RAIN]);
    let storedText;
    services.pushChannel.showNotification = async () => {
      storedText = services.storage.items.get('trip');
    };

    await launchTrip({ services });

    expect(JSON.parse(storedText).data.session.notifiedHazards).toMatchObject([
      { key: 'rain', level: 'caution' },
    ]);
  });

  it('keeps warning when writes fail, and reports the failure once', async () => {
    const app = await launchTrip({ areas: [RAIN] });
    const noticeTexts = [];
    app.stores.notices.subscribe(({ notice }) => noticeTexts.push(notice.text));
    app.services.storage.failWrites();

    await app.driveMinutes(20);

    expect(app.listTitles()).toEqual(['Heavy rain in 25 km']);
    expect(noticeTexts).toEqual([expect.stringMatching(/^Couldn’t save/)]);
  });

  it('stores one copy of the path while the trip record cannot be written', async () => {
    const services = createTripServices();
    const { writeItem } = services.storage;
    services.storage.writeItem = (key, value) =>
      key === 'trip' ? Promise.reject(new Error()) : writeItem(key, value);
    const app = await launchTrip({ services });
    const earlierKeys = listDataKeys(services);

    await app.driveMinutes(5);

    expect(listDataKeys(services)).toEqual(earlierKeys);
  });

  it('reports an unreadable trip and leaves its record untouched', async () => {
    const services = createTripServices();
    services.storage.items.set('trip', '{"version":1,"data":');

    const app = await launchStores(services);

    expect(app.stores.notices.getState().notice.tone).toBe('error');
    expect(services.storage.items.get('trip')).toBe('{"version":1,"data":');
  });

  it('writes 12 times in 10 minutes of one position a second', async () => {
    const app = await launchTrip();
    const writeItem = jest.spyOn(app.services.storage, 'writeItem');

    await app.driveMinutes(10, 1000);

    expect(writeItem).toHaveBeenCalledTimes(12);
  });
});

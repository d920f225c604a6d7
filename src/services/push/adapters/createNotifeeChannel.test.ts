import notifee, { AlarmType, EventType } from '@notifee/react-native';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { Platform } from 'react-native';
import { createTranslator } from '../../../i18n/createTranslator';
import { createNotifeeChannel } from './createNotifeeChannel';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...require('@notifee/react-native/dist/types/Notification'),
  ...require('@notifee/react-native/dist/types/NotificationAndroid'),
  ...require('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelAllNotifications: jest.fn(),
    createChannels: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    isChannelBlocked: jest.fn(async () => false),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    setNotificationCategories: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

const status = { tripId: 'trip-1', title: 'Ice in 9 mi', body: 'Caution' };
const warning = { ...status, id: 'ice', delivery: 'vibrating' };

function createChannel(platform, isForeground = true, isCarConnected = false) {
  jest.replaceProperty(Platform, 'OS', platform);
  let setForeground;
  const lifecycle = {
    subscribe(listener) {
      setForeground = listener;
      listener(isForeground);
    },
  };
  const channel = createNotifeeChannel(
    lifecycle,
    createTranslator(),
    () => isCarConnected,
  );
  return { ...channel, setForeground };
}

function getDisplayedPayloads() {
  return notifee.displayNotification.mock.calls.map(([payload]) => payload);
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

beforeEach(() => jest.clearAllMocks());

describe('a warning', () => {
  const markup = { ...warning, title: '<b>A & B</b>', body: '< 400 m\nFog' };

  test('is escaped as HTML on Android', async () => {
    await createChannel('android').showNotification(markup);

    expect(getDisplayedPayloads()).toMatchObject([
      { title: '&lt;b&gt;A &amp; B&lt;/b&gt;', body: '&lt; 400 m<br>Fog' },
    ]);
  });

  test('is not escaped on iOS', async () => {
    await createChannel('ios').showNotification(markup);

    expect(getDisplayedPayloads()[0].title).toBe('<b>A & B</b>');
  });

  test.each([
    ['vibrating', 'timeSensitive', 'default'],
    ['audible', 'timeSensitive', 'default'],
    ['silent', 'passive', undefined],
  ])('with delivery %s is %s on iOS', async (delivery, level, sound) => {
    await createChannel('ios').showNotification({ ...warning, delivery });

    const [{ ios }] = getDisplayedPayloads();
    expect([ios.interruptionLevel, ios.sound]).toEqual([level, sound]);
  });

  test.each([
    ['vibrating', true, 'default'],
    ['audible', false, 'default'],
    ['silent', false, undefined],
  ])(
    'with delivery %s uses an Android channel with vibration %s',
    async (delivery, vibration, sound) => {
      await createChannel('android').showNotification({ ...warning, delivery });

      const [channels] = notifee.createChannels.mock.lastCall;
      const [{ android }] = getDisplayedPayloads();
      const channel = validateAndroidChannel(
        channels.find(({ id }) => id === android.channelId),
      );
      expect([channel.vibration, channel.sound]).toEqual([vibration, sound]);
    },
  );

  test('is scheduled with an inexact alarm', async () => {
    await createChannel('android').scheduleNotification(warning, 5000);

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: 5000,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });
});

describe('scheduling from the background', () => {
  test('is skipped after a headless start on Android', async () => {
    await createChannel('android', false).scheduleNotification(warning, 5000);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('succeeds while the foreground service runs', async () => {
    const channel = createChannel('android');
    await channel.showTripStatus(status);
    channel.setForeground(false);

    await channel.scheduleNotification(warning, 5000);

    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  test('succeeds while Android Auto is connected', async () => {
    const channel = createChannel('android', false, true);

    await channel.scheduleNotification(warning, 5000);

    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  test('succeeds on iOS', async () => {
    await createChannel('ios', false).scheduleNotification(warning, 5000);

    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  });
});

describe('hasPermission', () => {
  test('is true when the app is authorized', async () => {
    expect(await createChannel('android').hasPermission()).toBe(true);
  });

  test('is false when a warning channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await createChannel('android').hasPermission()).toBe(false);
  });
});

test.each(['Caution', ''])(
  'payloads with the body "%s" pass the validation of Notifee',
  async body => {
    const channel = createChannel('android');

    await channel.showNotification({ ...warning, body });
    await channel.showTripStatus({ ...status, body });

    expect(getDisplayedPayloads().map(validateNotification)).toMatchObject([
      { id: 'ice' },
      { id: 'tripStatus' },
    ]);
  },
);

describe('the trip status', () => {
  test('starts a foreground service of type location', async () => {
    await createChannel('android').showTripStatus(status);

    expect(getDisplayedPayloads()).toMatchObject([
      { android: { asForegroundService: true, foregroundServiceTypes: [8] } },
    ]);
  });

  test('is not a notification on iOS', async () => {
    await createChannel('ios').showTripStatus(status);

    expect(getDisplayedPayloads()).toEqual([]);
  });

  test('waits for the foreground to start the service', async () => {
    const channel = createChannel('android', false);
    await channel.showTripStatus(status);
    expect(getDisplayedPayloads()).toEqual([]);

    channel.setForeground(true);
    await flushPromises();

    expect(getDisplayedPayloads()).toMatchObject([{ title: 'Ice in 9 mi' }]);
  });

  test('updates a running service from the background', async () => {
    const channel = createChannel('android');
    await channel.showTripStatus(status);
    channel.setForeground(false);

    await channel.showTripStatus({ ...status, title: 'Ice in 8 mi' });

    expect(getDisplayedPayloads()[1].title).toBe('Ice in 8 mi');
  });

  test('stops the service on cancelAllNotifications', async () => {
    const channel = createChannel('android');
    await channel.showTripStatus(status);

    await channel.cancelAllNotifications();

    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('does not start the service after a cancellation', async () => {
    const channel = createChannel('android');

    await Promise.all([
      channel.showTripStatus(status),
      channel.cancelAllNotifications(),
    ]);

    expect(getDisplayedPayloads()).toEqual([]);
  });
});

describe('an action', () => {
  function buildDetail(id) {
    return {
      notification: { data: { tripId: 'trip-1' } },
      pressAction: { id },
    };
  }

  async function collectActions(channel) {
    const actions = [];
    await flushPromises();
    channel.subscribeToActions(async action => actions.push(action));
    await flushPromises();
    return actions;
  }

  test('pressed in the background reaches a later subscriber', async () => {
    const channel = createChannel('android');
    const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

    handleEvent({
      type: EventType.ACTION_PRESS,
      detail: buildDetail('endTrip'),
    });

    expect(await collectActions(channel)).toEqual([
      { type: 'endTrip', tripId: 'trip-1' },
    ]);
  });

  test('that launched the app on Android is delivered', async () => {
    notifee.getInitialNotification.mockResolvedValueOnce(
      buildDetail('default'),
    );

    expect(await collectActions(createChannel('android'))).toEqual([
      { type: 'openTrip', tripId: 'trip-1' },
    ]);
  });

  test('is not reported for a delivery event', async () => {
    const channel = createChannel('ios');
    const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;

    handleEvent({ type: EventType.DELIVERED, detail: buildDetail('default') });

    expect(await collectActions(channel)).toEqual([]);
  });
});

import {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import { escape } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { Platform } from 'react-native';
import { colors } from '../../../shared/theme';
import type { TripNotification, TripStatus } from '../PushChannel';

export const END_TRIP_ACTION_ID = 'endTrip';
export const WARNING_CHANNEL_IDS: TripNotification['delivery'][] = [
  'vibrating',
  'audible',
];

const TRIP_CATEGORY_ID = 'trip';
const TRIP_STATUS_ID = 'tripStatus';
/** Alternating pause and vibration durations. */
const WARNING_VIBRATION_MS = [100, 500, 200, 500];

const PASSIVE_OPTIONS: NotificationIOS = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: { banner: false, sound: false, list: true },
};

const TIME_SENSITIVE_OPTIONS: NotificationIOS = {
  interruptionLevel: 'timeSensitive',
  sound: 'default',
};

/**
 * One channel per `delivery`, and one for the trip status. Android fixes a
 * channel's sound and vibration at creation: a change needs a new id.
 */
export function buildChannels(t: TFunction): AndroidChannel[] {
  const channels: AndroidChannel[] = [
    {
      id: 'vibrating',
      name: t('device.notifications.channels.vibrating'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
      vibration: true,
      vibrationPattern: WARNING_VIBRATION_MS,
    },
    {
      id: 'audible',
      name: t('device.notifications.channels.audible'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    {
      id: 'silent',
      name: t('device.notifications.channels.silent'),
      importance: AndroidImportance.LOW,
    },
    {
      id: TRIP_STATUS_ID,
      name: t('device.notifications.channels.tripStatus'),
      // Without a sound. A lower importance would hide it on the lock screen.
      importance: AndroidImportance.DEFAULT,
    },
  ];
  return channels.map(channel => ({
    badge: false,
    vibration: false,
    ...channel,
  }));
}

export function buildTripCategory(t: TFunction): IOSNotificationCategory {
  return {
    id: TRIP_CATEGORY_ID,
    actions: [
      {
        id: END_TRIP_ACTION_ID,
        title: t('device.notifications.endTrip'),
        destructive: true,
      },
    ],
  };
}

/** Notifee parses titles and bodies as HTML on Android only. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escape(text).replace(/\n/g, '<br>') : text;
}

function buildPayload(
  { tripId, title, body }: TripStatus,
  android: NotificationAndroid,
  t: TFunction,
): Notification {
  return {
    title: encodeText(title),
    body: encodeText(body),
    data: { tripId },
    android: {
      smallIcon: 'ic_notification',
      color: colors.accent,
      visibility: AndroidVisibility.PUBLIC,
      // Notifee rejects this style with an empty text.
      ...(body !== '' && {
        style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
      }),
      pressAction: { id: 'default' },
      actions: [
        {
          title: t('device.notifications.endTrip'),
          pressAction: { id: END_TRIP_ACTION_ID },
        },
      ],
      ...android,
    },
  };
}

export function buildWarningPayload(
  notification: TripNotification,
  t: TFunction,
): Notification {
  const { id, delivery } = notification;
  return {
    ...buildPayload(
      notification,
      { channelId: delivery, showTimestamp: true },
      t,
    ),
    id,
    ios: {
      categoryId: TRIP_CATEGORY_ID,
      ...(delivery === 'silent' ? PASSIVE_OPTIONS : TIME_SENSITIVE_OPTIONS),
    },
  };
}

export function buildStatusPayload(
  status: TripStatus,
  t: TFunction,
): Notification {
  const android: NotificationAndroid = {
    channelId: TRIP_STATUS_ID,
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    ],
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
  };
  return { ...buildPayload(status, android, t), id: TRIP_STATUS_ID };
}

import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Mutex } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { Platform } from 'react-native';
import type { AppLifecycle } from '../../lifecycle/AppLifecycle';
import type { PushChannel, TripStatus } from '../PushChannel';
import { listenForActions } from './listenForActions';
import {
  buildChannels,
  buildStatusPayload,
  buildTripCategory,
  buildWarningPayload,
  WARNING_CHANNEL_IDS,
} from './notifeePayloads';

/** Android lets the user block a channel while the app's permission stays granted. */
async function allowsWarnings({
  authorizationStatus,
}: NotificationSettings): Promise<boolean> {
  const blockedFlags = await Promise.all(
    WARNING_CHANNEL_IDS.map(id => notifee.isChannelBlocked(id)),
  );
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !blockedFlags.includes(true)
  );
}

export function createNotifeeChannel(
  lifecycle: AppLifecycle,
  t: TFunction,
  isCarConnected: () => boolean,
): PushChannel {
  const registration =
    Platform.OS === 'android'
      ? notifee.createChannels(buildChannels(t))
      : notifee.setNotificationCategories([buildTripCategory(t)]);
  const mutex = new Mutex();
  let tripStatus: TripStatus | null = null;
  let isForeground = false;
  let isServiceRunning = false;
  let finishServiceTask: (() => void) | undefined;

  /** Notifee runs calls concurrently, so a cancellation could overtake an earlier display. */
  async function runSerially(operation: () => Promise<unknown>) {
    await mutex.acquire();
    try {
      await registration;
      await operation();
    } finally {
      mutex.release();
    }
  }

  /** Android kills an app that starts a location service from the background. */
  async function displayTripStatus() {
    if (tripStatus && (isServiceRunning || isForeground)) {
      await notifee.displayNotification(buildStatusPayload(tripStatus, t));
      isServiceRunning = true;
    }
  }

  /**
   * Android delivers a scheduled notification with a headless start, which
   * resumes the trip without location. Scheduling from that state would repeat
   * "Hazard alerts stopped" indefinitely.
   */
  function canSchedule(): boolean {
    return (
      Platform.OS !== 'android' ||
      isForeground ||
      isServiceRunning ||
      isCarConnected()
    );
  }

  // JavaScript timers run in the background until this task's promise resolves.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishServiceTask = resolve;
      }),
  );

  lifecycle.subscribe(isNowForeground => {
    isForeground = isNowForeground;
    if (isForeground && tripStatus && !isServiceRunning) {
      runSerially(displayTripStatus).catch(error =>
        console.error('Starting the foreground service failed', error),
      );
    }
  });

  return {
    hasPermission: async () =>
      allowsWarnings(await notifee.getNotificationSettings()),

    requestPermission: async () =>
      allowsWarnings(await notifee.requestPermission()),

    showNotification: notification =>
      runSerially(() =>
        notifee.displayNotification(buildWarningPayload(notification, t)),
      ),

    scheduleNotification: (notification, time) =>
      runSerially(async () => {
        if (canSchedule()) {
          await notifee.createTriggerNotification(
            buildWarningPayload(notification, t),
            {
              type: TriggerType.TIMESTAMP,
              timestamp: time,
              // An inexact alarm fires in Doze mode and needs no permission.
              alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
            },
          );
        }
      }),

    cancelAllNotifications() {
      tripStatus = null;
      return runSerially(async () => {
        if (isServiceRunning) {
          isServiceRunning = false;
          finishServiceTask?.();
          await notifee.stopForegroundService();
        }
        await notifee.cancelAllNotifications();
      });
    },

    async showTripStatus(status) {
      if (Platform.OS === 'android') {
        tripStatus = status;
        await runSerially(displayTripStatus);
      }
    },

    subscribeToActions: listenForActions(),
  };
}

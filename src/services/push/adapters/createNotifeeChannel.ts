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
} from './notifeePayloads';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export function createNotifeeChannel(
  lifecycle: AppLifecycle,
  t: TFunction,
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
      isAuthorized(await notifee.getNotificationSettings()),

    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),

    showNotification: notification =>
      runSerially(() =>
        notifee.displayNotification(buildWarningPayload(notification, t)),
      ),

    scheduleNotification: (notification, time) =>
      runSerially(() =>
        notifee.createTriggerNotification(
          buildWarningPayload(notification, t),
          {
            type: TriggerType.TIMESTAMP,
            timestamp: time,
            // An inexact alarm fires in Doze mode and needs no permission.
            alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
          },
        ),
      ),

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

import type { EpochMs } from '../../domain/time/units';
import type { Unsubscribe } from '../Unsubscribe';

export interface TripNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  tripId: string;
  /** Plain text. */
  title: string;
  body: string;
  /**
   * `vibrating` and `audible` are time-sensitive and play a sound; `audible`
   * does not vibrate where the platform lets an app choose. `silent` only
   * appears in the list.
   */
  delivery: 'vibrating' | 'audible' | 'silent';
}

export type TripStatus = Pick<TripNotification, 'tripId' | 'title' | 'body'>;

export interface NotificationAction {
  type: 'openTrip' | 'endTrip';
  tripId: string;
}

export interface PushChannel {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  showNotification(notification: TripNotification): Promise<void>;
  scheduleNotification(
    notification: TripNotification,
    time: EpochMs,
  ): Promise<void>;
  /** Removes every shown and scheduled notification, and the trip status. */
  cancelAllNotifications(): Promise<void>;
  /**
   * Android: starts or updates the foreground service and its ongoing
   * notification. It needs the location permission, and the first call must
   * come from the foreground. On iOS the live activity has this role.
   */
  showTripStatus(status: TripStatus): Promise<void>;
  /** Also delivers the action that launched the app. The adapter awaits `listener`. */
  subscribeToActions(
    listener: (action: NotificationAction) => Promise<void>,
  ): Unsubscribe;
}

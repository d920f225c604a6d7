import { createStore } from 'zustand/vanilla';
import type { EpochMs } from '../../src/domain/time/units';
import type {
  NotificationAction,
  TripNotification,
  TripStatus,
} from '../../src/services/push/PushChannel';
import { createEmitter } from './createEmitter';

interface PushState {
  /** Every `showNotification` call, oldest first. Cancellation keeps this log. */
  shownNotifications: TripNotification[];
  /** The latest request for each id. */
  scheduledNotifications: (TripNotification & { time: EpochMs })[];
  tripStatus: TripStatus | null;
}

export function createFakePushChannel() {
  const actions = createEmitter<NotificationAction, Promise<void>>();
  const store = createStore<PushState>(() => ({
    shownNotifications: [],
    scheduledNotifications: [],
    tripStatus: null,
  }));
  let isPermitted = true;

  return {
    store,
    get shownNotifications() {
      return store.getState().shownNotifications;
    },
    get scheduledNotifications() {
      return store.getState().scheduledNotifications;
    },
    get tripStatus() {
      return store.getState().tripStatus;
    },
    hasPermission: async () => isPermitted,
    requestPermission: async () => isPermitted,
    async showNotification(notification: TripNotification) {
      store.setState(state => ({
        shownNotifications: [...state.shownNotifications, notification],
      }));
    },
    async scheduleNotification(notification: TripNotification, time: EpochMs) {
      store.setState(state => ({
        scheduledNotifications: [
          ...state.scheduledNotifications.filter(
            ({ id }) => id !== notification.id,
          ),
          { ...notification, time },
        ],
      }));
    },
    async cancelAllNotifications() {
      store.setState({ scheduledNotifications: [], tripStatus: null });
    },
    async showTripStatus(tripStatus: TripStatus) {
      store.setState({ tripStatus });
    },
    subscribeToActions: actions.subscribe,

    setPermission(isGranted: boolean) {
      isPermitted = isGranted;
    },
    /** Resolves when every listener has handled `action`. */
    async pressAction(action: NotificationAction) {
      await Promise.all(actions.emitEvent(action));
    },
  };
}

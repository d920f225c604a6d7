import notifee, {
  EventType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationAction, PushChannel } from '../PushChannel';
import { END_TRIP_ACTION_ID } from './notifeePayloads';

type ActionListener = (action: NotificationAction) => Promise<void>;

/**
 * Registers Notifee's event handlers, which a headless start needs before the
 * bundle finishes loading. An action waits for the first subscriber.
 */
export function listenForActions(): PushChannel['subscribeToActions'] {
  const listeners = new Set<ActionListener>();
  let resolveFirstSubscription: () => void;
  const firstSubscription = new Promise<void>(resolve => {
    resolveFirstSubscription = resolve;
  });

  async function dispatchPress({ notification, pressAction }: EventDetail) {
    const tripId = notification?.data?.tripId;
    if (typeof tripId !== 'string') {
      return;
    }
    const type =
      pressAction?.id === END_TRIP_ACTION_ID ? 'endTrip' : 'openTrip';
    await firstSubscription;
    await Promise.all(
      Array.from(listeners, listener => listener({ type, tripId })),
    );
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await dispatchPress(detail);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS queues the press that launched the app and delivers it as an event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(press => press && dispatchPress(press));
  }

  return listener => {
    listeners.add(listener);
    resolveFirstSubscription();
    return () => listeners.delete(listener);
  };
}

import { isEqual } from 'es-toolkit';
import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import { indexRoute } from '../../domain/trip/matchPosition';
import { INITIAL_PROGRESS } from '../../domain/trip/progress';
import { createTracking } from '../../domain/trip/tracking';
import type { CoreStores } from '../createCoreStores';
import { subscribeToFlag } from '../deviceStore';
import { createTripMonitor, type TripMonitor } from './createTripMonitor';
import { createTripRecords, type ResumableTrip } from './tripRecords';
import type { TripRequest, TripState, TripStore } from './types';

export type { TripStore };

export function createTripStore(stores: CoreStores): TripStore {
  const { clock, pushChannel, surfacePublisher } = stores.services;
  const tripRecords = createTripRecords(stores);
  let monitor: TripMonitor | null = null;
  let pendingStop: Promise<void> = Promise.resolve();

  /** End trip can be pressed before the stored trip is read. */
  const endedTripIds = new Set<string>();
  let resolveLoaded: () => void;
  const whenLoaded = new Promise<void>(resolve => {
    resolveLoaded = resolve;
  });

  function createMonitor(resumable: ResumableTrip): TripMonitor {
    return createTripMonitor(stores, {
      ...resumable,
      tripRecords,
      onChange: store.setState,
      onArrival(arrivedTrip) {
        store.setState({ arrivedTrip });
        stopMonitor();
      },
      onAbandon: stopMonitor,
    });
  }

  function stopMonitor(): Promise<void> {
    if (monitor) {
      pendingStop = monitor.stopMonitoring();
      monitor = null;
      store.setState({
        activeTrip: null,
        pendingRequest: null,
        rerouteState: 'idle',
      });
    }
    return pendingStop;
  }

  async function updateNotificationPermission(result: Promise<boolean>) {
    const hasNotificationPermission = await result.catch(() => false);
    store.setState({ hasNotificationPermission });
  }

  async function beginTrip({ route, routeId, weather }: TripRequest) {
    const now = clock.getTime();
    const newMonitor = createMonitor({
      weather,
      state: {
        trip: {
          id: uuid.v4(),
          routeId,
          startedAt: now,
          endedAt: null,
          state: 'active',
          departure: now,
        },
        route: indexRoute(route),
        tracking: createTracking(INITIAL_PROGRESS, now),
        forecast: null,
        notifiedHazards: [],
        notifiedFaults: [],
      },
    });
    monitor = newMonitor;
    store.setState({ arrivedTrip: null });
    newMonitor.startMonitoring();
    // A prompt that fails leaves the permission ungranted, which Trip shows.
    await Promise.allSettled([stores.location.getState().requestPermission()]);
    await updateNotificationPermission(pushChannel.requestPermission());
    newMonitor.startTracking();
  }

  /** A surface can end the trip while JavaScript is suspended or not running. */
  const readEndedTripId = () =>
    surfacePublisher.readEndedTripId().catch(() => null);

  async function resumeTrip(): Promise<void> {
    const [resumable, endedTripId] = await Promise.all([
      tripRecords.readTrip(clock.getTime()),
      readEndedTripId(),
    ]);
    if (!resumable || monitor) {
      return;
    }
    const resumedMonitor = createMonitor(resumable);
    monitor = resumedMonitor;
    const { id } = resumable.state.trip;
    if (id === endedTripId || endedTripIds.has(id)) {
      await stopMonitor();
      return;
    }
    resumedMonitor.startMonitoring();
    resumedMonitor.startTracking();
    await updateNotificationPermission(pushChannel.hasPermission());
  }

  const store = createStore<TripState>((set, get) => ({
    activeTrip: null,
    arrivedTrip: null,
    pendingRequest: null,
    rerouteState: 'idle',
    hasNotificationPermission: true,
    isOpenRequested: false,

    async startTrip(request) {
      const activeRoute = get().activeTrip?.route;
      if (!activeRoute) {
        await beginTrip(request);
      } else if (
        activeRoute.pathKey !== request.route.pathKey ||
        !isEqual(activeRoute.itinerary, request.route.itinerary)
      ) {
        set({ pendingRequest: request });
      }
    },

    async confirmPendingRequest() {
      const { pendingRequest } = get();
      if (pendingRequest) {
        await Promise.all([stopMonitor(), beginTrip(pendingRequest)]);
      }
    },

    cancelPendingRequest: () => set({ pendingRequest: null }),

    async endTrip(tripId) {
      endedTripIds.add(tripId);
      if (monitor?.trip.id === tripId) {
        stopMonitor();
      } else {
        await whenLoaded;
      }
      await pendingStop;
    },

    endActiveTrip: stopMonitor,
    loadTrip: () => resumeTrip().finally(resolveLoaded),
    skipNextStop: async () => monitor?.skipNextStop(),
    dismissArrival: () => set({ arrivedTrip: null }),
    clearOpenRequest: () => set({ isOpenRequested: false }),
  }));

  const { endTrip } = store.getState();
  surfacePublisher.subscribeToEndTrip(endTrip);
  pushChannel.subscribeToActions(async ({ type, tripId }) => {
    if (type === 'endTrip') {
      await endTrip(tripId);
    } else {
      await whenLoaded;
      store.setState({ isOpenRequested: monitor !== null });
    }
  });
  subscribeToFlag(stores.device, 'isForeground', async () => {
    const endedTripId = monitor && (await readEndedTripId());
    if (endedTripId) {
      await endTrip(endedTripId);
    }
    // The user can change the permission in the system settings.
    if (monitor) {
      await updateNotificationPermission(pushChannel.hasPermission());
    }
  });
  return store;
}

import type { SurfacePublisher } from '../SurfacePublisher';
import type { Spec } from './NativeTripSurfaces';

export function createIosPublisher(tripSurfaces: Spec): SurfacePublisher {
  return {
    publishSnapshot: snapshot =>
      tripSurfaces.publishSnapshot(JSON.stringify(snapshot)),
    playWatchHaptic: ({ key, level }) =>
      tripSurfaces.playWatchHaptic(key, level),
    readEndedTripId: () => tripSurfaces.readEndedTripId(),
    subscribeToEndTrip(listener) {
      const subscription = tripSurfaces.onEndTrip(listener);
      return () => subscription.remove();
    },
  };
}

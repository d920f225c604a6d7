import { z } from 'zod';
import type { Position } from '../../../domain/geo/types';
import type { LocationSource } from '../LocationSource';
import type { NativePosition, Spec } from './NativeTripLocation';

const KMH_PER_MPS = 3.6;

const permissionSchema = z.enum(['granted', 'denied', 'undetermined']);

function convertPosition({
  speedMps,
  headingDeg,
  ...reading
}: NativePosition): Position {
  return {
    ...reading,
    speedKmh: speedMps < 0 ? null : speedMps * KMH_PER_MPS,
    headingDeg: headingDeg < 0 ? null : headingDeg,
  };
}

export function createNativeLocationSource(tripLocation: Spec): LocationSource {
  return {
    getPermission: async () =>
      permissionSchema.parse(await tripLocation.getPermission()),
    requestPermission: async () =>
      permissionSchema.parse(await tripLocation.requestPermission()),
    getCurrentPosition: async () =>
      convertPosition(await tripLocation.getCurrentPosition()),
    setMode: mode => tripLocation.setMode(mode),
    subscribeToPositions(listener) {
      const subscription = tripLocation.onPosition(position =>
        listener(convertPosition(position)),
      );
      return () => subscription.remove();
    },
  };
}

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStores } from '../../store/StoresProvider';
import type { TripRequest } from '../../store/trip/types';

/**
 * Returns a function that starts a trip and opens Trip. If another trip is in
 * progress, Trip asks the driver which of the two to keep.
 */
export function useStartTrip(): (request: TripRequest) => void {
  const { trip } = useStores();
  const navigation = useNavigation();
  return useCallback(
    request => {
      trip.getState().startTrip(request);
      navigation.navigate('Trip', undefined, { pop: true });
    },
    [trip, navigation],
  );
}

import type { ActiveTrip } from '../../../domain/trip/types';
import { describeOffline } from '../../../shared/format/summaryTexts';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useAppStore } from '../../../store/StoresProvider';

/** The state of a re-route, else "Offline – forecast from 8:40 AM", else null. */
export function useConnectionNotice(trip: ActiveTrip): string | null {
  const format = useFormatter();
  const rerouteState = useAppStore('trip', state => state.rerouteState);
  const isOnline = useAppStore('device', state => state.isOnline);
  if (
    rerouteState === 'routing' ||
    (rerouteState === 'failed' && trip.isOffRoute)
  ) {
    return format.t(`trip.reroute.${rerouteState}`);
  }
  return isOnline
    ? null
    : describeOffline(format, trip.forecast.summary, trip.updatedAt);
}

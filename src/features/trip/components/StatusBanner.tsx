import { getPlaceName } from '../../../domain/route/itinerary';
import { MINUTE_S } from '../../../domain/time/units';
import type { ActiveTrip } from '../../../domain/trip/types';
import { Banner } from '../../../shared/components/Banner';
import { useExternalApps } from '../../../shared/hooks/useExternalApps';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useAppStore } from '../../../store/StoresProvider';

/** The permission that the trip's warnings lack, else the dwell at a stop. */
export function StatusBanner({ trip }: { trip: ActiveTrip }) {
  const format = useFormatter();
  const { t } = format;
  const { openSystemSettings } = useExternalApps();
  const permission = useAppStore('location', state => state.permission);
  const requestPermission = useAppStore(
    'location',
    state => state.requestPermission,
  );
  const canNotify = useAppStore(
    'trip',
    state => state.hasNotificationPermission,
  );
  const common = { level: 'unknown', isLarge: true } as const;

  if (trip.gpsState === 'denied') {
    const canAsk = permission === 'undetermined';
    return (
      <Banner
        {...common}
        icon="cog"
        text={t(canAsk ? 'trip.allowLocation' : 'trip.allowLocationInSettings')}
        onPress={canAsk ? requestPermission : openSystemSettings}
      />
    );
  }
  if (!canNotify) {
    return (
      <Banner
        {...common}
        icon="bell-off"
        text={t('trip.notificationsDenied')}
        onPress={openSystemSettings}
      />
    );
  }
  if (trip.dwell) {
    const text = t('trip.dwell', {
      name: getPlaceName(trip.dwell.stop.label),
      duration: format.formatDuration(
        Math.max(trip.dwell.remainingS, MINUTE_S),
      ),
    });
    return <Banner isLarge level="none" icon="timer-sand" text={text} />;
  }
  return null;
}

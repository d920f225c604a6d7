import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import type { ScreenProps } from '../../../shared/navigation';
import { useAppStore, useStores } from '../../../store/StoresProvider';
import { ArrivalView } from '../components/ArrivalView';
import { DrivingView } from '../components/DrivingView';
import { useVisibleTrip } from '../hooks/useVisibleTrip';

export function TripScreen({ navigation }: ScreenProps<'Trip'>) {
  const { t } = useTranslation();
  const { endActiveTrip, dismissArrival } = useStores().trip.getState();
  const activeTrip = useVisibleTrip();
  const arrivedTrip = useAppStore('trip', state => state.arrivedTrip);
  useEffect(() => dismissArrival, [dismissArrival]);
  const openRoutes = () => navigation.popTo('Routes');

  if (activeTrip) {
    return (
      <DrivingView
        key={activeTrip.trip.id}
        trip={activeTrip}
        onBack={openRoutes}
        onEnd={() => {
          endActiveTrip();
          openRoutes();
        }}
      />
    );
  }
  if (arrivedTrip) {
    return <ArrivalView trip={arrivedTrip} onDone={openRoutes} />;
  }
  return (
    <Screen header={null}>
      <StatusMessage
        isFullScreen
        icon="navigation-variant-outline"
        tone="none"
        title={t('trip.none.title')}
        message={t('trip.none.message')}
      >
        <Button label={t('trip.backToRoutes')} onPress={openRoutes} />
      </StatusMessage>
    </Screen>
  );
}

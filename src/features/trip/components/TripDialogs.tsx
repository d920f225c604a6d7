import { useTranslation } from 'react-i18next';
import { getPlaceName } from '../../../domain/route/itinerary';
import type { ActiveTrip } from '../../../domain/trip/types';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { useAppStore, useStores } from '../../../store/StoresProvider';

export type TripConfirmation = 'endTrip' | 'skipStop';

interface TripDialogsProps {
  trip: ActiveTrip;
  confirmation: TripConfirmation | null;
  onClose(): void;
  onEnd(): void;
}

export function TripDialogs({
  trip: { route, nextStop },
  confirmation,
  onClose,
  onEnd,
}: TripDialogsProps) {
  const { t } = useTranslation();
  const actions = useStores().trip.getState();
  const pendingRequest = useAppStore('trip', state => state.pendingRequest);

  if (pendingRequest) {
    return (
      <ConfirmDialog
        isLarge
        title={t('trip.replace.title')}
        message={t('trip.replace.message', {
          current: getPlaceName(route.itinerary.destination.label),
          next: getPlaceName(pendingRequest.route.itinerary.destination.label),
        })}
        confirmLabel={t('trip.replace.confirm')}
        cancelLabel={t('trip.replace.cancel')}
        onConfirm={actions.confirmPendingRequest}
        onCancel={actions.cancelPendingRequest}
      />
    );
  }
  if (confirmation === 'endTrip') {
    return (
      <ConfirmDialog
        isLarge
        title={t('trip.end.title')}
        message={t('trip.end.message')}
        confirmLabel={t('trip.end.action')}
        cancelLabel={t('trip.end.cancel')}
        onConfirm={onEnd}
        onCancel={onClose}
      />
    );
  }
  if (confirmation === 'skipStop' && nextStop) {
    return (
      <ConfirmDialog
        isLarge
        title={t('trip.skip.title', { name: getPlaceName(nextStop.label) })}
        message={t('trip.skip.message')}
        confirmLabel={t('trip.skip.action')}
        cancelLabel={t('trip.skip.cancel')}
        onConfirm={() => {
          onClose();
          actions.skipNextStop();
        }}
        onCancel={onClose}
      />
    );
  }
  return null;
}

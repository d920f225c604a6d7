import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createCoordinatePlace } from '../../../../domain/route/parseCoordinates';
import type { Place } from '../../../../domain/route/types';
import type { Stores } from '../../../../store/createStores';
import { useStores } from '../../../../store/StoresProvider';
import { SuggestionRow } from './SuggestionRow';

type LocateFailure = 'locationDenied' | 'noPosition';

/** The place is named after the nearest town, because a saved route outlives the position. */
async function findCurrentPlace({
  location,
  services,
}: Stores): Promise<Place | LocateFailure> {
  const position = await location.getState().findPosition();
  if (!position) {
    const isGranted = location.getState().permission === 'granted';
    return isGranted ? 'noPosition' : 'locationDenied';
  }
  const place = createCoordinatePlace(position);
  const town = await services.geocoder.findNearestTown(place).catch(() => null);
  return { ...place, label: town?.label ?? place.label };
}

interface CurrentLocationRowProps {
  onSelect(place: Place): void;
}

/** Unmounting it abandons the search for the position. */
export function CurrentLocationRow({ onSelect }: CurrentLocationRowProps) {
  const { t } = useTranslation();
  const stores = useStores();
  const [status, setStatus] = useState<'locating' | LocateFailure | null>(null);
  const handleResult = useEffectEvent((result: Place | LocateFailure) =>
    typeof result === 'string' ? setStatus(result) : onSelect(result),
  );

  useEffect(() => {
    if (status !== 'locating') {
      return;
    }
    let isCurrent = true;
    findCurrentPlace(stores).then(result => isCurrent && handleResult(result));
    return () => {
      isCurrent = false;
    };
  }, [status, stores]);

  const title = t('search.currentLocation');
  const detail = status ? t(`search.${status}`) : '';
  return (
    <SuggestionRow
      label={status ? `${title}. ${detail}` : title}
      icon={status === 'locationDenied' ? 'crosshairs-off' : 'crosshairs-gps'}
      title={title}
      detail={detail}
      onPress={() => setStatus('locating')}
    />
  );
}

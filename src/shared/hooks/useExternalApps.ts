import { useMemo } from 'react';
import type { ExternalApps } from '../../services/externalApps/ExternalApps';
import { useStores } from '../../store/StoresProvider';

/** `ExternalApps` that shows an error instead of rejecting. */
export function useExternalApps(): ExternalApps {
  const { services, notices, t } = useStores();
  return useMemo(() => {
    const { externalApps } = services;
    const showError = () =>
      notices.getState().showError(t('common.openFailed'));
    return {
      openUrl: url => externalApps.openUrl(url).catch(showError),
      openSystemSettings: () =>
        externalApps.openSystemSettings().catch(showError),
      openDirections: (destination, stops) =>
        externalApps.openDirections(destination, stops).catch(showError),
    };
  }, [services, notices, t]);
}

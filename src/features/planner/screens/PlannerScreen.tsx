import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../../shared/components/BackButton';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import type { ScreenProps } from '../../../shared/navigation';
import { findRoute } from '../../../store/routes/routeStore';
import { useAppStore, useStores } from '../../../store/StoresProvider';
import { PlannerView } from '../components/PlannerView';

export function PlannerScreen({
  route: { params },
  navigation,
}: ScreenProps<'Planner'>) {
  const { t } = useTranslation();
  const { planner, routes } = useStores();
  const isDeleted = useAppStore(
    'routes',
    state => params?.routeId !== undefined && !findRoute(state, params.routeId),
  );

  // Each navigation brings a new `params`, so a repeated link opens its route again.
  useLayoutEffect(() => {
    const savedRoute = findRoute(routes.getState(), params?.routeId ?? null);
    if (savedRoute) {
      planner.getState().openSavedRoute(savedRoute);
    }
  }, [params, planner, routes]);

  if (!isDeleted) {
    return <PlannerView />;
  }
  return (
    <Screen header={<BackButton />}>
      <StatusMessage
        isFullScreen
        icon="map-marker-remove-outline"
        title={t('planner.deleted.title')}
        message={t('planner.deleted.message')}
      >
        <Button
          label={t('planner.deleted.action')}
          onPress={() => {
            planner.getState().startNewPlan();
            navigation.replace('Planner');
          }}
        />
      </StatusMessage>
    </Screen>
  );
}

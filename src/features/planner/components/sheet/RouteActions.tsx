import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RouteWeather } from '../../../../domain/forecast/routeWeather';
import { MAX_ROUTE_NAME_LENGTH } from '../../../../domain/route/itinerary';
import type { SampledRoute } from '../../../../domain/route/types';
import { Button } from '../../../../shared/components/Button';
import { RoundButton } from '../../../../shared/components/RoundButton';
import { formatEndpoints } from '../../../../shared/format/createFormatter';
import { useExternalApps } from '../../../../shared/hooks/useExternalApps';
import { useStartTrip } from '../../../../shared/hooks/useStartTrip';
import { sizes, spacing } from '../../../../shared/theme';
import { useStores } from '../../../../store/StoresProvider';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { RouteNameDialog } from '../RouteNameDialog';

interface RouteActionsProps {
  route: SampledRoute;
  weather: RouteWeather;
}

export const RouteActions = memo(({ route, weather }: RouteActionsProps) => {
  const { t } = useTranslation();
  const { planner, notices } = useStores();
  const { savedRoute } = useSavedRoute();
  const startTrip = useStartTrip();
  const { openDirections } = useExternalApps();
  const [isNaming, setIsNaming] = useState(false);
  const isCompact = useIsCompact();
  const buttonStyle = isCompact && styles.compactButton;
  const { itinerary } = route;

  async function savePlan(name: string): Promise<boolean> {
    const isSaved = await planner.getState().savePlan(name);
    if (isSaved) {
      notices.getState().showNotice(t('planner.name.saved'));
    }
    return isSaved;
  }

  return (
    <View style={styles.row}>
      <Button
        variant="outlined"
        label={t('planner.actions.save')}
        onPress={() => setIsNaming(true)}
        style={buttonStyle}
      />
      <Button
        icon={isCompact ? undefined : 'navigation'}
        label={t('planner.actions.startTrip')}
        onPress={() =>
          startTrip({ route, weather, routeId: savedRoute?.id ?? null })
        }
        style={[buttonStyle, styles.start]}
      />
      <RoundButton
        label={t('planner.actions.openInMaps')}
        icon="directions"
        onPress={() => openDirections(itinerary.destination, itinerary.stops)}
      />
      {isNaming && (
        <RouteNameDialog
          title={t('planner.name.saveTitle')}
          initialName={
            savedRoute?.name ??
            formatEndpoints(itinerary).slice(0, MAX_ROUTE_NAME_LENGTH)
          }
          onSubmit={savePlan}
          onClose={() => setIsNaming(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  compactButton: { minHeight: sizes.touchTarget },
  start: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getBounds } from '../../../domain/geo/measure';
import type { SampledRoute } from '../../../domain/route/types';
import { Button } from '../../../shared/components/Button';
import { MapCredits } from '../../../shared/components/map/MapCredits';
import { MapOverlayLayout } from '../../../shared/components/map/MapOverlayLayout';
import { RouteMap } from '../../../shared/components/map/RouteMap';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import { joinDetails } from '../../../shared/format/createFormatter';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import { createBoundsCamera } from '../../../shared/map/cameras';
import { sizes, spacing } from '../../../shared/theme';
import {
  selectPlannedRoute,
  selectShownDeparture,
} from '../../../store/planner/selectors';
import { useAppStore, useStores } from '../../../store/StoresProvider';
import { buildOptionsScene } from '../buildOptionsScene';
import { ComparePanel } from '../components/ComparePanel';
import { OptionNotices } from '../components/OptionNotices';
import { OptionRow, OptionRowSkeleton } from '../components/OptionRow';
import { useAlternativeRoutes } from '../hooks/useAlternativeRoutes';
import { useComparedRoutes } from '../hooks/useComparedRoutes';

/** Leaves room for the endpoints' names. */
const MAP_SIDE_PADDING = 48;

export function CompareScreen() {
  const route = useAppStore('planner', selectPlannedRoute);
  return route && <Comparison plannedRoute={route} />;
}

function useOptionsCamera(routes: SampledRoute[], panelHeight: number) {
  const insets = useSafeAreaInsets();
  return useMemo(
    () =>
      createBoundsCamera(getBounds(routes.flatMap(route => route.points)), {
        top: insets.top + spacing.xxl,
        right: MAP_SIDE_PADDING,
        bottom: panelHeight + sizes.touchTarget + spacing.md,
        left: MAP_SIDE_PADDING,
      }),
    [routes, insets.top, panelHeight],
  );
}

function Comparison({ plannedRoute }: { plannedRoute: SampledRoute }) {
  const format = useFormatter();
  const { t } = format;
  const navigation = useNavigation();
  const { planner } = useStores();
  const now = useNow();
  const departure = useAppStore('planner', plan =>
    selectShownDeparture(plan, now),
  );
  const vehicleType = useAppStore('settings', state => state.vehicleType);
  const isOnline = useAppStore('device', state => state.isOnline);
  const [selectedKey, setSelectedKey] = useState(plannedRoute.pathKey);
  const [panelHeight, setPanelHeight] = useState(0);

  const alternatives = useAlternativeRoutes(plannedRoute.itinerary);
  const { status } = alternatives;
  const routes = useMemo(
    () => (status === 'ready' ? alternatives.routes : [plannedRoute]),
    [status, alternatives.routes, plannedRoute],
  );
  const options = useComparedRoutes(routes, departure);
  const selected =
    options.find(({ route }) => route.pathKey === selectedKey) ?? options[0];
  const isPlanned = selected.route.pathKey === plannedRoute.pathKey;
  const underlay = useMemo(
    () => buildOptionsScene(routes, options),
    [routes, options],
  );
  const camera = useOptionsCamera(routes, panelHeight);

  function confirmSelection() {
    if (!isPlanned) {
      planner.getState().selectRoute(selected.route);
    }
    navigation.goBack();
  }

  const footer =
    status === 'failed' ? (
      <Button
        label={t('common.tryAgain')}
        onPress={alternatives.retryRouting}
      />
    ) : (
      <Button
        label={t(isPlanned ? 'compare.keep' : 'compare.use', {
          name: selected.name,
        })}
        onPress={confirmSelection}
      />
    );

  return (
    <MapOverlayLayout
      map={
        <RouteMap
          route={selected.route}
          forecast={selected.forecast}
          underlay={underlay}
          camera={camera}
        />
      }
      credits={<MapCredits />}
    >
      <ComparePanel
        title={t('compare.title')}
        subtitle={joinDetails(
          format.formatDayAndTime(
            departure,
            plannedRoute.itinerary.origin,
            now,
          ),
          t(`common.vehicle.${vehicleType}`),
        )}
        footer={footer}
        onHeightChange={setPanelHeight}
      >
        {status === 'loading' && <OptionRowSkeleton />}
        {status === 'ready' && (
          <OptionRow
            options={options}
            selectedOption={selected}
            onSelect={({ route }) => setSelectedKey(route.pathKey)}
          />
        )}
        {status === 'ready' && <OptionNotices options={options} />}
        {status === 'failed' && (
          <StatusMessage
            icon="map-marker-off-outline"
            title={t('compare.failed.title')}
            message={t(`compare.failed.${isOnline ? 'message' : 'offline'}`)}
          />
        )}
      </ComparePanel>
    </MapOverlayLayout>
  );
}

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';
import type { Route } from '../../../domain/route/types';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Screen, screenStyles } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import { useAppStore, useStores } from '../../../store/StoresProvider';
import { EmptyRoutes } from '../components/EmptyRoutes';
import { RouteRow } from '../components/RouteRow';
import { RoutesBanners } from '../components/RoutesBanners';
import { RoutesHeader } from '../components/RoutesHeader';

const CARDS_PER_SCREEN = 5;
/** A card that only scrolls past requests no forecast. */
const VIEWABILITY = { itemVisiblePercentThreshold: 20, minimumViewTime: 400 };

function CardSeparator() {
  return <View style={styles.separator} />;
}

export function RoutesScreen({ navigation }: ScreenProps<'Routes'>) {
  const { t } = useTranslation();
  const stores = useStores();
  const routes = useAppStore('routes', state => state.routes);
  const [routeToDelete, setRouteToDelete] = useState<Route | null>(null);
  const [visibleIndexes, setVisibleIndexes] = useState<
    (number | null)[] | null
  >(null);

  const openRoute = useCallback(
    ({ id }: Route) => navigation.navigate('Planner', { routeId: id }),
    [navigation],
  );
  const trackVisibleCards = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setVisibleIndexes(viewableItems.map(item => item.index)),
    [],
  );

  function planRoute() {
    stores.planner.getState().startNewPlan();
    navigation.navigate('Planner');
  }

  function deleteRoute({ id }: Route) {
    setRouteToDelete(null);
    stores.routes.getState().deleteRoute(id);
  }

  return (
    <Screen
      header={<RoutesHeader />}
      footer={
        <Button icon="plus" label={t('routes.planRoute')} onPress={planRoute} />
      }
    >
      <FlatList
        data={routes}
        keyExtractor={route => route.id}
        renderItem={({ item, index }) => (
          <RouteRow
            route={item}
            isVisible={
              visibleIndexes?.includes(index) ?? index < CARDS_PER_SCREEN
            }
            onOpen={openRoute}
            onDelete={setRouteToDelete}
          />
        )}
        ListHeaderComponent={RoutesBanners}
        ListEmptyComponent={EmptyRoutes}
        ItemSeparatorComponent={CardSeparator}
        initialNumToRender={CARDS_PER_SCREEN}
        windowSize={3}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={trackVisibleCards}
        contentContainerStyle={[screenStyles.content, styles.list]}
      />
      {routeToDelete && (
        <ConfirmDialog
          title={t('routes.delete.title')}
          message={t('routes.delete.message', { name: routeToDelete.name })}
          confirmLabel={t('routes.delete.confirm')}
          onConfirm={() => deleteRoute(routeToDelete)}
          onCancel={() => setRouteToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A gap would also follow an empty header, and the list does not measure gaps.
  list: { gap: 0 },
  separator: { height: spacing.md },
});

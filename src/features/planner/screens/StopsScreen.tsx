import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { MAX_STOP_COUNT } from '../../../domain/route/itinerary';
import { getTravelTimeS } from '../../../domain/route/schedule';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import {
  type Formatter,
  joinDetails,
} from '../../../shared/format/createFormatter';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import type { Routing } from '../../../store/planner/types';
import { useAppStore } from '../../../store/StoresProvider';
import { StopList } from '../components/stops/StopList';
import { StopSearch } from '../components/stops/StopSearch';
import { ROUTING_ERROR_KEYS } from '../routingErrors';

function describeRouting(format: Formatter, routing: Routing): string {
  switch (routing.status) {
    case 'ready':
      return joinDetails(
        format.formatDistance(routing.route.path.distanceM),
        format.formatDuration(getTravelTimeS(routing.route.points)),
      );
    case 'routing':
      return format.t('planner.routing');
    case 'failed':
      return format.t(
        `planner.routingError.${ROUTING_ERROR_KEYS[routing.errorKind]}.title`,
      );
    default:
      return format.t('stops.roundTrip');
  }
}

export function StopsScreen({ navigation }: ScreenProps<'Stops'>) {
  const format = useFormatter();
  const { t } = format;
  const routing = useAppStore('planner', plan => plan.routing);
  const stopCount = useAppStore('planner', plan => plan.stops.length);
  const [searchText, setSearchText] = useState(stopCount === 0 ? '' : null);
  const isSearching = searchText !== null;
  useBackButton(isSearching && stopCount > 0, () => setSearchText(null));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen
        header={
          <ScreenHeader
            title={t('stops.title')}
            subtitle={describeRouting(format, routing)}
          />
        }
        footer={
          !isSearching && (
            <Button
              label={t('stops.done')}
              onPress={() => navigation.goBack()}
            />
          )
        }
      >
        {stopCount < MAX_STOP_COUNT ? (
          <StopSearch text={searchText} onTextChange={setSearchText} />
        ) : (
          <View style={styles.limit}>
            <Banner
              level="unknown"
              icon="information-outline"
              text={t('stops.limitReached', { limit: MAX_STOP_COUNT })}
            />
          </View>
        )}
        {!isSearching && <StopList />}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  limit: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});

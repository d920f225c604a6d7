import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { FeatureRow } from '../../../shared/components/FeatureRow';
import { Skeleton } from '../../../shared/components/Skeleton';
import { colors, sizes, spacing, typography } from '../../../shared/theme';
import { useAppStore } from '../../../store/StoresProvider';
import { ROUTING_ERROR_KEYS } from '../routingErrors';
import type { Endpoint } from './search/EndpointSearch';

interface RoutingPanelProps {
  onEditEndpoint(endpoint: Endpoint): void;
}

function RouteSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('planner.routing')}
      style={styles.content}
    >
      <View style={styles.summary}>
        <Skeleton height={typography.title.lineHeight} width="40%" />
        <AppText variant="caption" color={colors.textSecondary}>
          {t('planner.routing')}
        </AppText>
      </View>
      <Skeleton height={sizes.strip} />
      <Skeleton height={typography.heading.lineHeight} width="55%" />
      <Skeleton height={sizes.touchTarget} />
      <Skeleton height={sizes.button} />
    </View>
  );
}

/** Says why the plan has no route yet, and offers the next step. */
export function RoutingPanel({ onEditEndpoint }: RoutingPanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routing = useAppStore('planner', plan => plan.routing);
  const hasOrigin = useAppStore('planner', plan => plan.origin !== null);
  const stopCount = useAppStore('planner', plan => plan.stops.length);
  const retryRouting = useAppStore('planner', plan => plan.retryRouting);
  const openStops = () => navigation.navigate('Stops');

  function getNextStep(errorKey: string): { label: string; onPress(): void } {
    if (errorKey === 'connection' || errorKey === 'service') {
      return { label: t('common.tryAgain'), onPress: retryRouting };
    }
    if (errorKey === 'distanceExceeded') {
      return { label: t('planner.addStopOnTheWay'), onPress: openStops };
    }
    return stopCount > 0
      ? { label: t('stops.edit'), onPress: openStops }
      : {
          label: t('planner.changeDestination'),
          onPress: () => onEditEndpoint('destination'),
        };
  }

  switch (routing.status) {
    case 'missingEndpoint':
      return (
        <>
          <FeatureRow
            icon="map-marker-path"
            title={t('planner.noRoute.title')}
            detail={t('planner.noRoute.message')}
          />
          <Button
            icon="magnify"
            label={t(
              hasOrigin
                ? 'planner.noRoute.chooseDestination'
                : 'planner.noRoute.chooseOrigin',
            )}
            onPress={() => onEditEndpoint(hasOrigin ? 'destination' : 'origin')}
          />
        </>
      );
    case 'identicalEndpoints':
      return (
        <>
          <FeatureRow
            icon="repeat"
            title={t('planner.identicalEndpoints.title')}
            detail={t('planner.identicalEndpoints.message')}
          />
          <Button
            label={t('planner.identicalEndpoints.action')}
            onPress={openStops}
          />
        </>
      );
    case 'failed': {
      const errorKey = ROUTING_ERROR_KEYS[routing.errorKind];
      return (
        <View role="alert" style={styles.content}>
          <FeatureRow
            icon="map-marker-alert-outline"
            title={t(`planner.routingError.${errorKey}.title`)}
            detail={t(`planner.routingError.${errorKey}.message`)}
          />
          <Button {...getNextStep(errorKey)} />
        </View>
      );
    }
    default:
      return <RouteSkeleton />;
  }
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  summary: { gap: spacing.xs },
});

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomPanel } from '../../../shared/components/BottomPanel';
import { Button } from '../../../shared/components/Button';
import { MapCredits } from '../../../shared/components/map/MapCredits';
import { MapOverlayLayout } from '../../../shared/components/map/MapOverlayLayout';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import { usePosition } from '../../../shared/hooks/usePosition';
import type { ScreenProps } from '../../../shared/navigation';
import { sizes, spacing } from '../../../shared/theme';
import { AlertAreaMap } from '../components/AlertAreaMap';
import { AlertSummary } from '../components/AlertSummary';
import { IssuerText } from '../components/IssuerText';
import { useRouteAlerts } from '../hooks/useRouteAlerts';

/** Of the window's height. Longer content scrolls. */
const MAX_DETAILS_FRACTION = 0.34;

export function AlertMapScreen({ navigation, route }: ScreenProps<'AlertMap'>) {
  const { subject, alertId } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_DETAILS_FRACTION;
  const position = usePosition();
  const list = useRouteAlerts(subject);
  const entry = list?.entries.find(({ alert }) => alert.id === alertId);

  if (!list || !entry) {
    return (
      <Screen header={<ScreenHeader title={t('alerts.title')} />}>
        <StatusMessage
          isFullScreen
          icon="update"
          title={t('alerts.removed.title')}
          message={t('alerts.removed.message')}
        >
          <Button
            label={t('alerts.removed.action')}
            onPress={() => navigation.goBack()}
          />
        </StatusMessage>
      </Screen>
    );
  }

  return (
    <MapOverlayLayout
      map={
        <AlertAreaMap
          entry={entry}
          route={list.route}
          forecast={list.forecast}
          position={position}
          padding={{
            top: insets.top + spacing.xxl,
            right: spacing.lg,
            bottom: insets.bottom + maxHeight + sizes.drivingTouchTarget,
            left: spacing.lg,
          }}
          isInteractive
        />
      }
      credits={<MapCredits />}
    >
      <BottomPanel>
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          style={{ maxHeight }}
          contentContainerStyle={styles.details}
        >
          {!entry.isInEffect && <SectionLabel text={t('alerts.notInEffect')} />}
          <AlertSummary entry={entry} route={list.route} />
          <IssuerText alert={entry.alert} />
        </ScrollView>
      </BottomPanel>
    </MapOverlayLayout>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.md } });

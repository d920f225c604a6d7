import { partition, uniq } from 'es-toolkit';
import { ScrollView, StyleSheet, View } from 'react-native';
import type {
  AlertOnRoute,
  AlertSubject,
} from '../../../domain/alert/alertsOnRoute';
import type { EpochMs } from '../../../domain/time/units';
import { AppText } from '../../../shared/components/AppText';
import { Screen, screenStyles } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import {
  formatEndpoints,
  type Formatter,
  joinDetails,
} from '../../../shared/format/createFormatter';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import type { ScreenProps } from '../../../shared/navigation';
import { colors, spacing } from '../../../shared/theme';
import { AlertCard } from '../components/AlertCard';
import {
  AlertListNotice,
  EmptyAlertList,
} from '../components/AlertStatusMessage';
import { type RouteAlertList, useRouteAlerts } from '../hooks/useRouteAlerts';

/** "2 cross your route · checked 7:41 AM" */
function describeList(
  { t, formatRecentTime }: Formatter,
  { entries, route, status, checkedAt }: RouteAlertList,
  subject: AlertSubject,
  now: EpochMs,
): string {
  if (entries.length === 0 && status === 'checking') {
    return t('weather.alertCheck.checking');
  }
  return joinDetails(
    entries.length > 0
      ? t(`alerts.count.${subject}`, { count: entries.length })
      : formatEndpoints(route.itinerary),
    checkedAt !== null &&
      status !== 'notCovered' &&
      t('alerts.checkedAt', { time: formatRecentTime(checkedAt, now) }),
  );
}

interface AlertCardsProps {
  list: RouteAlertList;
  onShowMap(alertId: string): void;
}

function AlertCards({ list, onShowMap }: AlertCardsProps) {
  const { t } = useFormatter();
  const { entries, route, forecast, status } = list;
  const [inEffect, notInEffect] = partition(entries, entry => entry.isInEffect);
  const credits = [
    ...uniq(entries.map(({ alert }) => alert.credit)),
    t('common.credits.forecast'),
    t('common.credits.map'),
  ];
  // Each preview is a native map view, so only the first card has one.
  const renderCard = (entry: AlertOnRoute) => (
    <AlertCard
      key={entry.alert.id}
      entry={entry}
      route={route}
      forecast={forecast}
      hasPreview={entry === entries[0]}
      onShowMap={() => onShowMap(entry.alert.id)}
    />
  );
  return (
    <>
      <AlertListNotice status={status} />
      {inEffect.map(renderCard)}
      {notInEffect.length > 0 && (
        <View style={styles.section}>
          <SectionLabel text={t('alerts.notInEffect')} />
        </View>
      )}
      {notInEffect.map(renderCard)}
      <AppText
        variant="footnote"
        color={colors.textSecondary}
        style={styles.credits}
      >
        {credits.join('\n')}
      </AppText>
    </>
  );
}

export function AlertsScreen({ navigation, route }: ScreenProps<'Alerts'>) {
  const { subject } = route.params;
  const format = useFormatter();
  const { t } = format;
  const now = useNow();
  const list = useRouteAlerts(subject);
  const subtitle = list ? describeList(format, list, subject, now) : undefined;

  return (
    <Screen
      header={<ScreenHeader title={t('alerts.title')} subtitle={subtitle} />}
    >
      <ScrollView contentContainerStyle={screenStyles.content}>
        {!list && (
          <StatusMessage
            isFullScreen
            icon="map-marker-path"
            title={t(`alerts.noRoute.${subject}`)}
            message={t('alerts.noRoute.message')}
          />
        )}
        {list?.entries.length === 0 && <EmptyAlertList status={list.status} />}
        {list && list.entries.length > 0 && (
          <AlertCards
            list={list}
            onShowMap={alertId =>
              navigation.navigate('AlertMap', { subject, alertId })
            }
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm },
  credits: { marginTop: 'auto', paddingTop: spacing.sm, textAlign: 'center' },
});

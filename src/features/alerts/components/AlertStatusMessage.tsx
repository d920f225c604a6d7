import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { Skeleton } from '../../../shared/components/Skeleton';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import type { IconName } from '../../../shared/icons';
import {
  colors,
  levelColors,
  radii,
  sizes,
  spacing,
  surfaces,
  typography,
} from '../../../shared/theme';
import { useAppStore } from '../../../store/StoresProvider';
import type { AlertStatus } from '../alertStatus';
import { PREVIEW_HEIGHT } from './AlertCard';

const STATUS_ICONS: Record<Exclude<AlertStatus, 'checking'>, IconName> = {
  complete: 'shield-check-outline',
  offline: 'wifi-off',
  failed: 'cloud-alert-outline',
  incomplete: 'alert-circle-outline',
  partlyCovered: 'map-marker-question-outline',
  notCovered: 'map-marker-off-outline',
};

interface AlertStatusProps {
  status: AlertStatus;
}

function RetryButton({
  status,
  variant,
}: AlertStatusProps & { variant: 'primary' | 'link' }) {
  const { t } = useTranslation();
  const retryAlerts = useAppStore('alerts', state => state.retryAlerts);
  return status === 'failed' || status === 'incomplete' ? (
    <Button
      label={t('common.tryAgain')}
      icon="refresh"
      variant={variant}
      onPress={retryAlerts}
    />
  ) : null;
}

/** Replaces an empty list, and says why it is empty. */
export function EmptyAlertList({ status }: AlertStatusProps) {
  const { t } = useTranslation();
  if (status === 'checking') {
    return (
      <View style={styles.skeletonCard}>
        <Skeleton height={PREVIEW_HEIGHT} />
        <Skeleton height={typography.heading.lineHeight} width="60%" />
        <Skeleton height={typography.caption.lineHeight} width="75%" />
        <Skeleton height={sizes.drivingTouchTarget} />
      </View>
    );
  }
  return (
    <StatusMessage
      isFullScreen
      icon={STATUS_ICONS[status]}
      tone={status === 'complete' ? 'none' : 'unknown'}
      title={t(`alerts.status.${status}.title`)}
      message={t(`alerts.status.${status}.emptyMessage`)}
    >
      <RetryButton status={status} variant="primary" />
    </StatusMessage>
  );
}

/** Precedes a list that may lack alerts. Nothing when the list is complete. */
export function AlertListNotice({ status }: AlertStatusProps) {
  const { t } = useTranslation();
  if (status === 'complete' || status === 'notCovered') {
    return null;
  }
  if (status === 'checking') {
    return (
      <NoticeLine icon="refresh" text={t('weather.alertCheck.checking')} />
    );
  }
  return (
    <View role="alert" style={styles.notice}>
      <NoticeLine
        icon={STATUS_ICONS[status]}
        color={colors.text}
        text={t(`alerts.status.${status}.title`)}
      />
      <AppText variant="caption" color={levelColors.unknown.text}>
        {t(`alerts.status.${status}.listMessage`)}
      </AppText>
      <View style={styles.retry}>
        <RetryButton status={status} variant="link" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeletonCard: { ...surfaces.card, gap: spacing.md, padding: spacing.lg },
  notice: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: levelColors.unknown.tint,
  },
  retry: { flexDirection: 'row', marginLeft: -spacing.sm },
});

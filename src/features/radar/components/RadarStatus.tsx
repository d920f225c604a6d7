import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RadarFrame } from '../../../domain/radar/types';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { IconTile } from '../../../shared/components/IconTile';
import { Skeleton } from '../../../shared/components/Skeleton';
import {
  colors,
  levelColors,
  sizes,
  spacing,
  typography,
} from '../../../shared/theme';
import { useAppStore } from '../../../store/StoresProvider';
import { FrameHeader } from './FrameHeader';

const PROBLEMS = {
  failed: { icon: 'cloud-alert-outline', status: 'unavailable' },
  offline: { icon: 'wifi-off', status: 'unavailable' },
  notCovered: { icon: 'map-marker-off-outline', status: 'notCovered' },
} as const;

interface RadarStatusProps {
  status: 'loading' | 'unavailable' | 'notCovered';
  /** The frame that remains on the map. */
  lastFrame: RadarFrame | null;
}

function ProblemMessage({ problem }: { problem: keyof typeof PROBLEMS }) {
  const { t } = useTranslation();
  const { icon, status } = PROBLEMS[problem];
  return (
    <View role="alert" style={styles.row}>
      <IconTile
        icon={icon}
        color={levelColors.unknown.text}
        backgroundColor={levelColors.unknown.tint}
      />
      <View style={styles.fill}>
        <AppText variant="heading">{t(`radar.status.${status}`)}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {t(`radar.problem.${problem}`)}
        </AppText>
      </View>
    </View>
  );
}

/** The panel's content while there are no live frames to play. */
export function RadarStatus({ status, lastFrame }: RadarStatusProps) {
  const { t } = useTranslation();
  const isOnline = useAppStore('device', state => state.isOnline);
  const retryRadar = useAppStore('radar', state => state.retryRadar);
  const header = lastFrame && <FrameHeader frame={lastFrame} tag="lastFrame" />;

  if (status === 'loading') {
    return (
      <>
        {header ?? (
          <View style={styles.loadingHeader}>
            <Skeleton height={typography.title.lineHeight} width="35%" />
            <AppText variant="caption" color={colors.textSecondary}>
              {t('radar.status.loading')}
            </AppText>
          </View>
        )}
        <Skeleton height={sizes.drivingTouchTarget} />
        <View style={styles.loadingLegend}>
          <Skeleton height={sizes.strip} />
        </View>
      </>
    );
  }
  if (status === 'notCovered') {
    return <ProblemMessage problem="notCovered" />;
  }
  return (
    <>
      {header}
      <ProblemMessage problem={isOnline ? 'failed' : 'offline'} />
      {isOnline && (
        <Button
          label={t('common.tryAgain')}
          variant="outlined"
          icon="refresh"
          onPress={() => retryRadar('phone')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  loadingHeader: { gap: spacing.xxs },
  loadingLegend: { justifyContent: 'center', height: sizes.touchTarget },
});

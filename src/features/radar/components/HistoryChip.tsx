import type { LatLng } from '../../../domain/geo/types';
import { FREE_HISTORY_MS, PRO_HISTORY_MS } from '../../../domain/radar/frames';
import { SECOND_MS } from '../../../domain/time/units';
import { Chip } from '../../../shared/components/Chip';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { colors } from '../../../shared/theme';
import { listCandidateSources } from '../../../store/radar/failover';
import { useStores } from '../../../store/StoresProvider';

interface HistoryChipProps {
  center: LatLng;
  /** The history on the scrubber. */
  historyMs: number;
  onChange(historyMs: number): void;
}

/** Switches between the free and the Pro history. It offers only what a source holds at `center`. */
export function HistoryChip({ center, historyMs, onChange }: HistoryChipProps) {
  const { services, billing } = useStores();
  const { t, formatDuration } = useFormatter();
  const sources = listCandidateSources(services.radarSources, {
    center,
    historyMs: PRO_HISTORY_MS,
  });
  const longestMs = Math.min(
    PRO_HISTORY_MS,
    Math.max(...sources.map(source => source.maxHistoryMs)),
  );
  if (longestMs <= FREE_HISTORY_MS) {
    return null;
  }

  const isLong = historyMs > FREE_HISTORY_MS;
  const duration = formatDuration(
    (isLong ? FREE_HISTORY_MS : longestMs) / SECOND_MS,
  );
  const label = t('radar.history.showLabel', { duration });
  return isLong ? (
    <Chip
      text={t('radar.history.show', { duration })}
      label={label}
      icon="history"
      onPress={() => onChange(FREE_HISTORY_MS)}
    />
  ) : (
    <Chip
      text={duration}
      label={label}
      icon="crown"
      iconColor={colors.pro}
      onPress={() =>
        billing.getState().runProAction(() => onChange(PRO_HISTORY_MS))
      }
    />
  );
}

import { getHistorySpanMs, isHistoryShort } from '../../../domain/radar/frames';
import type { RadarFrame } from '../../../domain/radar/types';
import { floorTime, MINUTE_MS, SECOND_MS } from '../../../domain/time/units';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';

const SPAN_PRECISION_MS = 5 * MINUTE_MS;

interface RadarNoticesProps {
  /** Oldest first, never empty. */
  frames: RadarFrame[];
  isEstimated: boolean;
  /** The history that the scrubber would span with a complete source. */
  historyMs: number;
}

/** The limits of the live frames: an estimate instead of radar, or a short history. */
export function RadarNotices({
  frames,
  isEstimated,
  historyMs,
}: RadarNoticesProps) {
  const { t, formatDuration } = useFormatter();
  const now = useNow();
  const spanMs = floorTime(getHistorySpanMs(frames), SPAN_PRECISION_MS);
  return (
    <>
      {isEstimated && (
        <NoticeLine icon="satellite-variant" text={t('radar.estimated')} />
      )}
      {isHistoryShort(frames, historyMs, now) && (
        <NoticeLine
          icon="history"
          text={
            spanMs === 0
              ? t('radar.history.none')
              : t('radar.history.short', {
                  duration: formatDuration(spanMs / SECOND_MS),
                })
          }
        />
      )}
    </>
  );
}

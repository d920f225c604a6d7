import type { LatLng } from '../../../domain/geo/types';
import { getHistorySpanMs, isHistoryShort } from '../../../domain/radar/frames';
import { floorTime, MINUTE_MS, SECOND_MS } from '../../../domain/time/units';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import type { RadarView } from '../../../store/radar/radarStore';

const SPAN_PRECISION_MS = 5 * MINUTE_MS;

interface RadarNoticesProps {
  /** With `status: 'ready'`. */
  view: RadarView;
  center: LatLng;
  /** The history that the scrubber would span with a complete source. */
  historyMs: number;
}

/** The limits of live radar at `center`: an estimate instead of radar, or a short history. */
export function RadarNotices({
  view: { source, frames },
  center,
  historyMs,
}: RadarNoticesProps) {
  const { t, formatDuration } = useFormatter();
  const now = useNow();
  const spanMs = floorTime(getHistorySpanMs(frames), SPAN_PRECISION_MS);
  return (
    <>
      {source?.isEstimatedAt?.(center) && (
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

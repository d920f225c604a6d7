import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { findLatestFrame } from '../../domain/radar/frames';
import type { EpochMs } from '../../domain/time/units';
import type { RadarView } from '../../store/radar/radarStore';
import { type Formatter, joinDetails } from './createFormatter';

/** "Radar 7:30 AM", or why it is not live: "Radar unavailable · last frame 7:30 AM". */
export function describeRadar(
  format: Formatter,
  { status, frames }: RadarView,
  now: EpochMs,
): string {
  const { t } = format;
  const frame = findLatestFrame(frames);
  const time = frame && format.formatRecentTime(frame.time, now);
  return status === 'ready'
    ? t('radar.timestamp', { time })
    : joinDetails(
        t(`radar.status.${status}`),
        time && t('radar.lastFrameAt', { time }),
      );
}

/** For `MapCredits` on a map that shows radar together with a route's forecast. */
export function formatRadarCredit(t: TFunction, { source }: RadarView): string {
  return compact([source?.credit.text, t('common.credits.forecast')]).join(
    '\n',
  );
}

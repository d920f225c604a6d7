import type { RadarFrame } from '../../domain/radar/types';
import { type EpochMs, MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import type { Formatter } from '../../shared/format/createFormatter';

/** "12 min ago", "Just now" or, for a forecast frame, "in 20 min". */
export function describeFrameAge(
  { t, formatDuration }: Formatter,
  { time, isNowcast }: RadarFrame,
  now: EpochMs,
): string {
  const ageMs = now - time;
  const duration = formatDuration(Math.abs(ageMs) / SECOND_MS);
  if (ageMs >= MINUTE_MS) {
    return t('radar.age.past', { duration });
  }
  // An observation is in the future only when the device's clock lags.
  return isNowcast && ageMs <= -MINUTE_MS
    ? t('radar.age.future', { duration })
    : t('radar.age.now');
}

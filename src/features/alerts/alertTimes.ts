import { upperFirst } from 'es-toolkit';
import type { AlertOnRoute } from '../../domain/alert/alertsOnRoute';
import type { AlertPass } from '../../domain/alert/effect';
import { getPointAtDistance } from '../../domain/route/measurePath';
import type { SampledRoute } from '../../domain/route/types';
import type { EpochMs } from '../../domain/time/units';
import type { Formatter } from '../../shared/format/createFormatter';

/** "Today 5:00 AM to 6:00 PM", in the time zone where the route enters the alert. */
export function describeValidTimes(
  format: Formatter,
  { alert: { onset, ends }, passes }: AlertOnRoute,
  route: SampledRoute,
  now: EpochMs,
): string {
  const point = getPointAtDistance(route, passes[0].startM);
  const start = format.formatDayAndTime(onset, point, now);
  if (ends === null) {
    return format.t('alerts.validFrom', { start });
  }
  const end = format.formatEta(
    { ...point, eta: ends },
    { ...point, eta: onset },
  );
  return format.t('alerts.validRange', { start, end });
}

/** "10:35" for a range from "10:35 AM" to "11:38 AM". Any other `start` is unchanged. */
function omitRepeatedMeridiem(start: string, end: string): string {
  const meridiem = /^\d+:\d+( [AP]M)$/.exec(end)?.[1];
  return meridiem && start.endsWith(meridiem)
    ? start.slice(0, -meridiem.length)
    : start;
}

/** "You are inside it 10:35 to 11:38 AM", and "Mile 130 to 190". */
export function describePass(
  format: Formatter,
  pass: AlertPass,
  route: SampledRoute,
  now: EpochMs,
): { timeText: string; rangeText: string } {
  const entry = {
    ...getPointAtDistance(route, pass.startM),
    eta: pass.startEta,
  };
  const exit = { ...getPointAtDistance(route, pass.endM), eta: pass.endEta };
  const start = format.formatEta(entry, { ...route.points[0], eta: now });
  const end = format.formatEta(exit, entry);
  const key = pass.isInEffect ? 'alerts.inside' : 'alerts.passing';
  return {
    timeText: format.t(key, { start: omitRepeatedMeridiem(start, end), end }),
    rangeText: upperFirst(format.formatMarkerRange(pass)),
  };
}

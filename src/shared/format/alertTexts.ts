import type { AlertOnRoute } from '../../domain/alert/alertsOnRoute';
import type { Bubble } from '../../domain/forecast/bubbles';
import { findPointAtDistance } from '../../domain/route/schedule';
import { type EpochMs, MINUTE_MS } from '../../domain/time/units';
import type { Formatter } from './createFormatter';

/** "High Wind Warning until 6 PM", in the time zone where the route enters the alert. */
export function describePlannedAlert(
  format: Formatter,
  { alert: { event, ends }, passes }: AlertOnRoute,
  bubbles: Bubble[],
  now: EpochMs,
): string {
  if (ends === null) {
    return event;
  }
  const entryBubble = findPointAtDistance(bubbles, passes[0].startM);
  const time = format
    .formatEta({ ...entryBubble, eta: ends }, { ...bubbles[0], eta: now })
    .replace(/:00(?= [AP]M)/, '');
  return format.t(ends < now ? 'alerts.banner.ended' : 'alerts.banner.until', {
    event,
    time,
  });
}

/** "High Wind Warning ahead", or "… here" from the minute in which the driver enters it. */
export function describeTripAlert(
  { t }: Formatter,
  { alert: { event }, passes }: AlertOnRoute,
  now: EpochMs,
): string {
  const isInside = passes[0].startEta < now + MINUTE_MS;
  return t(isInside ? 'alerts.banner.here' : 'alerts.banner.ahead', { event });
}

import lookUpTimeZone from '@photostructure/tz-lookup';
import moment from 'moment';
import 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import type { LatLng } from '../geo/types';
import type { EpochMs } from './units';

/** Returns the IANA name of the zone that contains `point`. */
export function getTimeZone(point: LatLng): string {
  return lookUpTimeZone(point.lat, point.lon);
}

export function getLocalTime(time: EpochMs, timeZone: string): moment.Moment {
  return moment.tz(time, timeZone);
}

/** Calendar days from `from` to `to`, each date read in its own zone. */
export function countCalendarDays(
  from: moment.Moment,
  to: moment.Moment,
): number {
  const getDate = (time: moment.Moment) =>
    moment.utc([time.year(), time.month(), time.date()]);
  return getDate(to).diff(getDate(from), 'days');
}

import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { Moment } from 'moment';
import type { LatLng } from '../../domain/geo/types';
import {
  countCalendarDays,
  getLocalTime,
  getTimeZone,
} from '../../domain/time/timeZone';
import type { EpochMs } from '../../domain/time/units';
import type { LocalePreferences } from '../../services/locale/DeviceLocale';

/** A time at a place. A `Bubble` is one. */
export interface TimeAtPoint extends LatLng {
  eta: EpochMs;
}

/** A weekday alone names a date only this many days from the reference date. */
const MAX_WEEKDAY_DISTANCE = 6;
const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

export interface TimeFormatter {
  readonly uses24HourClock: boolean;
  readonly deviceTimeZone: string;
  /** "8:00 AM". `timeZone` defaults to the device's. */
  formatClockTime(time: EpochMs, timeZone?: string): string;
  /** "8 AM" or "08:00". `timeZone` defaults to the device's. */
  formatHour(time: EpochMs, timeZone?: string): string;
  /** "Tue". `timeZone` defaults to the device's. */
  formatWeekday(time: EpochMs, timeZone?: string): string;
  /** "Monday, January 11" in the device's zone. */
  formatLongDate(time: EpochMs): string;
  /** "7:41 AM" in the device's zone, with the weekday unless it is today. */
  formatRecentTime(time: EpochMs, now: EpochMs): string;
  /**
   * "Today 8:00 AM" or "Thu 6:00 AM" in the zone of `point`, with the zone's
   * abbreviation when it is not the device's.
   */
  formatDayAndTime(time: EpochMs, point: LatLng, now: EpochMs): string;
  /**
   * "Wed 12:00 PST" in the zone of `arrival`, with the weekday and the
   * abbreviation only where they differ from those of `start`.
   */
  formatEta(arrival: TimeAtPoint, start: TimeAtPoint): string;
}

/** The zone's abbreviation, or null when `timeZone` has the same offset at that time. */
function getDifferingZone(time: Moment, timeZone: string): string | null {
  if (getLocalTime(time.valueOf(), timeZone).utcOffset() === time.utcOffset()) {
    return null;
  }
  // Many zones have only an offset, such as "+03", as their abbreviation.
  return time.zoneAbbr().replace(/^[+-]/, 'UTC$&');
}

export function createTimeFormatter(
  { uses24HourClock, timeZone: deviceTimeZone }: LocalePreferences,
  t: TFunction,
): TimeFormatter {
  const clockPattern = uses24HourClock ? 'HH:mm' : 'h:mm A';

  function createPatternFormatter(pattern: string) {
    return (time: EpochMs, timeZone = deviceTimeZone) =>
      getLocalTime(time, timeZone).format(pattern);
  }

  function formatWithDay(time: Moment, dayOffset: number): string {
    if (dayOffset === 0) {
      return time.format(clockPattern);
    }
    const isNear = Math.abs(dayOffset) <= MAX_WEEKDAY_DISTANCE;
    return time.format(`${isNear ? 'ddd' : 'MMM D,'} ${clockPattern}`);
  }

  return {
    uses24HourClock,
    deviceTimeZone,
    formatClockTime: createPatternFormatter(clockPattern),
    formatHour: createPatternFormatter(uses24HourClock ? 'HH:00' : 'h A'),
    formatWeekday: createPatternFormatter('ddd'),
    formatLongDate: createPatternFormatter('dddd, MMMM D'),

    formatRecentTime(time, now) {
      const localTime = getLocalTime(time, deviceTimeZone);
      const today = getLocalTime(now, deviceTimeZone);
      return formatWithDay(localTime, countCalendarDays(today, localTime));
    },

    formatDayAndTime(time, point, now) {
      const timeZone = getTimeZone(point);
      const localTime = getLocalTime(time, timeZone);
      const dayOffset = countCalendarDays(
        getLocalTime(now, timeZone),
        localTime,
      );
      const relativeKey = RELATIVE_DAY_KEYS.get(dayOffset);
      // A weekday alone would read as next week's.
      const shownOffset = dayOffset < 0 ? -Infinity : dayOffset;
      const text = relativeKey
        ? t(`format.${relativeKey}`, { time: localTime.format(clockPattern) })
        : formatWithDay(localTime, shownOffset);
      return compact([text, getDifferingZone(localTime, deviceTimeZone)]).join(
        ' ',
      );
    },

    formatEta(arrival, start) {
      const startZone = getTimeZone(start);
      const localTime = getLocalTime(arrival.eta, getTimeZone(arrival));
      const startTime = getLocalTime(start.eta, startZone);
      return compact([
        formatWithDay(localTime, countCalendarDays(startTime, localTime)),
        getDifferingZone(localTime, startZone),
      ]).join(' ');
    },
  };
}

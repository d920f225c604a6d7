import type { Moment } from 'moment';
import type { LatLng } from '../geo/types';
import { getTravelTimeS } from '../route/schedule';
import type { TripDay } from '../route/types';
import { getLocalTime, getTimeZone } from '../time/timeZone';
import {
  ceilTime,
  DAY_MS,
  type EpochMs,
  MINUTE_MS,
  SECOND_MS,
  type TimeRange,
} from '../time/units';
import type { DaySection } from './splitRoute';

export interface ScheduledDay extends DaySection {
  dayIndex: number;
  departure: EpochMs;
  /** From the arrival until the next departure. Null on the last day. */
  night: TimeRange | null;
}

/** The occurrence of `clockTime` at `point` that is nearest to one day after `departure`. */
function getNextClockTime(
  clockTime: Moment,
  point: LatLng,
  departure: EpochMs,
): EpochMs {
  const earliest = departure + DAY_MS / 2;
  const time = getLocalTime(earliest, getTimeZone(point));
  const timeOfDay = { hour: clockTime.hour(), minute: clockTime.minute() };
  if (time.clone().set(timeOfDay).valueOf() < earliest) {
    time.add(1, 'day');
  }
  return time.set(timeOfDay).valueOf();
}

/** Each day starts at the first day's local clock time, or after its rest if that is later. */
export function scheduleDays(
  sections: DaySection[],
  firstDeparture: EpochMs,
): ScheduledDay[] {
  const originZone = getTimeZone(sections[0].route.itinerary.origin);
  const clockTime = getLocalTime(firstDeparture, originZone);
  let nextDeparture = firstDeparture;
  return sections.map((section, dayIndex) => {
    const { itinerary, points } = section.route;
    const departure = nextDeparture;
    const arrival = departure + getTravelTimeS(points) * SECOND_MS;
    nextDeparture = Math.max(
      getNextClockTime(clockTime, itinerary.destination, departure),
      ceilTime(arrival + section.minRestS * SECOND_MS, MINUTE_MS),
    );
    const isLastDay = dayIndex === sections.length - 1;
    const night = isLastDay ? null : { start: arrival, end: nextDeparture };
    return { ...section, dayIndex, departure, night };
  });
}

export function createTripDay(
  { dayIndex, route, departure, startM, endM }: ScheduledDay,
  maxHours: number,
): TripDay {
  const { origin: start, destination: end } = route.itinerary;
  return { dayIndex, start, end, departure, maxHours, startM, endM };
}

/** True from the first departure until a day after the last. */
export function isPlanInProgress(tripDays: TripDay[], now: EpochMs): boolean {
  return (
    tripDays.length > 0 &&
    now >= tripDays[0].departure &&
    now < tripDays[tripDays.length - 1].departure + DAY_MS
  );
}

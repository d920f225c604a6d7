import type { EpochMs } from '../../domain/time/units';
import type { ScheduledDay } from '../../domain/tripDays/scheduleDays';

/** True from the scheduled arrival at the overnight stop. Never true for the last day. */
export function isDayPast({ night }: ScheduledDay, now: EpochMs): boolean {
  return night !== null && night.start <= now;
}

/** True from the next day's scheduled departure. */
export function isNightPast({ night }: ScheduledDay, now: EpochMs): boolean {
  return night !== null && night.end <= now;
}

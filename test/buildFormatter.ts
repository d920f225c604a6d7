import { createTranslator } from '../src/i18n/createTranslator';
import { createFormatter } from '../src/shared/format/createFormatter';

export function buildFormatter(changes = {}) {
  const preferences = {
    tempUnit: 'C',
    distUnit: 'km',
    uses24HourClock: true,
    timeZone: 'America/Denver',
    ...changes,
  };
  return createFormatter(preferences, preferences, createTranslator());
}

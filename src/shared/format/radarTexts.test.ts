import { buildFormatter } from '../../../test/buildFormatter';
import { NOW } from '../../../test/builders';
import { MINUTE_MS } from '../../domain/time/units';
import { describeRadar } from './radarTexts';

const format = buildFormatter({ uses24HourClock: false });

const FRAMES = [
  { time: NOW - 10 * MINUTE_MS, isNowcast: false },
  { time: NOW + 10 * MINUTE_MS, isNowcast: true },
];

describe('describeRadar', () => {
  it.each([
    ['Radar 7:50 AM', 'ready', FRAMES],
    ['Radar unavailable · last frame 7:50 AM', 'unavailable', FRAMES],
    ['Radar unavailable', 'unavailable', []],
    ['Loading radar…', 'loading', []],
    ['No radar coverage here', 'notCovered', []],
  ])('reads "%s" when %s', (expected, status, frames) => {
    expect(describeRadar(format, { status, frames }, NOW)).toBe(expected);
  });
});

import { range } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { isFrameStale, isHistoryShort, thinFrames } from './frames';

const buildFrames = (minutes, isNowcast = false) =>
  minutes.map(minute => ({
    time: minute * MINUTE_MS,
    source: 'primary',
    tileUrlTemplate: `tiles/${minute}`,
    isNowcast,
  }));

const thinToMinutes = (frames, historyMs) =>
  thinFrames(frames, historyMs).map(({ time }) => time / MINUTE_MS);

describe('thinFrames', () => {
  it('keeps one frame per 10 minutes and the latest', () => {
    const frames = buildFrames(range(0, 36, 5));

    expect(thinToMinutes(frames, 2 * HOUR_MS)).toEqual([0, 10, 20, 30, 35]);
  });

  it('keeps one frame per 30 minutes of a 12-hour history', () => {
    const minutes = thinToMinutes(buildFrames(range(0, 721, 5)), 12 * HOUR_MS);

    expect(minutes).toHaveLength(25);
    expect(minutes.slice(0, 3)).toEqual([0, 30, 60]);
  });

  it('keeps 10-minute steps when the source holds 2 of the 12 hours', () => {
    const frames = buildFrames(range(0, 121, 5));

    expect(thinFrames(frames, 12 * HOUR_MS)).toHaveLength(13);
  });

  it('drops frames older than the history', () => {
    const frames = buildFrames(range(0, 721, 5));

    expect(thinToMinutes(frames, 20 * MINUTE_MS)).toEqual([700, 710, 720]);
  });

  it('thins the nowcast after the latest observation', () => {
    const frames = [
      ...buildFrames([0, 6]),
      ...buildFrames([12, 18, 24, 30], true),
    ];

    expect(thinToMinutes(frames, 2 * HOUR_MS)).toEqual([0, 6, 12, 24, 30]);
  });

  it('is empty without an observed frame', () => {
    expect(thinFrames(buildFrames([10], true), 2 * HOUR_MS)).toEqual([]);
  });
});

describe('isFrameStale', () => {
  it.each([
    [30, false],
    [31, true],
  ])('at an age of %i minutes is %s', (ageMinutes, expected) => {
    const [frame] = buildFrames([0]);

    expect(isFrameStale(frame, ageMinutes * MINUTE_MS)).toBe(expected);
  });
});

describe('isHistoryShort', () => {
  it.each([
    [110, false],
    [60, true],
  ])('with an oldest frame %i minutes ago is %s', (ageMinutes, expected) => {
    const now = ageMinutes * MINUTE_MS;

    expect(isHistoryShort(buildFrames([0]), 2 * HOUR_MS, now)).toBe(expected);
  });
});

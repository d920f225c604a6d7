import { buildRecord, NOW } from '../../../test/builders';
import { HOUR_MS } from '../time/units';
import { sliceAlerts, summarizeNight } from './dayWeather';

const NIGHT = { start: NOW + 1.5 * HOUR_MS, end: NOW + 4 * HOUR_MS };

function summarizeHours(hours) {
  const records = [buildRecord(index => hours[index] ?? {})];
  return summarizeNight({ records, missingState: 'loading' }, NIGHT, 'sedan');
}

describe('summarizeNight', () => {
  it('reports the lowest temperature between arrival and departure', () => {
    const hours = [-9, -2, 3, 1, -8].map(tempC => ({ tempC }));
    expect(summarizeHours(hours)).toMatchObject({ lowC: -2, isDry: true });
  });

  it('names the worst kind of precipitation', () => {
    const hours = [{}, { weatherCode: 61 }, { weatherCode: 71 }];
    expect(summarizeHours(hours)).toMatchObject({
      isDry: false,
      wetSky: 'snow',
    });
  });

  it('is incomplete when one hour lacks its precipitation', () => {
    expect(summarizeHours([{}, {}, { precipMmH: null }]).isComplete).toBe(
      false,
    );
  });
});

describe('sliceAlerts', () => {
  it('measures ranges from the start of the day', () => {
    const crossings = [
      { alert: 'overnight', ranges: [{ startM: 80, endM: 130 }] },
    ];
    expect(
      sliceAlerts({ crossings }, { startM: 100, endM: 200 }).crossings,
    ).toEqual([{ alert: 'overnight', ranges: [{ startM: 0, endM: 30 }] }]);
  });

  it('drops an alert of another day', () => {
    const crossings = [{ alert: 'earlier', ranges: [{ startM: 0, endM: 50 }] }];
    expect(
      sliceAlerts({ crossings }, { startM: 100, endM: 200 }).crossings,
    ).toEqual([]);
  });
});

import { buildFormatter } from '../../../test/buildFormatter';
import {
  buildAlert,
  buildRoute,
  buildWeather,
  NOW,
} from '../../../test/builders';
import { findCrossings } from '../../domain/alert/findCrossings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/units';
import { buildWidgetRoute } from './buildWidgetRoute';

const SAMPLED_ROUTE = buildRoute([0, 100]);
const CROSSWIND = { gustKmh: 75, windDirDeg: 270 };
const format = buildFormatter({ uses24HourClock: false });

/** `NOW` is Tuesday 8:00 AM, and the weather is fetched then. */
function buildWidget({
  weather = buildWeather(SAMPLED_ROUTE),
  lastDeparture = NOW,
  now = NOW,
  tripDays = [],
} = {}) {
  const route = {
    ...SAMPLED_ROUTE.itinerary,
    id: 'route-1',
    name: 'Work run',
    lastDeparture,
    tripDays,
  };
  return buildWidgetRoute(
    { route, weather, vehicleType: 'sedan', format },
    now,
  );
}

const getEntryAt = (widget, time) =>
  widget.entries.findLast(entry => entry.startsAt <= time);

const buildWindFromKm50 = () =>
  buildWeather(SAMPLED_ROUTE, km => (km >= 50 ? CROSSWIND : {}));

test('a future departure shows its worst hazard and when the driver meets it', () => {
  const widget = buildWidget({
    weather: buildWindFromKm50(),
    lastDeparture: NOW + 2 * HOUR_MS,
  });

  expect(widget.entries[0]).toEqual({
    startsAt: NOW,
    level: 'danger',
    levelText: 'Danger',
    icon: 'crosswind',
    headline: 'Crosswind 75 km/h at 10:30 AM',
    shortHeadline: 'Crosswind',
    departureText: 'Today 10:00 AM',
    temperatureText: '15°C',
    noticeText: null,
    updatedText: 'Updated Tue 8:00 AM',
    strip: [
      { level: 'none', fraction: 0.5 },
      { level: 'danger', fraction: 0.5 },
    ],
  });
});

test('once the departure has passed, the hazard is located by distance', () => {
  const lastDeparture = NOW + 135 * MINUTE_MS;

  const widget = buildWidget({ weather: buildWindFromKm50(), lastDeparture });

  expect(getEntryAt(widget, lastDeparture)).toMatchObject({
    departureText: 'Leaving now',
    headline: 'Crosswind 75 km/h at km 50',
  });
});

test('a departure of now follows the forecast hour by hour', () => {
  const weather = buildWeather(SAMPLED_ROUTE, (_km, hourIndex) =>
    hourIndex === 4 ? CROSSWIND : {},
  );

  const widget = buildWidget({ weather });

  const levels = [2, 4, 5].map(
    hourIndex => getEntryAt(widget, NOW + hourIndex * HOUR_MS).level,
  );
  expect(levels).toEqual(['none', 'danger', 'none']);
});

test('"Tomorrow" becomes "Today" at midnight', () => {
  const evening = NOW + 12 * HOUR_MS;
  const midnight = NOW + 16 * HOUR_MS;
  const weather = buildWeather(SAMPLED_ROUTE);
  for (const { records } of weather.forecasts) {
    records[0].fetchedAt = evening;
  }

  const widget = buildWidget({
    weather,
    lastDeparture: NOW + DAY_MS,
    now: evening,
  });

  expect([
    getEntryAt(widget, midnight - 1).departureText,
    getEntryAt(widget, midnight).departureText,
  ]).toEqual(['Tomorrow 8:00 AM', 'Today 8:00 AM']);
});

test('"Alerts not checked" appears 30 minutes after the check', () => {
  const widget = buildWidget();

  expect([
    getEntryAt(widget, NOW + 30 * MINUTE_MS).noticeText,
    getEntryAt(widget, NOW + 31 * MINUTE_MS).noticeText,
  ]).toEqual([null, 'Alerts not checked']);
});

test('an entry equal to the previous one is omitted', () => {
  expect(buildWidget().entries).toHaveLength(2);
});

test('an all-clear is dated in every entry', () => {
  const { entries } = buildWidget();

  expect(entries.map(entry => [entry.levelText, entry.updatedText])).toEqual([
    ['No hazards', 'Updated Tue 8:00 AM'],
    ['No hazards', 'Updated Tue 8:00 AM'],
  ]);
});

test('a widget expires 12 hours after the fetch, whenever it was built', () => {
  const widget = buildWidget({ now: NOW + 5 * HOUR_MS });

  expect(widget.expiresAt).toBe(NOW + 12 * HOUR_MS);
});

test('an all-clear from two days ago has no entry', () => {
  expect(buildWidget({ now: NOW + 2 * DAY_MS }).entries).toEqual([]);
});

test('a route without a saved forecast has no entry', () => {
  expect(buildWidget({ weather: null }).entries).toEqual([]);
});

test('a forecast with a gap does not read as clear', () => {
  const weather = buildWeather(SAMPLED_ROUTE, km => (km === 50 ? null : {}));

  expect(buildWidget({ weather }).entries[0]).toMatchObject({
    level: 'unknown',
    icon: 'unknown',
    shortHeadline: 'Incomplete',
    noticeText: 'Incomplete forecast',
  });
});

test('an official alert shows although the forecast failed', () => {
  const crossings = findCrossings(SAMPLED_ROUTE, [buildAlert()]);
  const weather = buildWeather(SAMPLED_ROUTE, () => null, { crossings });

  expect(buildWidget({ weather }).entries[0]).toMatchObject({
    level: 'danger',
    headline: 'High Wind Warning at km 40',
    noticeText: 'Incomplete forecast',
  });
});

test('a route with a multi-day plan says that its overnight stops are left out', () => {
  const widget = buildWidget({ tripDays: [{ dayIndex: 0 }, { dayIndex: 1 }] });
  expect(widget.entries[0].noticeText).toBe(
    'Forecast leaves out overnight stops',
  );
});

import {
  buildForecast,
  buildRoute,
  buildWeather,
  NOW,
} from '../../../test/builders';
import { buildFormatter } from '../../../test/buildFormatter';
import { MINUTE_MS } from '../../domain/time/units';
import {
  describeSummary,
  getSummaryLevelText,
  listSummaryNotices,
} from './summaryTexts';

const format = buildFormatter();

function buildSummary(getChanges, alerts) {
  return buildForecast(buildWeather(buildRoute([0, 100]), getChanges, alerts))
    .summary;
}

test.each([
  ['complete', () => ({}), 'No hazards'],
  ['partial', km => (km === 50 ? null : {}), 'Incomplete'],
  ['no', () => null, 'No data'],
])(
  'with %s data and no risk, the level reads as expected',
  (_, getChanges, expected) => {
    expect(getSummaryLevelText(format, buildSummary(getChanges))).toBe(
      expected,
    );
  },
);

test('a dry route is described by its temperatures', () => {
  expect(
    describeSummary(
      format,
      buildSummary(km => ({ tempC: 5 + km / 25 })),
    ),
  ).toBe('Dry · 5–9°C');
});

test('a route with a gap is never described as dry', () => {
  expect(
    describeSummary(
      format,
      buildSummary(km => (km === 50 ? null : {})),
    ),
  ).toBe('Live weather is briefly unavailable');
});

test('a hazard on an incomplete route comes with a notice', () => {
  const summary = buildSummary(km => (km === 50 ? null : { gustKmh: 55 }));
  expect(listSummaryNotices(format, summary)).toEqual(['Incomplete forecast']);
});

test.each([
  ['failed', { status: 'failed' }],
  ['are incomplete', { status: 'incomplete' }],
  ['are 31 minutes old', { checkedAt: NOW - 31 * MINUTE_MS }],
])('a summary says "Alerts not checked" when alerts %s', (_, alerts) => {
  expect(listSummaryNotices(format, buildSummary(undefined, alerts))).toEqual([
    'Alerts not checked',
  ]);
});

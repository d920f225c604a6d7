import { flattenObject } from 'es-toolkit';
import { createI18n } from '../../src/i18n/createTranslator';
import { buildAlert, buildRoute } from '../builders';
import { createTripServices, launchTrip } from '../trip/tripHarness';

const NAMES = [
  'Zürich São Paulo',
  '東京 القاهرة Київ',
  '🚚👩‍👩‍👧',
  `"Joe's" <b>&amp; #1 / 100%`,
  '{{x}}',
  '{{name}}',
  '{{- next}} {{time}} {{count}}',
  '$t(common.back)',
  "$& $1 $$ $'",
];
const PLACEHOLDER_PATTERN = /{{(\w+)}}/g;

const i18n = createI18n();
const templates = Object.entries(
  flattenObject(i18n.getResourceBundle('en', 'translation')),
).filter(([, template]) => template.includes('{{'));

describe.each(NAMES)('%s', name => {
  test('stays text in each placeholder of every translation', () => {
    for (const [key, template] of templates) {
      const values = Object.fromEntries(
        [...template.matchAll(PLACEHOLDER_PATTERN)].map(([, placeholder]) => [
          placeholder,
          name,
        ]),
      );
      expect(i18n.t(key, values)).toBe(
        template.replace(PLACEHOLDER_PATTERN, () => name),
      );
    }
  });

  test('stays text in a hazard notification', async () => {
    const services = createTripServices();
    services.alertFeed.setAlerts([buildAlert({ event: name, startKm: 20 })]);

    const app = await launchTrip({ services });

    expect(app.listTitles()).toEqual([`${name} in 20 km`]);
  });

  test('stays text in the notice for a skipped stop', async () => {
    const route = buildRoute([0, 50, 100]);
    route.itinerary.stops[0].label = name;
    const { stores } = await launchTrip({ route });

    await stores.trip.getState().skipNextStop();

    expect(stores.notices.getState().notice.text).toBe(`Skipped ${name}.`);
  });
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { difference, uniq } from 'es-toolkit';
import { PLACES } from '../../dev/fakes/places';
import { SECOND_MS } from '../../src/domain/time/units';
import { TORONTO_ROUTE } from '../alerts/alertServer';
import { addStops, planRoute, savePlan } from '../planRoute';
import { flushPromises, pressControl, renderApp } from '../renderApp';
import {
  getProviderName,
  setUpProviderServer,
  USER_AGENT,
} from './providerServer';

const MAX_DRIVING_HOURS = 14;
const ROUTE_NAME = 'Grandmother';
/** About 9 km east of the route. */
const OFF_ROUTE_POSITION = { lat: 39.654321, lon: -104.876543 };
const STANDBY_POSITION = { lat: 40.123456, lon: -105.234567 };
/** The HTTP stack of Node adds these. */
const TRANSPORT_HEADERS = [
  'host',
  'connection',
  'accept-encoding',
  'sec-fetch-mode',
];

const server = setUpProviderServer();
let requests;
let identifiers;

const waitForText = text => screen.findAllByText(text);

async function planAndSave() {
  await planRoute(PLACES.denver, PLACES.trinidad);
  await waitForText(/Heavy rain/);
  await addStops(PLACES.pueblo, PLACES.coloradoSprings);
  await pressControl('Done');
  await waitForText(/^High Wind Warning until/);
  await waitForText(/Heavy rain/);
  await savePlan(ROUTE_NAME);
}

async function visitScreen(controlName, loadedText) {
  await pressControl(controlName);
  await waitForText(loadedText);
  await pressControl('Back');
}

async function splitDays() {
  await pressControl('Split days');
  for (let hours = MAX_DRIVING_HOURS; hours > 1; hours--) {
    await pressControl('Decrease driving hours per day');
  }
  await waitFor(() =>
    expect(server.requests.map(({ path }) => path)).toContain(
      '/photon/reverse',
    ),
  );
  await pressControl('Back');
}

async function driveOffRoute({ services: { clock, location }, stores }) {
  const getTrip = () => stores.trip.getState().activeTrip;
  await pressControl('Start trip');
  for (let count = 0; count < 5; count++) {
    act(() => {
      clock.advanceTime(10 * SECOND_MS, 10 * SECOND_MS);
      location.emitPosition({ ...OFF_ROUTE_POSITION, speedKmh: 60 });
    });
    await flushPromises();
  }
  await waitForText(/Milecast found a new one/);
  const tripId = getTrip().trip.id;
  await act(() => stores.trip.getState().endActiveTrip());
  return tripId;
}

async function planInCanada({ stores }) {
  await pressControl('Plan a route');
  const [origin, destination] = TORONTO_ROUTE;
  act(() => {
    stores.planner.getState().setOrigin({ ...origin, label: 'Toronto' });
    stores.planner
      .getState()
      .setDestination({ ...destination, label: 'Mississauga' });
  });
  await waitForText('None on this route');
  await pressControl('Back');
}

/** Uses every feature that makes a request. The tests below inspect those requests. */
beforeAll(async () => {
  server.setFaults({});
  const services = server.createServices();
  services.billing.setEntitlement(true);
  services.location.setPermission('granted');
  const app = await renderApp({ services });

  await planAndSave();
  await visitScreen(/^Official alerts/, /1 crosses your route/);
  await visitScreen('Compare', /^Only one route/);
  await visitScreen('Best departure', /Heavy rain/);
  await splitDays();
  const tripId = await driveOffRoute(app);
  act(() => app.navigation.navigate('Routes', undefined, { pop: true }));
  await planInCanada(app);
  await visitScreen('Radar', 'Source IEM NEXRAD');
  act(() => services.location.emitPosition(STANDBY_POSITION));
  await pressControl('Standby');
  await waitForText(/^Pueblo · /);

  const [{ id, revisionId }] = app.stores.routes.getState().routes;
  identifiers = [id, revisionId, tripId, ROUTE_NAME];
  requests = [...server.requests];
  screen.unmount();
});

const listRequests = pathPrefix =>
  requests.filter(({ path }) => path.startsWith(pathPrefix));

const listValues = (pathPrefix, ...names) =>
  listRequests(pathPrefix).flatMap(({ query }) =>
    names.flatMap(name => query[name]?.split(',') ?? []),
  );

const getMaxDecimalCount = values =>
  Math.max(...values.map(value => value.split('.')[1]?.length ?? 0));

test('every request goes to a configured provider', () => {
  expect(server.blockedHosts).toEqual([]);
  expect(uniq(requests.map(getProviderName)).sort()).toEqual([
    'eccc',
    'forecast',
    'iem',
    'nws',
    'photon',
    'valhalla',
    'wwa',
  ]);
});

test('no request holds a route id, a trip id or a route name', () => {
  const text = JSON.stringify(requests);
  expect(identifiers.filter(value => text.includes(value))).toEqual([]);
});

test('no request has a cookie or any other unexpected header', () => {
  const names = uniq(requests.flatMap(({ headers }) => Object.keys(headers)));
  expect(difference(names, TRANSPORT_HEADERS).sort()).toEqual([
    'accept',
    'accept-language',
    'content-length',
    'content-type',
    'user-agent',
  ]);
});

test('every request has the same User-Agent', () => {
  expect(uniq(requests.map(({ headers }) => headers['user-agent']))).toEqual([
    USER_AGENT,
  ]);
});

test('only the search receives a place name', () => {
  const otherRequests = difference(requests, listRequests('/photon/api'));
  expect(JSON.stringify(otherRequests)).not.toMatch(
    /Denver|Trinidad|Pueblo|Springs|Toronto/,
  );
});

test.each([
  [
    '/forecast',
    'end_hour hourly latitude longitude start_hour timeformat timezone',
  ],
  ['/photon/api', 'lat limit lon q zoom'],
  ['/photon/reverse', 'lat layer limit lon radius'],
  ['/nws', 'region_type status'],
  ['/iem', 'end operation product radar start'],
])('%s receives only the parameters %s', (pathPrefix, expectedNames) => {
  const names = listRequests(pathPrefix).flatMap(({ query }) =>
    Object.keys(query),
  );
  expect(uniq(names).sort().join(' ')).toBe(expectedNames);
});

test.each([
  ['the forecast', 2, '/forecast', ['latitude', 'longitude']],
  ['the search', 1, '/photon/api', ['lat', 'lon']],
  ['the town look-up', 2, '/photon/reverse', ['lat', 'lon']],
])(
  '%s receives coordinates rounded to precision %d',
  (_, count, prefix, names) => {
    expect(getMaxDecimalCount(listValues(prefix, ...names))).toBe(count);
  },
);

test('the forecast receives the position of Standby, rounded', () => {
  expect(listValues('/forecast', 'latitude')).toContain('40.12');
});

test.each([
  ['/wwa', 'geometry'],
  ['/eccc', 'bbox'],
])(
  'the alert service %s receives only edges of the 2° grid',
  (prefix, name) => {
    const edgesDeg = listValues(prefix, name);
    expect(uniq(edgesDeg.map(edgeDeg => Math.abs(edgeDeg % 2)))).toEqual([0]);
  },
);

test('only the router receives the exact position, for a re-route', () => {
  const recipients = requests
    .filter(request => /39\.654|40\.123/.test(JSON.stringify(request)))
    .map(({ path }) => path);
  expect(recipients).toEqual(['/valhalla/route']);
});

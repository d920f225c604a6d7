import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';
import { render, screen, userEvent } from '@testing-library/react-native';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { createTranslator } from '../../../i18n/createTranslator';
import { createAndroidPublisher } from './createAndroidPublisher';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetConfigurationScreen: jest.fn(),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const WIDGET_INFO = { widgetId: 7, width: 320, height: 170 };

const entry = {
  startsAt: 1000,
  level: 'danger',
  levelText: 'Danger',
  icon: 'crosswind',
  headline: 'Crosswind 41 mph at 10:45 AM',
  shortHeadline: 'Crosswind',
  departureText: 'Today 8:00 AM',
  temperatureText: '31–46°F',
  noticeText: 'Alerts not checked',
  updatedText: 'Updated Mon 7:41 AM',
  strip: [{ level: 'danger', fraction: 1 }],
};
const saltLakeRoute = {
  id: 'slc',
  name: 'Salt Lake run',
  url: 'milecast://routes/slc',
  entries: [entry, { ...entry, startsAt: 2000, headline: 'Ice at noon' }],
  expiresAt: 3000,
};
const commuteRoute = { ...saltLakeRoute, id: 'work', name: 'Commute' };
const snapshot = {
  version: 1,
  texts: { noRoutes: 'No routes', routeDeleted: 'Deleted', expired: 'Expired' },
  routes: [saltLakeRoute, commuteRoute],
  trip: null,
};

function createPublisher(now = 1000) {
  return createAndroidPublisher({ getTime: () => now }, createTranslator());
}

function publishRoutes(routes = snapshot.routes) {
  return createPublisher().publishSnapshot({ ...snapshot, routes });
}

/** Runs the update task on a new publisher, as after a headless start. */
async function drawWidget({ now, ...size } = {}) {
  createPublisher(now);
  const [handleTask] = registerWidgetTaskHandler.mock.lastCall;
  const renderWidget = jest.fn();
  await handleTask({
    widgetAction: 'WIDGET_UPDATE',
    widgetInfo: { ...WIDGET_INFO, ...size },
    renderWidget,
  });
  return buildWidgetTree(renderWidget.mock.lastCall[0]);
}

function listTexts({ props, children }) {
  return props.text ? [props.text] : children.flatMap(listTexts);
}

async function chooseRoute(name) {
  const [SetupScreen] = registerWidgetConfigurationScreen.mock.lastCall;
  const setResult = jest.fn();
  render(
    <SetupScreen
      widgetInfo={WIDGET_INFO}
      renderWidget={jest.fn()}
      setResult={setResult}
    />,
  );
  await userEvent.press(await screen.findByRole('radio', { name }));
  return setResult;
}

beforeEach(() => {
  clearAllMockStorages();
  jest.clearAllMocks();
});

test('draws the first route from the stored snapshot', async () => {
  await publishRoutes();

  expect(listTexts(await drawWidget())).toEqual([
    'Salt Lake run',
    'Today 8:00 AM · 31–46°F',
    'Danger',
    'Crosswind 41 mph at 10:45 AM',
    'Alerts not checked',
    'Updated Mon 7:41 AM',
  ]);
});

test('keeps the level, notice and forecast time at a small size', async () => {
  await publishRoutes();

  expect(listTexts(await drawWidget({ width: 150, height: 140 }))).toEqual([
    'Salt Lake run',
    'Crosswind',
    'Danger',
    'Alerts not checked',
    'Updated Mon 7:41 AM',
  ]);
});

test('opens the route when pressed', async () => {
  await publishRoutes();

  expect((await drawWidget()).props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'milecast://routes/slc' },
  });
});

test.each([
  [500, 'Crosswind 41 mph at 10:45 AM'],
  [1999, 'Crosswind 41 mph at 10:45 AM'],
  [2000, 'Ice at noon'],
])('at time %d shows the entry "%s"', async (now, expected) => {
  await publishRoutes();

  expect(listTexts(await drawWidget({ now }))).toContain(expected);
});

test('shows no forecast from expiresAt on', async () => {
  await publishRoutes();

  expect(listTexts(await drawWidget({ now: 3000 }))).toEqual([
    'Salt Lake run',
    'Expired',
  ]);
});

test('shows a route without entries as expired', async () => {
  await publishRoutes([{ ...commuteRoute, entries: [] }]);

  expect(listTexts(await drawWidget())).toEqual(['Commute', 'Expired']);
});

test('says so when there are no routes', async () => {
  await publishRoutes([]);

  expect(listTexts(await drawWidget())).toEqual(['No routes']);
});

test.each([
  ['of an unknown version', JSON.stringify({ ...snapshot, version: 2 })],
  ['that is corrupt', '{"version":1,'],
])('asks to open the app for a snapshot %s', async (_name, json) => {
  await createAsyncStorage('widget').setItem('snapshot', json);

  expect(listTexts(await drawWidget())).toEqual([
    'Open Milecast to see your routes here.',
  ]);
});

test('does not redraw for a snapshot that differs only in its trip', async () => {
  const publisher = createPublisher();

  await publisher.publishSnapshot(snapshot);
  await publisher.publishSnapshot({ ...snapshot, trip: { tripId: 'trip-1' } });

  expect(requestWidgetUpdate).toHaveBeenCalledTimes(1);
});

describe('choosing a route', () => {
  beforeEach(() => publishRoutes());

  test('completes the configuration', async () => {
    expect(await chooseRoute('Commute')).toHaveBeenCalledWith('ok');
  });

  test('makes the widget show it', async () => {
    await chooseRoute('Commute');

    expect(listTexts(await drawWidget())[0]).toBe('Commute');
  });

  test('that is later deleted makes the widget say so', async () => {
    await chooseRoute('Commute');

    await publishRoutes([saltLakeRoute]);

    expect(listTexts(await drawWidget())).toEqual(['Deleted']);
  });

  test('shows an error when the choice cannot be stored', async () => {
    jest
      .spyOn(createAsyncStorage('widget'), 'setItem')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await chooseRoute('Commute');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't save your choice. Try again.",
    );
  });
});

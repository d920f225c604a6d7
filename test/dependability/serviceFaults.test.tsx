import { act, fireEvent, screen } from '@testing-library/react-native';
import { PLACES } from '../../dev/fakes/places';
import { MINUTE_MS } from '../../src/domain/time/units';
import { FAULTS } from '../http/faults';
import { pressControl, renderApp } from '../renderApp';
import { setUpProviderServer } from './providerServer';

const FAULT_NAMES = [
  'a dropped connection',
  'HTML with status 200',
  'status 429 with Retry-After',
];

const server = setUpProviderServer();

async function expectText(text) {
  expect(await screen.findAllByText(text)).not.toEqual([]);
}

function renderWithFaults(faults) {
  server.setFaults(faults);
  return renderApp({ services: server.createServices() });
}

async function planWithFaults(faults) {
  const app = await renderWithFaults(faults);
  await pressControl('Plan a route');
  act(() => {
    app.stores.planner.getState().setOrigin(PLACES.denver);
    app.stores.planner.getState().setDestination(PLACES.pueblo);
  });
  return app;
}

/** Ends the faults, and advances the clock past every retry delay. */
function restoreServices({ services: { clock } }) {
  server.setFaults({});
  act(() => clock.advanceTime(2 * MINUTE_MS, 2 * MINUTE_MS));
}

describe.each(FAULTS.filter(({ name }) => FAULT_NAMES.includes(name)))(
  'on $name',
  ({ responder, expectedError }) => {
    test('Planner says that weather is unavailable, then loads it by itself', async () => {
      const app = await planWithFaults({ forecast: responder });
      await expectText(/Live weather is briefly unavailable/);
      await expectText(/^High Wind Warning until/);
      expect(screen.queryByText(/No hazards|Heavy rain|°C/)).toBeNull();

      restoreServices(app);

      await expectText(/Heavy rain/);
      expect(screen.queryByText(/briefly unavailable/)).toBeNull();
    });

    test('Planner says that alerts are not checked, then loads them by itself', async () => {
      const app = await planWithFaults({ nws: responder });
      await expectText(/Alerts not checked/);
      await expectText(/Heavy rain/);
      expect(screen.queryByText('None on this route')).toBeNull();

      restoreServices(app);

      await expectText(/^High Wind Warning until/);
      expect(screen.queryByText(/Alerts not checked/)).toBeNull();
    });

    test('Planner says why there is no route, and Try again finds it', async () => {
      await planWithFaults({ valhalla: responder });
      await expectText(
        expectedError.kind === 'network'
          ? 'Couldn’t get a route'
          : 'Routing is briefly unavailable',
      );

      server.setFaults({});
      await pressControl('Try again');

      await expectText(/Heavy rain/);
      await expectText(/^High Wind Warning until/);
    });

    test('the search says that it failed, and Try again finds the place', async () => {
      await renderWithFaults({ photon: responder });
      await pressControl('Plan a route');
      fireEvent.changeText(screen.getByLabelText('Origin'), 'Denver, CO');
      await expectText('Search isn’t working right now');

      server.setFaults({});
      await pressControl('Try again');

      expect(
        await screen.findByRole('button', { name: 'Denver, CO' }),
      ).toBeOnTheScreen();
    });

    test('Radar says that it is unavailable, then loads by itself', async () => {
      const app = await renderWithFaults({
        iem: responder,
        nowcoast: responder,
      });
      await pressControl('Radar');
      await expectText(/Radar unavailable/);

      restoreServices(app);

      await expectText('Source IEM NEXRAD');
      expect(screen.queryByText(/Radar unavailable/)).toBeNull();
    });
  },
);

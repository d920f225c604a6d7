import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { buildAlert, NOW } from '../../../../test/builders';
import { pressControl } from '../../../../test/renderApp';
import { renderPlannedRoute } from '../../../../test/renderPlannedRoute';
import { DAY_MS, HOUR_MS } from '../../../domain/time/units';

function renderPlanner(setUpServices = _services => {}) {
  const services = createFakeServices();
  setUpServices(services);
  return renderPlannedRoute({ services });
}

async function openBestDeparture(setUpServices = _services => {}) {
  const app = await renderPlanner(setUpServices);
  await pressControl('Best departure');
  return app;
}

function rainForHours(hourCount) {
  return ({ forecastSource }) =>
    forecastSource.setWeather((_point, time) =>
      time < NOW + hourCount * HOUR_MS ? { precipMmH: 9 } : {},
    );
}

const getFirstCardName = () =>
  screen.getAllByRole('radio', { name: /score/ })[0].props.accessibilityLabel;

describe('BestDepartureScreen', () => {
  it('ranks the first dry departure best', async () => {
    await openBestDeparture(rainForHours(3));
    expect(getFirstCardName()).toBe(
      'Today 11:00, Best, score 0, Arrive 12:00, No hazards · Dry · 15°C',
    );
  });

  it('makes no forecast request for 48 hours of departures', async () => {
    const { services } = await renderPlanner();
    services.forecastSource.requests.length = 0;
    await pressControl('Best departure');
    await pressControl('48 h', 'radio');
    expect(services.forecastSource.requests).toEqual([]);
  });

  it('finds a later departure in a longer window', async () => {
    await openBestDeparture(rainForHours(30));
    await pressControl('48 h', 'radio');
    expect(getFirstCardName()).toMatch(/^Tomorrow 14:00, Best, score 0/);
  });

  it('starts the window at a future dial value', async () => {
    const { stores } = await renderPlanner();
    act(() => stores.planner.getState().setDeparture(NOW + 2 * DAY_MS));
    await pressControl('Best departure');
    expect(getFirstCardName()).toMatch(/^Thu 08:00/);
  });

  it('sets the dial to the selected departure', async () => {
    const { stores, navigation } = await openBestDeparture();
    await pressControl(/^Today 09:00/, 'radio');
    await pressControl('Leave Today 09:00');
    expect(stores.planner.getState().departure).toBe(NOW + HOUR_MS);
    expect(navigation.getCurrentRoute().name).toBe('Planner');
  });

  it('names an alert that lies between two bubbles', async () => {
    const alert = buildAlert({ startKm: 30, endKm: 40, ends: null });
    await openBestDeparture(({ alertFeed }) => alertFeed.setAlerts([alert]));
    expect(getFirstCardName()).toMatch(/Danger · High Wind Warning/);
  });

  it('labels departures with missing data and calls none the best', async () => {
    await openBestDeparture(({ forecastSource }) =>
      forecastSource.setWeather(({ lat }) =>
        lat > 35.5 ? 'outOfCoverage' : {},
      ),
    );
    expect(getFirstCardName()).toMatch(
      /^Today 08:00, score at least 0.*Incomplete forecast$/,
    );
  });

  it('calls no departure the best while alerts are not checked', async () => {
    await openBestDeparture(({ alertFeed }) => alertFeed.setFailure('server'));
    expect(getFirstCardName()).toMatch(
      /^Today 08:00, score 0.*Alerts not checked$/,
    );
  });

  it('says under the chart that alerts are not checked', async () => {
    await openBestDeparture(({ alertFeed }) => alertFeed.setFailure('server'));
    expect(
      screen.getByText('Today 08:00 · No hazards · Alerts not checked'),
    ).toBeOnTheScreen();
  });

  it('ranks nothing until a failed forecast loads', async () => {
    const { services } = await openBestDeparture(({ forecastSource }) =>
      forecastSource.setFailure('server'),
    );
    expect(screen.queryAllByRole('radio', { name: /score/ })).toEqual([]);
    services.forecastSource.setFailure(null);
    await pressControl('Try again');
    expect(getFirstCardName()).toMatch(/^Today 08:00, Best/);
  });
});

import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { buildAlert, buildRoute } from '../../../../test/builders';
import { pressControl } from '../../../../test/renderApp';
import { renderPlannedRoute } from '../../../../test/renderPlannedRoute';
import { HOUR_MS } from '../../../domain/time/units';
import { selectPlannedRoute } from '../../../store/planner/selectors';

/** The fake router's options are I-25, US-85 to its east and US-287 to its west. */
async function openCompare(setUpServices = _services => {}) {
  const services = createFakeServices();
  setUpServices(services);
  const app = await renderPlannedRoute({ services });
  services.forecastSource.requests.length = 0;
  await pressControl('Compare');
  return app;
}

function rainWestOfUs85({ forecastSource }) {
  forecastSource.setWeather(({ lon }) =>
    lon < -104.99 ? { precipMmH: 9 } : {},
  );
}

const listOptionNames = () =>
  screen.getAllByRole('radio').map(option => option.props.accessibilityLabel);

describe('CompareScreen', () => {
  it('shows the duration, worst level and hazard count of each option', async () => {
    await openCompare(rainWestOfUs85);
    expect(listOptionNames()).toEqual([
      'via I-25, 1 h, 100 km, Fastest, Caution, 1 hazard',
      'via US-85, 1 h 3 min, Calmest, 105 km, +3 min, Caution, 2 hazards',
      'via US-287, 1 h 7 min, 111 km, +7 min, Caution, 1 hazard',
    ]);
  });

  it('draws every option on the map', async () => {
    await openCompare();
    const { sources } = screen.getByTestId('map').props.scene;
    expect(sources['option-lines'].data.features).toHaveLength(3);
  });

  it('requests only the hours of the drive', async () => {
    const { services } = await openCompare();
    const hourCounts = services.forecastSource.requests
      .flat()
      .map(({ range }) => (range.end - range.start) / HOUR_MS);
    expect(new Set(hourCounts)).toEqual(new Set([2]));
  });

  it('checks the alerts of every option', async () => {
    await openCompare(({ alertFeed }) => alertFeed.setAlerts([buildAlert()]));
    expect(screen.getAllByRole('radio', { name: /Danger/ })).toHaveLength(3);
  });

  it('calls no option the calmest while alerts are not checked', async () => {
    await openCompare(services => {
      rainWestOfUs85(services);
      services.alertFeed.setFailure('server');
    });
    expect(screen.queryByText('Calmest')).not.toBeOnTheScreen();
  });

  it('sends the selected option to Planner', async () => {
    const { stores, navigation } = await openCompare();
    await pressControl(/^via US-287/, 'radio');
    await pressControl('Use US-287');
    const route = selectPlannedRoute(stores.planner.getState());
    expect(route.path.roads[0].name).toBe('US-287');
    expect(navigation.getCurrentRoute().name).toBe('Planner');
  });

  it('says when only one route exists', async () => {
    await openCompare(({ router }) =>
      router.setPaths([buildRoute([0, 100]).path]),
    );
    expect(screen.getByText(/^Only one route was found/)).toBeOnTheScreen();
  });

  it('recovers from a routing failure', async () => {
    const { services } = await openCompare(({ router }) =>
      router.setFailure('server'),
    );
    expect(screen.getByText('Couldn’t find other routes')).toBeOnTheScreen();
    services.router.setFailure(null);
    await pressControl('Try again');
    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });
});

import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { openPlannerWithAlerts } from '../../../test/alerts/openWithAlerts';
import { buildAlert, NOW } from '../../../test/builders';
import { pressControl } from '../../../test/renderApp';
import { HOUR_MS } from '../../domain/time/units';

describe('the alert status row in Planner', () => {
  it('counts alerts by whether they are in effect', async () => {
    await openPlannerWithAlerts([
      buildAlert(),
      buildAlert({ id: 'later', onset: NOW + 5 * HOUR_MS }),
    ]);

    expect(
      screen.getByText('1 in effect · 1 not in effect when you pass'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['None on this route', () => {}],
    ['Alerts not checked', feed => feed.setFailure('server')],
    [
      'Official alerts not available here',
      feed => feed.setReport({ coverage: 'none' }),
    ],
  ])('opens Alerts while it reads "%s"', async (text, setUpFeed) => {
    const services = createFakeServices();
    setUpFeed(services.alertFeed);
    await openPlannerWithAlerts([], services);

    await pressControl(`Official alerts, ${text}`);

    expect(screen.getByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
  });
});

import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  openPlannerWithAlerts,
  replaceAlerts,
} from '../../../test/alerts/openWithAlerts';
import { buildAlert, NOW } from '../../../test/builders';
import { pressControl } from '../../../test/renderApp';
import { HOUR_MS } from '../../domain/time/units';

/** The hazard list has a button for the alert too, but none with "until". */
const listBannerTexts = () =>
  screen
    .queryAllByRole('button', { name: /^[\w ]+ until/ })
    .map(banner => banner.props.accessibilityLabel);

describe('the alert banner in Planner', () => {
  it('shows the end of the alert as a whole hour on a 12-hour clock', async () => {
    const services = createFakeServices();
    services.locale.setPreferences({ uses24HourClock: false });

    await openPlannerWithAlerts([buildAlert()], services);

    expect(listBannerTexts()).toEqual(['High Wind Warning until 6 PM']);
  });

  it('names the worst alert and counts the others', async () => {
    await openPlannerWithAlerts([
      buildAlert({ id: 'fog', event: 'Fog', severity: 'Minor', startKm: 5 }),
      buildAlert(),
    ]);

    expect(listBannerTexts()).toEqual([
      'High Wind Warning until 18:00 · 1 more',
    ]);
  });

  it('stays one banner when an update replaces the alert', async () => {
    const { services } = await openPlannerWithAlerts([buildAlert({ id: 'A' })]);

    await replaceAlerts(services, [
      buildAlert({ id: 'B', ends: NOW + 12 * HOUR_MS }),
    ]);

    expect(listBannerTexts()).toEqual(['High Wind Warning until 20:00']);
  });

  it('disappears when the alert leaves the feed', async () => {
    const { services } = await openPlannerWithAlerts([buildAlert()]);

    await replaceAlerts(services, []);

    expect(listBannerTexts()).toEqual([]);
  });

  it('stays while offline', async () => {
    const { services } = await openPlannerWithAlerts([buildAlert()]);

    act(() => services.network.setOnline(false));

    expect(listBannerTexts()).toEqual(['High Wind Warning until 18:00']);
  });

  it('omits an alert that is not in effect when the driver passes', async () => {
    await openPlannerWithAlerts([buildAlert({ onset: NOW + 5 * HOUR_MS })]);

    expect(listBannerTexts()).toEqual([]);
  });

  it('opens Alerts', async () => {
    await openPlannerWithAlerts([buildAlert()]);

    await pressControl('High Wind Warning until 18:00');

    expect(screen.getByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
  });
});

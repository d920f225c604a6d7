import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import {
  openPlannerWithAlerts,
  replaceAlerts,
} from '../../../../test/alerts/openWithAlerts';
import { buildAlert, NOW } from '../../../../test/builders';
import { flushPromises, pressControl } from '../../../../test/renderApp';
import { HOUR_MS } from '../../../domain/time/units';

const WATCH = buildAlert({
  id: 'watch',
  event: 'Winter Storm Watch',
  onset: NOW + 15 * HOUR_MS,
  ends: NOW + 45 * HOUR_MS,
});

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function openAlerts(alerts = []) {
  const { navigation } = await openPlannerWithAlerts(alerts, services);
  act(() => navigation.navigate('Alerts', { subject: 'plan' }));
  await flushPromises();
}

const listHeadings = () =>
  screen.getAllByRole('heading').map(heading => heading.props.children);

describe('Alerts list', () => {
  it('shows the severity, the valid times and when the driver is inside', async () => {
    await openAlerts([buildAlert({ startKm: 41, endKm: 91 })]);

    expect(screen.getByText('Severe')).toBeOnTheScreen();
    expect(screen.getByText('Today 07:00 to 18:00')).toBeOnTheScreen();
    expect(
      screen.getByText('You are inside it 08:24 to 08:54'),
    ).toBeOnTheScreen();
  });

  it('names a shared AM once on a 12-hour clock', async () => {
    services.locale.setPreferences({ uses24HourClock: false });

    await openAlerts([buildAlert({ startKm: 41, endKm: 91 })]);

    expect(
      screen.getByText('You are inside it 8:24 to 8:54 AM'),
    ).toBeOnTheScreen();
  });

  it('orders the worst first, and separates those not in effect', async () => {
    await openAlerts([
      WATCH,
      buildAlert({ id: 'fog', event: 'Fog Advisory', severity: 'Minor' }),
      buildAlert(),
    ]);

    expect(listHeadings()).toEqual([
      'Alerts',
      'High Wind Warning',
      'Fog Advisory',
      'Not in effect when you pass',
      'Winter Storm Watch',
    ]);
  });

  it('shows the full text unaltered', async () => {
    const text = '* WHAT...West winds\n{{x}} <b>70</b> mph.\n\nUse caution.';
    await openAlerts([buildAlert({ text })]);

    await pressControl('Full text');

    expect(
      screen.getByText(text, { normalizer: value => value }),
    ).toBeOnTheScreen();
  });

  it('says that an alert without an end lasts until further notice', async () => {
    await openAlerts([buildAlert({ ends: null })]);

    expect(
      screen.getByText('Today 07:00 until further notice'),
    ).toBeOnTheScreen();
  });

  it('explains why an alert that has just ended still counts', async () => {
    await openAlerts([buildAlert({ ends: NOW })]);

    expect(screen.getByText(/Roads can stay bad/)).toBeOnTheScreen();
  });

  it('stays available offline, with a notice', async () => {
    await openAlerts([buildAlert()]);

    act(() => services.network.setOnline(false));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('High Wind Warning')).toBeOnTheScreen();
  });
});

describe('Alerts without any', () => {
  it.each([
    ['No official alerts', () => {}],
    ['Couldn’t check alerts', feed => feed.setFailure('server')],
    ['Alerts are incomplete', feed => feed.setReport({ isComplete: false })],
    [
      'Official alerts not available here',
      feed => feed.setReport({ coverage: 'none' }),
    ],
    [
      'Only part of this route is covered',
      feed => feed.setReport({ coverage: 'partial' }),
    ],
  ])('read "%s"', async (title, setUpFeed) => {
    setUpFeed(services.alertFeed);

    await openAlerts();

    expect(listHeadings()).toEqual(['Alerts', title]);
  });

  it('do not read as none while the check is pending', async () => {
    services.alertFeed.setDelay(Infinity);

    await openAlerts();

    expect(screen.getByText('Checking alerts…')).toBeOnTheScreen();
    expect(listHeadings()).toEqual(['Alerts']);
  });

  it('load with "Try again" after a failure', async () => {
    services.alertFeed.setFailure('server');
    await openAlerts([buildAlert()]);

    services.alertFeed.setFailure(null);
    await pressControl('Try again');

    expect(screen.getByText('High Wind Warning')).toBeOnTheScreen();
  });
});

describe('Alert map', () => {
  it('draws only the polygon of the tapped alert, with the route', async () => {
    await openAlerts([buildAlert(), WATCH]);

    fireEvent.press(screen.getByText('Winter Storm Watch'));
    await flushPromises();

    expect(Object.keys(screen.getByTestId('map').props.scene.sources)).toEqual([
      'alert-watch',
      'stretches',
      'bubbles',
    ]);
  });

  it('says when its alert leaves the feed', async () => {
    await openAlerts([buildAlert()]);
    await pressControl('Show on map');

    await replaceAlerts(services, []);

    expect(
      screen.getByText('This alert is no longer on your route'),
    ).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { NOW } from '../../../../test/builders';
import { dragDial } from '../../../../test/dragDial';
import { openPlanner } from '../../../../test/openPlanner';
import { listTimelineRows } from '../../../../test/planRoute';
import { pressControl } from '../../../../test/renderApp';
import { DAY_MS, HOUR_MS } from '../../../domain/time/units';

const getDial = () => screen.getByLabelText('Departure time');
/** Longer than a fling and the commit delay together. */
const settleDial = () => act(() => jest.advanceTimersByTimeAsync(2000));

async function dragAndSettleDial(hourCount, options = undefined) {
  await dragDial(hourCount, options);
  await settleDial();
}

test('a drag snaps to 15 minutes', async () => {
  await openPlanner();

  await dragAndSettleDial(1.3);

  expect(screen.getByText('Today 09:15')).toBeOnTheScreen();
});

test('a fling continues after the release', async () => {
  await openPlanner();

  await dragAndSettleDial(1, { velocityX: -720 });

  expect(screen.getByText('Today 14:00')).toBeOnTheScreen();
});

test('a drag stops at 7 days', async () => {
  const { getPlan } = await openPlanner();

  await dragAndSettleDial(200);

  expect(getPlan().departure).toBe(NOW + 7 * DAY_MS);
});

test('moving the dial forward makes no request', async () => {
  const { services } = await openPlanner();

  await dragAndSettleDial(168);

  expect(screen.getByText('No hazards')).toBeOnTheScreen();
  expect(services.forecastSource.requests).toHaveLength(1);
  expect(services.router.requests).toHaveLength(1);
  expect(services.alertFeed.requests).toHaveLength(1);
});

test('moving the dial back loads the past week', async () => {
  const { services } = await openPlanner();

  await dragAndSettleDial(-24);

  expect(services.forecastSource.requests[1][0].range.start).toBe(
    NOW - 7 * DAY_MS,
  );
});

test('a fling plays one haptic tick for each hour that it passes', async () => {
  const { services } = await openPlanner();

  await dragAndSettleDial(0.25, { velocityX: -432 });

  expect(services.haptics.playedPatterns).toEqual(['tick', 'tick', 'tick']);
});

test('a fling updates the plan once for each hour that it passes', async () => {
  const { stores } = await openPlanner();
  const dialHours = [];
  stores.planner.subscribe(({ dialDeparture }) =>
    dialHours.push(dialDeparture && (dialDeparture - NOW) / HOUR_MS),
  );

  await dragAndSettleDial(0.25, { velocityX: -432 });

  // The last two updates are the release and its commit.
  expect(dialHours).toEqual([1, 2, 3, 3.25, null]);
});

test('the timeline skips the steps of a moving dial', async () => {
  const { getPlan } = await openPlanner();

  act(() => getPlan().moveDial(NOW + HOUR_MS));

  expect(listTimelineRows()[0]).toMatch(/^08:00 · Start/);
});

test('the timeline follows a dial that is replaced by the expanded list before its release', async () => {
  const { getPlan } = await openPlanner();
  act(() => getPlan().moveDial(NOW + HOUR_MS));

  await pressControl('No hazards: hazards and timeline');

  expect(listTimelineRows()[0]).toMatch(/^09:00 · Start/);
});

test('with haptics off the dial plays no tick', async () => {
  const { services } = await openPlanner({ settings: { haptics: false } });

  await dragAndSettleDial(0.25, { velocityX: -432 });

  expect(services.haptics.playedPatterns).toEqual([]);
});

test('a screen reader adjusts the dial by 15 minutes', async () => {
  await openPlanner();

  fireEvent(getDial(), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(getDial()).toHaveAccessibilityValue({ text: 'Today 08:15' });
});

test('"One day later" keeps the time of day', async () => {
  await openPlanner();

  await pressControl('One day later');

  expect(screen.getByText('Tomorrow 08:00')).toBeOnTheScreen();
});

test('"Now" returns to the current time', async () => {
  const { getPlan } = await openPlanner();
  await dragAndSettleDial(5);

  await pressControl('Now');

  expect(getPlan()).toMatchObject({ departure: null, dialDeparture: null });
});

test('the time is shown in the zone of the origin', async () => {
  await openPlanner({
    setUpServices: ({ locale }) =>
      locale.setPreferences({ timeZone: 'America/New_York' }),
  });

  expect(screen.getByText('Today 08:00 MST')).toBeOnTheScreen();
});

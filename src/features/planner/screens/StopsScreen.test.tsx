import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildPlace } from '../../../../test/builders';
import { openPlanner } from '../../../../test/openPlanner';
import { listWaypointNames } from '../../../../test/planRoute';
import { pressControl } from '../../../../test/renderApp';

async function openStops(stopKms, lengthKm = 300) {
  const app = await openPlanner({ lengthKm });
  await act(async () =>
    stopKms.forEach(km => app.getPlan().addStop(buildPlace(km))),
  );
  await pressControl('Add stop');
  return app;
}

test('a stop can be moved without a gesture', async () => {
  await openStops([100, 200]);

  await pressControl('Move Km 200 earlier');

  expect(listWaypointNames()).toEqual(['Start', 'Km 200', 'Km 100', 'End']);
});

test('"Order automatically" undoes a manual order', async () => {
  await openStops([100, 200]);
  await pressControl('Move Km 100 later');

  await pressControl('Order automatically');

  expect(listWaypointNames()).toEqual(['Start', 'Km 100', 'Km 200', 'End']);
});

test('a stop can be removed', async () => {
  await openStops([100, 200]);

  await pressControl('Remove Km 100');

  expect(listWaypointNames()).toEqual(['Start', 'Km 200', 'End']);
});

test('a longer dwell delays the later arrivals', async () => {
  await openStops([100]);

  await pressControl('Increase time at Km 100');

  expect(screen.getByText('20 min stop')).toBeOnTheScreen();
  expect(screen.getByText('Arrive 11:20')).toBeOnTheScreen();
});

test('each place keeps its own arrival time after an overnight stop', async () => {
  const { getPlan } = await openStops([100, 200]);

  act(() => getPlan().setStopDwell(0, 43_200));

  expect(
    screen.getAllByText(/^Arrive/).map(text => text.props.children),
  ).toEqual(['Arrive 09:00\nLeave 21:00', 'Arrive 22:00', 'Arrive 23:10']);
});

test('on a long route one press sets a 10-hour rest', async () => {
  await openStops([400], 800);

  await pressControl('Rest 10 h at Km 400');

  expect(screen.getByText('Arrive 12:00\nLeave 22:00')).toBeOnTheScreen();
});

test('a short route offers no rest', async () => {
  await openStops([100]);

  expect(screen.queryByText('Rest 10 h')).not.toBeOnTheScreen();
});

test('at 10 stops a message replaces the search', async () => {
  await openStops(range(10, 110, 10));

  expect(screen.getByText(/A route can have 10 stops/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search for a stop')).not.toBeOnTheScreen();
});

test('a routing failure is shown and the stops are kept', async () => {
  const { services } = await openStops([100, 200]);
  services.router.setFailure('noRoute');

  await pressControl('Move Km 200 earlier');

  expect(screen.getByText('No road connects these places')).toBeOnTheScreen();
  expect(listWaypointNames()).toHaveLength(4);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { PLACES } from '../../../../dev/fakes/places';
import { openPlanner } from '../../../../test/openPlanner';
import { choosePlace } from '../../../../test/planRoute';
import { pressControl } from '../../../../test/renderApp';

const openEmptyPlanner = (setUpServices = undefined) =>
  openPlanner({ lengthKm: null, setUpServices });

async function typeOrigin(text, pauseMs = 400) {
  fireEvent.changeText(screen.getByLabelText('Origin'), text);
  await act(() => jest.advanceTimersByTimeAsync(pauseMs));
}

test('only text that is unchanged for 400 ms is searched, without its surrounding spaces', async () => {
  const { services } = await openEmptyPlanner();

  await typeOrigin('Den', 399);
  await typeOrigin(' Denv ');

  expect(services.geocoder.requests).toMatchObject([{ text: 'Denv' }]);
});

test('two characters make no request', async () => {
  const { services } = await openEmptyPlanner();

  await typeOrigin('De');

  expect(services.geocoder.requests).toEqual([]);
});

test('new text cancels the request in flight', async () => {
  const { services } = await openEmptyPlanner(({ geocoder }) =>
    geocoder.setDelay(5000),
  );
  await typeOrigin('Den');

  await typeOrigin('Bou', 0);

  expect(services.geocoder.requests[0].signal.aborted).toBe(true);
});

test('more than 200 characters give a message and no request', async () => {
  const { services } = await openEmptyPlanner();

  await typeOrigin('a'.repeat(201));

  expect(
    screen.getByText('Shorten it to 200 characters or fewer.'),
  ).toBeOnTheScreen();
  expect(services.geocoder.requests).toEqual([]);
});

test('a search without results says so', async () => {
  await openEmptyPlanner();

  await typeOrigin('Xyzzy');

  expect(screen.getByText('No places found')).toBeOnTheScreen();
});

test('a failed search can be repeated', async () => {
  const { services } = await openEmptyPlanner(({ geocoder }) =>
    geocoder.setFailure('server'),
  );
  await typeOrigin('Den');
  services.geocoder.setFailure(null);

  await pressControl('Try again');
  await act(() => jest.advanceTimersByTimeAsync(400));

  expect(screen.getByRole('button', { name: 'Denver, CO' })).toBeOnTheScreen();
});

test('a failed search repeats when the network returns', async () => {
  const { services } = await openEmptyPlanner(({ network }) =>
    network.setOnline(false),
  );
  await typeOrigin('Den');

  act(() => services.network.setOnline(true));
  await act(() => jest.advanceTimersByTimeAsync(400));

  expect(screen.getByRole('button', { name: 'Denver, CO' })).toBeOnTheScreen();
});

test('a failed search offers the recent places that match', async () => {
  const { stores } = await openEmptyPlanner(({ network }) =>
    network.setOnline(false),
  );
  await act(() => stores.recentPlaces.getState().addPlace(PLACES.denver));
  await act(() => stores.recentPlaces.getState().addPlace(PLACES.boulder));

  await typeOrigin('den');

  expect(
    screen
      .getAllByRole('button', { name: /, CO$/ })
      .map(row => row.props.accessibilityLabel),
  ).toEqual(['Denver, CO']);
});

test('pasted coordinates become a place without a request', async () => {
  const { services, getPlan } = await openEmptyPlanner();

  await typeOrigin('39.5, -105.25');
  await pressControl('39.5000°N 105.2500°W');

  expect(getPlan().origin).toMatchObject({ lat: 39.5, lon: -105.25 });
  expect(services.geocoder.requests).toEqual([]);
});

test('a chosen place is offered as a recent place', async () => {
  await openEmptyPlanner();

  await choosePlace('Origin', PLACES.boulder);

  expect(screen.getByRole('button', { name: 'Boulder, CO' })).toBeOnTheScreen();
});

test('Back closes the search and keeps the place', async () => {
  await openPlanner();
  await typeOrigin('Den');

  await pressControl('Back');

  expect(screen.getByLabelText('Origin')).toHaveDisplayValue('Start');
});

describe('Current location', () => {
  async function chooseCurrentLocation(setUpServices) {
    const app = await openEmptyPlanner(setUpServices);
    fireEvent(screen.getByLabelText('Origin'), 'focus');
    await pressControl('Current location');
    return app;
  }

  test('keeps the position and takes the name of the nearest town', async () => {
    const { getPlan } = await chooseCurrentLocation(({ location }) =>
      location.emitPosition({ lat: 40, lon: -105.2 }),
    );

    expect(getPlan().origin).toEqual({
      label: 'Boulder, CO',
      lat: 40,
      lon: -105.2,
    });
  });

  test('is named by its coordinates when the geocoder fails', async () => {
    const { getPlan } = await chooseCurrentLocation(({ geocoder }) =>
      geocoder.setFailure('timeout'),
    );

    expect(getPlan().origin.label).toBe('39.7392°N 104.9903°W');
  });

  test('asks for a typed start point when the permission is denied', async () => {
    await chooseCurrentLocation(({ location }) =>
      location.setPermission('denied'),
    );

    expect(screen.getByText(/Type a start point instead/)).toBeOnTheScreen();
  });
});

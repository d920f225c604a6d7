import { act, screen, within } from '@testing-library/react-native';
import { openPlanner } from '../../../../test/openPlanner';
import { savePlan, submitRouteName } from '../../../../test/planRoute';
import { pressControl, renderApp } from '../../../../test/renderApp';

const listRouteNames = ({ routes }) =>
  routes.getState().routes.map(route => route.name);

test('the name is prefilled with the endpoints', async () => {
  await openPlanner();

  await pressControl('Save');

  expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Start → End');
});

test.each([
  ['   ', 'Enter a name.'],
  ['a'.repeat(81), 'Use 80 characters or fewer.'],
])('the name "%s" is refused with a message', async (name, message) => {
  const { stores } = await openPlanner();

  await savePlan(name);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listRouteNames(stores)).toEqual([]);
});

test('a failed write keeps the dialog and the typed name', async () => {
  const { services } = await openPlanner();
  services.storage.failWrites();

  await savePlan('Work run');

  const dialog = within(screen.getByLabelText('Save route'));
  expect(dialog.getByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Work run');
});

test('a saved route can be renamed', async () => {
  const { stores } = await openPlanner();
  await savePlan('Work run');

  await pressControl('Rename Work run');
  await submitRouteName('Café {{x}} & co');

  expect(screen.getByText('Café {{x}} & co')).toBeOnTheScreen();
  expect(listRouteNames(stores)).toEqual(['Café {{x}} & co']);
});

test('a link to a deleted route says so', async () => {
  const { navigation } = await renderApp();

  act(() => navigation.navigate('Planner', { routeId: 'deleted' }));

  expect(screen.getByText('This route was deleted')).toBeOnTheScreen();
});

describe('with unsaved changes to a saved route', () => {
  async function changeSavedRoute() {
    const app = await openPlanner();
    await savePlan('Work run');
    await pressControl('Swap origin and destination');
    return app;
  }

  test('the sheet says so', async () => {
    await changeSavedRoute();

    expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
  });

  test('"Keep editing" stays in Planner', async () => {
    const { navigation } = await changeSavedRoute();

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(navigation.getCurrentRoute().name).toBe('Planner');
  });

  test('"Discard changes" leaves the saved route as it was', async () => {
    await changeSavedRoute();

    await pressControl('Back');
    await pressControl('Discard changes');

    expect(screen.getByText('Start → End')).toBeOnTheScreen();
  });

  test('Back does not ask after another save', async () => {
    await changeSavedRoute();
    await savePlan('Way home');

    await pressControl('Back');

    expect(screen.getByText('End → Start')).toBeOnTheScreen();
  });
});

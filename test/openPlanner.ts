import { act } from '@testing-library/react-native';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { buildPlace } from './builders';
import { flushPromises, renderApp } from './renderApp';

/** Opens Planner on a route due north, set through the store. A null `lengthKm` leaves the plan empty. */
export async function openPlanner({
  lengthKm = 100,
  setUpServices = _services => {},
  settings = {},
} = {}) {
  const services = createFakeServices();
  setUpServices(services);
  const app = await renderApp({ services, settings });
  const getPlan = app.stores.planner.getState;
  await act(async () => {
    app.navigation.navigate('Planner');
    if (lengthKm !== null) {
      getPlan().setOrigin(buildPlace(0, 'Start'));
      getPlan().setDestination(buildPlace(lengthKm, 'End'));
    }
  });
  await flushPromises();
  return { ...app, getPlan };
}

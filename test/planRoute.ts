import { act, fireEvent, screen } from '@testing-library/react-native';
import { PLACES } from '../dev/fakes/places';
import { flushPromises, pressControl } from './renderApp';

/** Types into a search field and selects the suggestion for `place`. */
export async function choosePlace(fieldName, place) {
  fireEvent.changeText(screen.getByLabelText(fieldName), place.label);
  fireEvent.press(await screen.findByRole('button', { name: place.label }));
  await flushPromises();
}

/** From Routes, plans a route through Planner. The default is 286 km due south. */
export async function planRoute(
  origin = PLACES.denver,
  destination = PLACES.trinidad,
) {
  await pressControl('Plan a route');
  await choosePlace('Origin', origin);
  await choosePlace('Destination', destination);
}

/** From Planner, adds each place through the Stops screen, and stays there. */
export async function addStops(...places) {
  await pressControl('Add stop');
  for (const place of places) {
    await choosePlace('Search for a stop', place);
  }
}

/** Types a name into the open dialog and submits it. */
export async function submitRouteName(name) {
  const field = screen.getByLabelText('Route name');
  fireEvent.changeText(field, name);
  await act(async () => fireEvent(field, 'submitEditing'));
  await flushPromises();
}

export async function savePlan(name) {
  await pressControl('Save');
  await submitRouteName(name);
}

/** The accessible name of each mounted timeline row: "08:15 · Km 25 · 15° · Clear · …". */
export function listTimelineRows() {
  return screen
    .getAllByLabelText(/^(\w{3} )?\d\d:\d\d/)
    .map(row => row.props.accessibilityLabel);
}

/** The place names on the Stops screen, from the origin to the destination. */
export function listWaypointNames() {
  const [, ...waypointHeadings] = screen.getAllByRole('heading');
  return waypointHeadings.map(heading => heading.props.children);
}

import { PLACES } from '../../dev/fakes/places';
import { addStops, listWaypointNames, planRoute } from '../planRoute';
import { renderApp } from '../renderApp';

test('Auto stop placement: a stop midway is shown between the endpoints', async () => {
  await renderApp();
  await planRoute(PLACES.denver, PLACES.trinidad);

  await addStops(PLACES.pueblo);

  expect(listWaypointNames()).toEqual(['Denver', 'Pueblo', 'Trinidad']);
});

test('Auto stop placement: a nearer stop added later goes before the first', async () => {
  await renderApp();
  await planRoute(PLACES.denver, PLACES.trinidad);

  await addStops(PLACES.pueblo, PLACES.coloradoSprings);

  expect(listWaypointNames()).toEqual([
    'Denver',
    'Colorado Springs',
    'Pueblo',
    'Trinidad',
  ]);
});

import { findNextRoute } from './findNextRoute';

const NOW = 100;

test('the route with the earliest future departure is next', () => {
  const routes = [
    { id: 'past', lastDeparture: 90, updatedAt: 80 },
    { id: 'later', lastDeparture: 300, updatedAt: 70 },
    { id: 'sooner', lastDeparture: 200, updatedAt: 60 },
  ];

  expect(findNextRoute(routes, NOW).id).toBe('sooner');
});

test('without a future departure the last used route is next', () => {
  const routes = [
    { id: 'older', lastDeparture: 90, updatedAt: 10 },
    { id: 'newer', lastDeparture: 50, updatedAt: 20 },
  ];

  expect(findNextRoute(routes, NOW).id).toBe('newer');
});

import { screen } from '@testing-library/react-native';
import { listTimelineRows, planRoute, savePlan } from '../planRoute';
import { pressControl, renderApp } from '../renderApp';

test('Plan and save: a route has a bubble every 25 km, each with its ETA', async () => {
  await renderApp();

  await planRoute();

  expect(
    listTimelineRows().map(row => row.split(' · ').slice(0, 2).join(' ')),
  ).toEqual([
    '08:00 Denver',
    '08:15 Km 25',
    '08:30 Km 50',
    '08:45 Km 75',
    '09:00 Km 100',
    '09:15 Km 125',
    '09:30 Km 150',
    '09:45 Km 175',
    '10:00 Km 200',
    '10:15 Km 225',
    '10:30 Km 250',
    '10:45 Km 275',
    '10:53 Trinidad',
  ]);
});

test('Plan and save: a route saved as "Work run" appears in Routes', async () => {
  await renderApp();
  await planRoute();

  await savePlan('Work run');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: /^Work run/ })).toBeOnTheScreen();
  expect(screen.getByText('Denver → Trinidad')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { levelColors } from '../../src/shared/theme';
import { openPlannerWithAlerts } from '../alerts/openWithAlerts';
import { buildAlert } from '../builders';

test('Alerts on route: a warning polygon across the route shows a banner and a polygon, and the bubbles inside are danger', async () => {
  await openPlannerWithAlerts([buildAlert({ startKm: 40, endKm: 90 })]);

  expect(screen.getByText('High Wind Warning until 18:00')).toBeOnTheScreen();

  const { scene, markers } = screen.getByTestId('map').props;
  expect(scene.layers).toContainEqual(
    expect.objectContaining({
      type: 'fill',
      source: 'alert-alert-1',
      paint: expect.objectContaining({
        'fill-color': levelColors.danger.solid,
      }),
    }),
  );

  const dangerLabels = markers
    .map(marker => marker.accessibilityLabel)
    .filter(label => label.endsWith('Danger'));
  expect(dangerLabels.sort()).toEqual([
    'Km 50 · 15° · Danger',
    'Km 75 · 15° · Danger',
  ]);
});

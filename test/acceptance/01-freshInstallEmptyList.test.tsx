import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../renderApp';

test('Fresh install, empty list: Routes shows "No routes yet" with "Plan a route"', async () => {
  await renderApp({ settings: { onboarded: false } });

  await pressControl('Sedan', 'radio');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Not now');

  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Plan a route' }),
  ).toBeOnTheScreen();
});

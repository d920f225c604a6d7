import { screen } from '@testing-library/react-native';
import { pressControl } from '../renderApp';
import { renderPlannedRoute } from '../renderPlannedRoute';

describe('Pro gating', () => {
  it.each(['Compare', 'Best departure', 'Split days'])(
    'opens the purchase sheet when a free user taps %s',
    async action => {
      const { navigation } = await renderPlannedRoute({ isPro: false });
      await pressControl(action);
      expect(screen.getByText('Milecast Pro')).toBeOnTheScreen();
      expect(navigation.getCurrentRoute().name).toBe('Planner');
    },
  );

  it('leaves Planner usable after the sheet is dismissed', async () => {
    const { navigation } = await renderPlannedRoute({ isPro: false });
    await pressControl('Compare');
    await pressControl('Not now');
    expect(screen.queryByText('Milecast Pro')).not.toBeOnTheScreen();
    await pressControl('Add stop');
    expect(navigation.getCurrentRoute().name).toBe('Stops');
  });

  it('opens Compare after the purchase', async () => {
    await renderPlannedRoute({ isPro: false });
    await pressControl('Compare');
    await pressControl('Get Pro · $19.99');
    expect(screen.getByRole('radio', { name: /^via US-85/ })).toBeOnTheScreen();
  });
});

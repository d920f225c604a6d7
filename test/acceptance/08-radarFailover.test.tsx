import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time/units';
import { listVisibleRadarTiles, openRadar } from '../radar/radarScreen';
import { flushPromises } from '../renderApp';

test('Radar failover: with the first source blocked, frames load from the second and the source chip updates', async () => {
  const { services } = await openRadar();
  expect(screen.getByText('Source Primary')).toBeOnTheScreen();

  services.radarSources[0].setFailure('network');
  act(() => services.clock.advanceTime(5 * MINUTE_MS));
  await flushPromises();

  expect(listVisibleRadarTiles()).toEqual(['backup 15:00Z']);
  expect(screen.getByText('Source Backup')).toBeOnTheScreen();
});

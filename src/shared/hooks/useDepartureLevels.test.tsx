import { act, renderHook } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildRoute, buildWeather, NOW } from '../../../test/builders';
import { flushPromises, startApp } from '../../../test/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/units';
import { StoresProvider } from '../../store/StoresProvider';
import { useDepartureLevels } from './useDepartureLevels';

const ROUTE = buildRoute([0, 50]);
const WEATHER = buildWeather(ROUTE, (_km, hour) =>
  hour === 1 ? { precipMmH: 9 } : {},
);

async function renderLevels(isPro) {
  const services = createFakeServices();
  services.billing.setEntitlement(isPro);
  const { stores } = await startApp({ services });
  await flushPromises();
  const hook = renderHook(useDepartureLevels, {
    initialProps: WEATHER,
    wrapper: ({ children }) => (
      <StoresProvider value={stores}>{children}</StoresProvider>
    ),
  });
  return { ...hook, services };
}

describe('useDepartureLevels', () => {
  test('returns null without Pro', async () => {
    const { result } = await renderLevels(false);
    expect(result.current).toBe(null);
  });

  test('rates each hour, and reports hours without data as unknown', async () => {
    const { result } = await renderLevels(true);
    expect(result.current.slice(167, 170)).toEqual([
      { departure: NOW - HOUR_MS, level: 'unknown' },
      { departure: NOW, level: 'none' },
      { departure: NOW + HOUR_MS, level: 'caution' },
    ]);
  });

  test('keeps its result while a minute passes and the values stay equal', async () => {
    const { result, rerender, services } = await renderLevels(true);
    const levels = result.current;
    act(() => services.clock.advanceTime(MINUTE_MS));
    rerender({ ...WEATHER, forecasts: [...WEATHER.forecasts] });
    expect(result.current).toBe(levels);
  });

  test('follows a new forecast', async () => {
    const { result, rerender } = await renderLevels(true);
    rerender(buildWeather(ROUTE, () => ({ precipMmH: 20 })));
    expect(result.current[168].level).toBe('danger');
  });
});

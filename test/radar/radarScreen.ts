import { act, screen } from '@testing-library/react-native';
import { flushPromises, renderApp } from '../renderApp';

export async function openRadar(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  act(() => app.navigation.navigate('Radar'));
  await flushPromises();
  return app;
}

/** The source id and the UTC time of each opaque radar layer, read from its tile URL. */
export function listVisibleRadarTiles() {
  const { layers, sources } = screen.getByTestId('map').props.scene;
  return layers
    .filter(({ type, paint }) => type === 'raster' && paint['raster-opacity'])
    .map(({ source }) => {
      const [, , sourceId, time] = sources[source].tiles[0].split('/');
      const clockTime = new Date(Number(time)).toISOString().slice(11, 16);
      return `${sourceId} ${clockTime}Z`;
    });
}

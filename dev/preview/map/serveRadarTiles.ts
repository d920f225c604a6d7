import { clamp } from 'es-toolkit';
import { addProtocol, MercatorCoordinate } from 'maplibre-gl';
import {
  RADAR_COLORS,
  RADAR_TILE_PROTOCOL,
} from '../../../test/fakes/createFakeRadarSource';
import type { WeatherField } from '../../sampleData/createWeatherField';

/** Half the nominal tile size: the map scales a tile up smoothly. */
const RESOLUTION = 128;
const MIN_DBZ = 9;
const MAX_DBZ = 46;
const PALETTE_SIZE = 256;
const COLOR_OFFSETS = [0.16, 0.42, 0.6, 0.73, 0.85, 1];

/** RGBA pixels from `MIN_DBZ`, which is transparent, to `MAX_DBZ`. */
function createPalette(): Uint32Array {
  const context = new OffscreenCanvas(PALETTE_SIZE, 1).getContext('2d')!;
  const gradient = context.createLinearGradient(0, 0, PALETTE_SIZE, 0);
  gradient.addColorStop(0.01, `${RADAR_COLORS[0]}00`);
  gradient.addColorStop(0.05, `${RADAR_COLORS[0]}70`);
  RADAR_COLORS.forEach((color, index) =>
    gradient.addColorStop(COLOR_OFFSETS[index], color),
  );
  context.fillStyle = gradient;
  context.fillRect(0, 0, PALETTE_SIZE, 1);
  return new Uint32Array(
    context.getImageData(0, 0, PALETTE_SIZE, 1).data.buffer,
  );
}

/** Draws the fake radar sources' tiles from `weatherField`, without a network. */
export function serveRadarTiles(weatherField: WeatherField) {
  const palette = createPalette();

  addProtocol(RADAR_TILE_PROTOCOL, async ({ url }) => {
    const [time, zoom, tileX, tileY] = url.split('/').slice(-4).map(Number);
    const tileCount = 2 ** zoom;
    const tile = new ImageData(RESOLUTION, RESOLUTION);
    const pixels = new Uint32Array(tile.data.buffer);
    for (let row = 0; row < RESOLUTION; row++) {
      const mercatorY = (tileY + (row + 0.5) / RESOLUTION) / tileCount;
      const { lat } = new MercatorCoordinate(0, mercatorY).toLngLat();
      for (let column = 0; column < RESOLUTION; column++) {
        const lon =
          ((tileX + (column + 0.5) / RESOLUTION) / tileCount) * 360 - 180;
        const dbz = weatherField.getReflectivityDbz({ lat, lon }, time);
        const fraction = clamp((dbz - MIN_DBZ) / (MAX_DBZ - MIN_DBZ), 0, 1);
        pixels[row * RESOLUTION + column] =
          palette[Math.round(fraction * (PALETTE_SIZE - 1))];
      }
    }
    return { data: await createImageBitmap(tile) };
  });
}

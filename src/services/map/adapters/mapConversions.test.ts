import {
  convertToCameraStop,
  convertToViewport,
  findPressedFeature,
} from './mapConversions';

const padding = { top: 1, right: 2, bottom: 3, left: 4 };

test('a bounds camera resets the bearing and the pitch', () => {
  const bounds = [-112, 39, -104, 42];

  expect(convertToCameraStop({ bounds, padding, durationMs: 600 })).toEqual({
    bounds,
    bearing: 0,
    pitch: 0,
    padding,
    duration: 600,
    easing: 'ease',
  });
});

test('a center camera has its longitude first', () => {
  const stop = convertToCameraStop({
    center: { lat: 40, lon: -105 },
    zoom: 9,
    bearingDeg: 270,
    pitchDeg: 45,
    padding,
    durationMs: 0,
  });

  expect(stop).toMatchObject({ center: [-105, 40], bearing: 270, pitch: 45 });
});

test.each([
  [170, 190],
  [170, -170],
  [-190, -170],
])('a viewport from %d° to %d° has its east above 180', (west, east) => {
  const viewport = convertToViewport({
    center: [180, 55],
    bounds: [west, 50, east, 60],
    zoom: 4,
    bearing: 0,
  });

  expect(viewport.bounds).toEqual([170, 50, 190, 60]);
});

test('a press on several points selects the nearest', () => {
  const features = [-105.2, -105.01, -104.9].map((lon, index) => ({
    geometry: { type: 'Point', coordinates: [lon, 40] },
    properties: { index },
  }));

  expect(findPressedFeature(features, [-105, 40]).properties.index).toBe(1);
});

test('a press on a polygon selects it', () => {
  const polygon = { geometry: { type: 'Polygon', coordinates: [] } };

  expect(findPressedFeature([polygon], [-105, 40])).toBe(polygon);
});

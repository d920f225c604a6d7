import { fireEvent, render, screen, act } from '@testing-library/react-native';
import { MapLibreMap } from './MapLibreMap';

const mockHandle = {
  getViewState: async () => ({
    center: [-105, 40],
    bounds: [-106, 39, -104, 41],
    zoom: 7,
    bearing: 0,
  }),
  queryRenderedFeatures: jest.fn(),
  setStop: jest.fn(),
};

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const createComponent = testID =>
    function NativeComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => mockHandle);
      return <View {...props} testID={testID} />;
    };
  return {
    Map: createComponent('map'),
    Camera: createComponent('camera'),
    GeoJSONSource: createComponent('source'),
    Layer: createComponent('layer'),
    Marker: createComponent('marker'),
  };
});

const PRESS_EVENT = { nativeEvent: { point: [100, 200], lngLat: [-105, 40] } };

async function renderMap(overrides = {}) {
  const props = {
    scene: {
      sources: { bubbles: { type: 'geojson', data: {} } },
      layers: [],
      overlayLayers: [{ id: 'dots', type: 'circle', source: 'bubbles' }],
    },
    markers: [],
    camera: { bounds: [-112, 39, -104, 42], durationMs: 0 },
    pressableSourceId: 'bubbles',
    onFeaturePress: jest.fn(),
    onMapPress: jest.fn(),
    onViewportChange: jest.fn(),
    onUserMove: jest.fn(),
    ...overrides,
  };
  render(<MapLibreMap {...props} />);
  await emitMapEvent('didFinishLoadingStyle');
  return props;
}

function emitMapEvent(name, event) {
  return act(async () => fireEvent(screen.getByTestId('map'), name, event));
}

beforeEach(() => jest.clearAllMocks());

test('reports the viewport when the style has loaded', async () => {
  const { onViewportChange } = await renderMap();

  expect(onViewportChange.mock.lastCall).toMatchObject([
    { center: { lat: 40, lon: -105 }, zoom: 7 },
  ]);
});

test('applies the camera again only when it is a different object', async () => {
  const props = await renderMap();

  screen.rerender(<MapLibreMap {...props} />);
  screen.rerender(<MapLibreMap {...props} camera={{ ...props.camera }} />);

  expect(mockHandle.setStop).toHaveBeenCalledTimes(2);
});

test('queries the pressable layers within 22 points of a press', async () => {
  mockHandle.queryRenderedFeatures.mockResolvedValue([]);
  await renderMap();

  await emitMapEvent('press', PRESS_EVENT);

  expect(mockHandle.queryRenderedFeatures).toHaveBeenCalledWith(
    [
      [78, 178],
      [122, 222],
    ],
    { layers: ['dots'] },
  );
});

test('a press on a feature reports its properties and no map press', async () => {
  mockHandle.queryRenderedFeatures.mockResolvedValue([
    {
      geometry: { type: 'Point', coordinates: [-105, 40] },
      properties: { index: 3 },
    },
  ]);
  const { onFeaturePress, onMapPress } = await renderMap();

  await emitMapEvent('press', PRESS_EVENT);

  expect(onFeaturePress).toHaveBeenCalledWith({ index: 3 });
  expect(onMapPress).not.toHaveBeenCalled();
});

test('a press without a pressable source is a map press', async () => {
  const { onMapPress } = await renderMap({ pressableSourceId: undefined });

  await emitMapEvent('press', PRESS_EVENT);

  expect(onMapPress).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'a movement with userInteraction %s reports %d user moves',
  async (userInteraction, expectedCount) => {
    const { onUserMove } = await renderMap();

    await emitMapEvent('regionWillChange', {
      nativeEvent: { userInteraction },
    });

    expect(onUserMove).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a screen reader can activate a marker', async () => {
  const marker = {
    id: 'bubble',
    position: { lat: 40, lon: -105 },
    accessibilityLabel: 'Ice at mile 12',
    onPress: jest.fn(),
  };
  await renderMap({ markers: [marker] });

  fireEvent(
    screen.getByRole('button', { name: 'Ice at mile 12' }),
    'accessibilityAction',
  );

  expect(marker.onPress).toHaveBeenCalledTimes(1);
});

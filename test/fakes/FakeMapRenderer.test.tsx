import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { FakeMapRenderer } from './FakeMapRenderer';

const camera = {
  bounds: [-106, 39, -104, 41],
  padding: { top: 0, right: 0, bottom: 0, left: 0 },
  durationMs: 0,
};

test('reports a viewport centred on the bounds of the camera', () => {
  const onViewportChange = jest.fn();

  render(
    <FakeMapRenderer
      camera={camera}
      markers={[]}
      onViewportChange={onViewportChange}
    />,
  );

  expect(onViewportChange.mock.calls).toMatchObject([
    [{ center: { lat: 40, lon: -105 } }],
  ]);
});

test('a marker is a button named by its accessibilityLabel', () => {
  const onPress = jest.fn();
  const marker = {
    id: '1',
    view: <Text>38°</Text>,
    accessibilityLabel: 'Laramie',
    onPress,
  };
  render(<FakeMapRenderer camera={camera} markers={[marker]} />);

  fireEvent.press(screen.getByRole('button', { name: 'Laramie' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

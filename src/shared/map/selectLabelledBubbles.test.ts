import { buildPlace } from '../../../test/builders';
import { selectLabelledBubbles } from './selectLabelledBubbles';

function listLabelledIndexes(levels, { zoom, selectedIndex = null }) {
  const bubbles = levels.map((level, index) => ({
    ...buildPlace(index * 25),
    index,
    level,
    displayLevel: level,
    dataState: 'ok',
  }));
  const viewport = {
    center: buildPlace(0),
    bounds: [-110, 30, -100, 40],
    bearingDeg: 0,
    zoom,
  };
  return selectLabelledBubbles(bubbles, viewport, selectedIndex).map(
    bubble => bubble.index,
  );
}

test('of overlapping pills the worst level is kept', () => {
  expect(
    listLabelledIndexes(['none', 'danger', 'caution'], { zoom: 4 }),
  ).toEqual([1]);
});

test('the selected bubble outranks a worse level', () => {
  expect(
    listLabelledIndexes(['none', 'danger'], { zoom: 4, selectedIndex: 0 }),
  ).toEqual([0]);
});

test('zooming in reveals every pill', () => {
  expect(
    listLabelledIndexes(['none', 'danger', 'caution'], { zoom: 8 }),
  ).toEqual([0, 1, 2]);
});

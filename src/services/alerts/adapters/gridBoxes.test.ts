import { createRoutePoints } from '../../../../test/alerts/alertServer';
import { getGridBoxes } from './gridBoxes';

describe('getGridBoxes', () => {
  it('merges adjacent cells of a row', () => {
    expect(
      getGridBoxes(createRoutePoints([41, -105], [41, -103], [41, -99])),
    ).toEqual([
      [-106, 40, -102, 42],
      [-100, 40, -98, 42],
    ]);
  });

  it('adds the next cell when the road between two points can enter it', () => {
    expect(getGridBoxes(createRoutePoints([41.9, -105]))).toEqual([
      [-106, 40, -104, 42],
      [-106, 42, -104, 44],
    ]);
  });

  it('orders the boxes independently of the direction of travel', () => {
    expect(getGridBoxes(createRoutePoints([43, -105], [41, -105]))).toEqual([
      [-106, 40, -104, 42],
      [-106, 42, -104, 44],
    ]);
  });

  it('splits a box at the antimeridian', () => {
    expect(getGridBoxes(createRoutePoints([51, 179.99]))).toEqual([
      [-180, 50, -178, 52],
      [178, 50, 180, 52],
    ]);
  });
});

import { simplifyLine } from './simplify';

const createLine = (...pairs) => pairs.map(([lon, lat]) => ({ lat, lon }));

describe('simplifyLine', () => {
  it('drops a vertex within the tolerance and keeps one beyond it', () => {
    const line = createLine([0, 0], [1, 0.001], [2, 0], [2, 1]);

    expect(simplifyLine(line, 0.002)).toEqual(
      createLine([0, 0], [2, 0], [2, 1]),
    );
  });

  it('reduces a straight line across the antimeridian to its ends', () => {
    const line = createLine([178, 0], [179, 1], [-179, 3], [-178, 4]);

    expect(simplifyLine(line, 0.002)).toEqual(createLine([178, 0], [-178, 4]));
  });

  it('keeps a ring closed', () => {
    const ring = createLine([0, 0], [1, 0], [2, 0], [2, 2], [0, 0]);

    expect(simplifyLine(ring, 0.002)).toEqual(
      createLine([0, 0], [2, 0], [2, 2], [0, 0]),
    );
  });

  it('returns an empty line for an empty line', () => {
    expect(simplifyLine([], 0.002)).toEqual([]);
  });
});

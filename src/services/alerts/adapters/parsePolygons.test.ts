import { parsePolygons } from './parsePolygons';

const RING = [
  [0, 0],
  [2, 0],
  [2, 1],
  [0, 0],
];
const EXPECTED_RING = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 2 },
  { lat: 1, lon: 2 },
  { lat: 0, lon: 0 },
];

const createPolygon = (...coordinates) => ({ type: 'Polygon', coordinates });

describe('parsePolygons', () => {
  it('keeps the holes of a polygon', () => {
    expect(parsePolygons(createPolygon(RING, RING))).toEqual([
      [EXPECTED_RING, EXPECTED_RING],
    ]);
  });

  it('takes the polygons of a GeometryCollection and skips its lines', () => {
    const geometries = [
      createPolygon(RING),
      { type: 'LineString', coordinates: RING },
      { type: 'MultiPolygon', coordinates: [[RING], [RING]] },
    ];

    expect(parsePolygons({ type: 'GeometryCollection', geometries })).toEqual([
      [EXPECTED_RING],
      [EXPECTED_RING],
      [EXPECTED_RING],
    ]);
  });

  it('closes an open ring', () => {
    expect(parsePolygons(createPolygon(RING.slice(0, 3)))).toEqual([
      [EXPECTED_RING],
    ]);
  });

  it('simplifies a ring', () => {
    const ring = [
      [0, 0],
      [1, 0.001],
      [2, 0],
      [2, 1],
      [0, 0],
    ];

    expect(parsePolygons(createPolygon(ring))).toEqual([[EXPECTED_RING]]);
  });

  it('keeps a ring that simplification would collapse', () => {
    const ring = [
      [0, 0],
      [0.001, 0],
      [0, 0.001],
      [0, 0],
    ];

    expect(parsePolygons(createPolygon(ring))[0][0]).toHaveLength(4);
  });

  it('wraps a longitude beyond the antimeridian', () => {
    const ring = [
      [-179, 51],
      [-182, 51],
      [-182, 52],
      [-179, 51],
    ];

    expect(parsePolygons(createPolygon(ring))[0][0][1]).toEqual({
      lat: 51,
      lon: 178,
    });
  });

  it.each([
    ['null', null],
    ['a point', { type: 'Point', coordinates: [0, 0] }],
    ['a polygon without rings', createPolygon()],
    ['a ring of two positions', createPolygon(RING.slice(0, 2))],
    ['a null coordinate', createPolygon([[null, 0], ...RING])],
    ['a latitude of 91', createPolygon([[0, 91], ...RING])],
    [
      'one malformed part',
      { type: 'MultiPolygon', coordinates: [[RING], [[]]] },
    ],
  ])('returns null for %s', (_, geometry) => {
    expect(parsePolygons(geometry)).toBeNull();
  });
});

import { buildRadarScene } from './radarScene';

const buildFrame = name => ({
  time: 0,
  source: 'primary',
  tileUrlTemplate: name,
  isNowcast: false,
});

const FRAMES = ['a', 'b', 'c', 'd', 'e'].map(buildFrame);

const listOpacities = ({ layers }) =>
  layers.map(({ source, paint }) => [source, paint['raster-opacity']]);

describe('buildRadarScene', () => {
  it('mounts the visible frame between its two transparent neighbours', () => {
    expect(listOpacities(buildRadarScene(FRAMES, FRAMES[2], 7))).toEqual([
      ['radar-b', 0],
      ['radar-c', 0.72],
      ['radar-d', 0],
    ]);
  });

  it('preloads the first frame while the last is visible', () => {
    const { sources } = buildRadarScene(FRAMES, FRAMES[4], 7);

    expect(Object.keys(sources)).toEqual(['radar-d', 'radar-e', 'radar-a']);
  });

  it('mounts a single frame once', () => {
    expect(listOpacities(buildRadarScene([FRAMES[0]], FRAMES[0], 7))).toEqual([
      ['radar-a', 0.72],
    ]);
  });

  it('limits 256 px tile requests to the maximum zoom of the source', () => {
    expect(buildRadarScene(FRAMES, FRAMES[0], 7).sources['radar-a']).toEqual({
      type: 'raster',
      tiles: ['a'],
      tileSize: 256,
      maxzoom: 7,
    });
  });
});

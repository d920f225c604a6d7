import { buildAlert } from '../../../test/builders';
import { buildAlertScene, buildAlertScenes } from './alertScene';

const buildPass = (alert, isInEffect) => ({ alert, isInEffect, startM: 0 });
const listFillColors = scenes =>
  scenes.map(({ layers }) => layers[0].paint['fill-color']);

describe('alert scenes', () => {
  it('draw an alert once, in colour when any of its passes is in effect', () => {
    const alert = buildAlert();

    const scenes = buildAlertScenes([
      buildPass(alert, false),
      buildPass(alert, true),
    ]);

    expect(listFillColors(scenes)).toEqual(['#ff453a']);
  });

  it('draw the worst alert on top and one not in effect in grey below', () => {
    const scenes = buildAlertScenes([
      buildPass(buildAlert({ id: 'severe' }), true),
      buildPass(buildAlert({ id: 'later' }), false),
      buildPass(buildAlert({ id: 'minor', severity: 'Minor' }), true),
    ]);

    expect(listFillColors(scenes)).toEqual(['#9aa4b8', '#ffcc00', '#ff453a']);
  });

  it('reuse the GeoJSON of an alert, so that a dial move uploads nothing', () => {
    const alert = buildAlert();

    expect(buildAlertScene(alert, true).sources['alert-alert-1']).toBe(
      buildAlertScene(alert, false).sources['alert-alert-1'],
    );
  });
});

import { groupAlertPasses } from '../../domain/alert/alertsOnRoute';
import { type AlertPass, LEVEL_BY_SEVERITY } from '../../domain/alert/effect';
import type { Alert } from '../../domain/alert/types';
import type { MapScene } from '../../services/map/MapRenderer';
import { levelColors } from '../theme';
import {
  createFeature,
  createGeoJsonSource,
  memoizeByObject,
  toCoordinates,
} from './geoJson';

const getAlertSource = memoizeByObject(({ polygons }: Alert) => {
  const coordinates = polygons.map(rings => rings.map(toCoordinates));
  return createGeoJsonSource([
    createFeature({ type: 'MultiPolygon', coordinates }, null),
  ]);
});

/** An alert's polygons: in the colour of its level while in effect, else grey. */
export function buildAlertScene(
  alert: Alert,
  isInEffect: boolean,
  isProminent = isInEffect,
): MapScene {
  const source = `alert-${alert.id}`;
  const { solid, text } =
    levelColors[isInEffect ? LEVEL_BY_SEVERITY[alert.severity] : 'unknown'];
  return {
    sources: { [source]: getAlertSource(alert) },
    layers: [
      {
        id: `${source}-fill`,
        type: 'fill',
        source,
        paint: {
          'fill-color': solid,
          'fill-opacity': isProminent ? 0.16 : 0.06,
        },
      },
      {
        id: `${source}-outline`,
        type: 'line',
        source,
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': text,
          'line-width': 1.2,
          'line-opacity': isProminent ? 0.9 : 0.35,
        },
      },
    ],
    overlayLayers: [],
  };
}

/** In drawing order, so the worst alert in effect is last. */
export function buildAlertScenes(passes: AlertPass[]): MapScene[] {
  return groupAlertPasses(passes)
    .reverse()
    .map(({ alert, isInEffect }) => buildAlertScene(alert, isInEffect));
}

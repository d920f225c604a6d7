import { compact } from 'es-toolkit';
import type { RouteForecast } from '../../domain/forecast/routeForecast';
import type { SampledRoute } from '../../domain/route/types';
import type { MapScene } from '../../services/map/MapRenderer';
import { buildAlertScenes } from './alertScene';
import { buildRouteScene } from './routeScene';

export interface MapContent {
  route: SampledRoute | null;
  forecast: RouteForecast | null;
  /** Drawn below the alerts and the route: radar, or alternative routes. */
  underlay?: MapScene | null;
}

/** Later scenes are drawn on top. */
export function mergeScenes(scenes: MapScene[]): MapScene {
  return {
    sources: Object.assign({}, ...scenes.map(scene => scene.sources)),
    layers: scenes.flatMap(scene => scene.layers),
    overlayLayers: scenes.flatMap(scene => scene.overlayLayers),
  };
}

export function buildMapScene({
  route,
  forecast,
  underlay,
}: MapContent): MapScene {
  const routeScenes =
    route && forecast
      ? [
          ...buildAlertScenes(forecast.alertPasses),
          buildRouteScene(route, forecast),
        ]
      : [];
  return mergeScenes(compact([underlay, ...routeScenes]));
}

import { useMemo, useState } from 'react';
import type { AlertOnRoute } from '../../../domain/alert/alertsOnRoute';
import type { RouteForecast } from '../../../domain/forecast/routeForecast';
import { getBounds } from '../../../domain/geo/measure';
import type { Bounds, Position } from '../../../domain/geo/types';
import type { SampledRoute } from '../../../domain/route/types';
import type { MapPadding } from '../../../services/map/MapRenderer';
import { RouteMap } from '../../../shared/components/map/RouteMap';
import { buildAlertScene } from '../../../shared/map/alertScene';
import { createBoundsCamera } from '../../../shared/map/cameras';

/** Keeps some road and a town in view around a small polygon. */
const MARGIN_DEG = 0.1;

interface AlertAreaMapProps {
  entry: AlertOnRoute;
  route: SampledRoute;
  forecast: RouteForecast;
  padding: MapPadding;
  isInteractive: boolean;
  position?: Position | null;
}

function getAreaBounds({ alert }: AlertOnRoute): Bounds {
  const [west, south, east, north] = getBounds(
    alert.polygons.flatMap(([exteriorRing]) => exteriorRing),
  );
  return [
    west - MARGIN_DEG,
    south - MARGIN_DEG,
    east + MARGIN_DEG,
    north + MARGIN_DEG,
  ];
}

/** The route with the polygons of one alert only. A refresh does not move the camera. */
export function AlertAreaMap({
  entry,
  route,
  forecast,
  padding,
  isInteractive,
  position,
}: AlertAreaMapProps) {
  const { alert, isInEffect } = entry;
  const [camera] = useState(() =>
    createBoundsCamera(getAreaBounds(entry), padding),
  );
  const alertScene = useMemo(
    () => buildAlertScene(alert, isInEffect, true),
    [alert, isInEffect],
  );
  const forecastWithoutAlerts = useMemo(
    () => ({ ...forecast, alertPasses: [] }),
    [forecast],
  );
  return (
    <RouteMap
      route={route}
      forecast={forecastWithoutAlerts}
      underlay={alertScene}
      camera={camera}
      position={position}
      labelledBubbles={isInteractive ? forecast.bubbles : undefined}
      isInteractive={isInteractive}
    />
  );
}

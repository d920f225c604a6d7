import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  RasterSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { ComponentType, ReactElement } from 'react';
import type { Bounds, LatLng } from '../../domain/geo/types';

export type MapSource = GeoJSONSourceSpecification | RasterSourceSpecification;

export type MapLayer = Extract<
  LayerSpecification,
  { type: 'raster' | 'fill' | 'line' | 'circle' | 'symbol' }
>;

/**
 * Style-spec sources and layers to draw on the basemap. A renderer uploads a
 * GeoJSON source again only when its `data` is a different object. A raster
 * source never changes under one id.
 */
export interface MapScene {
  sources: Record<string, MapSource>;
  /** Drawn in this order below the basemap's labels. */
  layers: MapLayer[];
  /** Drawn in this order above the basemap's labels. */
  overlayLayers: MapLayer[];
}

export interface MapMarker {
  id: string;
  position: LatLng;
  anchor: 'center' | 'bottom';
  /** Not interactive itself: the renderer handles the press. */
  view: ReactElement;
  accessibilityLabel: string;
  onPress?(): void;
}

/** In points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type MapCamera = {
  padding: MapPadding;
  /** 0 moves the camera without animation. */
  durationMs: number;
} & (
  | { bounds: Bounds }
  | { center: LatLng; zoom: number; bearingDeg: number; pitchDeg: number }
);

export interface MapViewport {
  center: LatLng;
  /** At zoom z the world is 512 × 2^z points wide. */
  zoom: number;
  bounds: Bounds;
  bearingDeg: number;
}

export interface MapRendererProps {
  scene: MapScene;
  markers: MapMarker[];
  /** Applied at mount and whenever it is a different object. */
  camera: MapCamera;
  /** Pan and zoom gestures. The user never rotates or tilts the map. */
  isInteractive: boolean;
  /** A press within 22 points of a feature of this source reports its properties. */
  pressableSourceId?: string;
  onFeaturePress?(properties: Record<string, unknown>): void;
  /** A press that hit no marker and no pressable feature. */
  onMapPress?(): void;
  /** Called after the first layout and after each camera movement ends. */
  onViewportChange?(viewport: MapViewport): void;
  /** Called when a gesture starts to move the camera. */
  onUserMove?(): void;
}

/** Fills its parent and draws no attribution: the screen shows the credits. */
export type MapRenderer = ComponentType<MapRendererProps>;

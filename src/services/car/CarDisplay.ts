import type { ComponentType } from 'react';
import type { DisplayLevel } from '../../domain/hazard/types';
import type { Place } from '../../domain/route/types';
import type { SurfaceIcon } from '../surfaces/SurfaceSnapshot';

/** What the platform's templates draw over the map. */
export interface CarContent {
  /** Null when no trip is active. */
  trip: {
    tripId: string;
    origin: Place;
    destination: Place;
    remainingM: number;
    remainingS: number;
    /** IANA name of the destination's time zone. */
    timeZone: string;
  } | null;
  level: DisplayLevel;
  icon: SurfaceIcon;
  /** "Crosswind in 12 mi", "Weather unavailable" or "No trip in progress" */
  headline: string;
  /** "Arrive 3:56 PM · radar 9:40 AM" */
  detailText: string;
  usesMiles: boolean;
  isRadarOn: boolean;
  labels: { endTrip: string; radar: string };
}

export interface CarMapProps {
  width: number;
  height: number;
}

export interface CarHandlers {
  /** The map alone, in style layers. It is mounted in a React root of its own. */
  MapComponent: ComponentType<CarMapProps>;
  onConnectionChange(isConnected: boolean): void;
  onToggleRadar(): void;
  onEndTrip(tripId: string): void;
}

/** CarPlay and Android Auto. */
export interface CarDisplay {
  /** Call once at launch, before a car can connect. */
  registerHandlers(handlers: CarHandlers): void;
  /** The latest content also applies to a car that connects later. */
  showContent(content: CarContent): void;
}

import type { AlertFeed } from './alerts/AlertFeed';
import type { Billing } from './billing/Billing';
import type { CarDisplay } from './car/CarDisplay';
import type { Clock } from './clock/Clock';
import type { ExternalApps } from './externalApps/ExternalApps';
import type { ForecastSource } from './forecast/ForecastSource';
import type { Geocoder } from './geocoder/Geocoder';
import type { Haptics } from './haptics/Haptics';
import type { AppLifecycle } from './lifecycle/AppLifecycle';
import type { DeviceLocale } from './locale/DeviceLocale';
import type { LocationSource } from './location/LocationSource';
import type { MapRenderer } from './map/MapRenderer';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { PushChannel } from './push/PushChannel';
import type { RadarSource } from './radar/RadarSource';
import type { Router } from './router/Router';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { SurfacePublisher } from './surfaces/SurfacePublisher';
import type { WakeLock } from './wakeLock/WakeLock';

/** Everything outside the app's own logic. An entry point passes it to `createApp`. */
export interface Services {
  alertFeed: AlertFeed;
  billing: Billing;
  carDisplay: CarDisplay;
  clock: Clock;
  externalApps: ExternalApps;
  forecastSource: ForecastSource;
  geocoder: Geocoder;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  location: LocationSource;
  MapRenderer: MapRenderer;
  network: NetworkMonitor;
  pushChannel: PushChannel;
  /** In order of preference. */
  radarSources: RadarSource[];
  router: Router;
  storage: KeyValueStorage;
  surfacePublisher: SurfacePublisher;
  wakeLock: WakeLock;
}

import { createTranslator } from '../i18n/createTranslator';
import { createStoreBilling } from '../services/billing/adapters/createStoreBilling';
import NativeStoreBilling from '../services/billing/adapters/NativeStoreBilling';
import {
  createAutoPlayDisplay,
  isCarConnected,
} from '../services/car/adapters/createAutoPlayDisplay';
import { createSystemClock } from '../services/clock/adapters/createSystemClock';
import { createLinkingApps } from '../services/externalApps/adapters/createLinkingApps';
import { createDeviceHaptics } from '../services/haptics/adapters/createDeviceHaptics';
import { createSceneLifecycle } from '../services/lifecycle/adapters/createSceneLifecycle';
import { createDeviceLocale } from '../services/locale/adapters/createDeviceLocale';
import { createNativeLocationSource } from '../services/location/adapters/createNativeLocationSource';
import NativeTripLocation from '../services/location/adapters/NativeTripLocation';
import { createNetInfoMonitor } from '../services/network/adapters/createNetInfoMonitor';
import { createNotifeeChannel } from '../services/push/adapters/createNotifeeChannel';
import type { Services } from '../services/Services';
import { createDeviceStorage } from '../services/storage/adapters/createDeviceStorage';
import { createAndroidPublisher } from '../services/surfaces/adapters/createAndroidPublisher';
import { createIosPublisher } from '../services/surfaces/adapters/createIosPublisher';
import NativeTripSurfaces from '../services/surfaces/adapters/NativeTripSurfaces';
import { createScreenWakeLock } from '../services/wakeLock/adapters/createScreenWakeLock';
import type { createHttpServices } from './createHttpServices';

type DeviceServices = Omit<
  Services,
  keyof ReturnType<typeof createHttpServices> | 'MapRenderer'
>;

/**
 * The services that need no configuration. Call it once, while the bundle
 * loads: it registers the tasks that run in a headless start.
 */
export function createDeviceServices(): DeviceServices {
  const t = createTranslator();
  const clock = createSystemClock(NativeTripLocation);
  const lifecycle = createSceneLifecycle();
  return {
    billing: createStoreBilling(NativeStoreBilling),
    carDisplay: createAutoPlayDisplay(),
    clock,
    externalApps: createLinkingApps(),
    haptics: createDeviceHaptics(),
    lifecycle,
    locale: createDeviceLocale(),
    location: createNativeLocationSource(NativeTripLocation),
    network: createNetInfoMonitor(),
    pushChannel: createNotifeeChannel(lifecycle, t, isCarConnected),
    storage: createDeviceStorage(),
    surfacePublisher: NativeTripSurfaces
      ? createIosPublisher(NativeTripSurfaces)
      : createAndroidPublisher(clock, t),
    wakeLock: createScreenWakeLock(),
  };
}

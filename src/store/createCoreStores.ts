import type { TFunction } from 'i18next';
import type { Services } from '../services/Services';
import { type AlertStore, createAlertStore } from './alertStore';
import { createDeviceStore } from './deviceStore';
import {
  createForecastStore,
  type ForecastStore,
} from './forecast/forecastStore';
import { createFormatterStore, type FormatterStore } from './formatterStore';
import { createLocationStore, type LocationStore } from './locationStore';
import { createNoticeStore } from './noticeStore';
import { createPlannerStore } from './planner/plannerStore';
import type { PlannerStore } from './planner/types';
import {
  createRouteRefreshStore,
  type RouteRefreshStore,
} from './routes/routeRefreshStore';
import { createRouteStore, type RouteStore } from './routes/routeStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createRecordStorage } from './storage/recordStorage';
import type { StoreContext } from './StoreContext';

/** The stores that plan a route. The stores of the other features build on them. */
export interface CoreStores extends StoreContext {
  settings: SettingsStore;
  formatter: FormatterStore;
  location: LocationStore;
  forecasts: ForecastStore;
  alerts: AlertStore;
  routes: RouteStore;
  routeRefresh: RouteRefreshStore;
  planner: PlannerStore;
}

export function createCoreStores(services: Services, t: TFunction): CoreStores {
  const context: StoreContext = {
    services,
    t,
    records: createRecordStorage(services.storage),
    device: createDeviceStore(services),
    notices: createNoticeStore(),
  };
  const settings = createSettingsStore(context);
  const baseStores = {
    ...context,
    settings,
    formatter: createFormatterStore(context, settings),
    location: createLocationStore(context),
    forecasts: createForecastStore(context),
    alerts: createAlertStore(context),
    routes: createRouteStore(context, settings),
  };
  return {
    ...baseStores,
    routeRefresh: createRouteRefreshStore(baseStores),
    planner: createPlannerStore(context, baseStores),
  };
}

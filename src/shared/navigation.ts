import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParams = {
  Onboarding: undefined;
  Routes: undefined;
  /** Shows the planner store's plan. A `routeId` first opens that saved route. */
  Planner: { routeId: string } | undefined;
  Stops: undefined;
  /** Lists the alerts of the planned route or of the active trip. */
  Alerts: { subject: 'plan' | 'trip' };
  AlertMap: { subject: 'plan' | 'trip'; alertId: string };
  Radar: undefined;
  Trip: undefined;
  Compare: undefined;
  BestDeparture: undefined;
  TripDays: undefined;
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
  Standby: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}

export const LINK_PREFIX = 'milecast://';
export const TRIP_LINK = `${LINK_PREFIX}trip`;

export function buildRouteLink(routeId: string): string {
  return `${LINK_PREFIX}route/${encodeURIComponent(routeId)}`;
}

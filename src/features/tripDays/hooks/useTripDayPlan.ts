import { useDeferredValue, useMemo, useState } from 'react';
import { MAX_ROUTE_NAME_LENGTH } from '../../../domain/route/itinerary';
import type { SampledRoute } from '../../../domain/route/types';
import type { EpochMs } from '../../../domain/time/units';
import {
  createTripDay,
  isPlanInProgress,
  type ScheduledDay,
  scheduleDays,
} from '../../../domain/tripDays/scheduleDays';
import { splitRoute } from '../../../domain/tripDays/splitRoute';
import { formatEndpoints } from '../../../shared/format/createFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import { selectShownDeparture } from '../../../store/planner/selectors';
import type { Plan } from '../../../store/planner/types';
import { findRoute } from '../../../store/routes/routeStore';
import { useAppStore, useStores } from '../../../store/StoresProvider';
import { useNamedSections } from './useNamedSections';

const DEFAULT_HOURS = 8;
/** The daily driving limit for commercial trucks in the United States. */
const DEFAULT_TRUCK_HOURS = 11;

export interface TripDayPlan {
  maxHours: number;
  days: ScheduledDay[];
  /** The name of the route, while it is saved with exactly these days. */
  savedRouteName: string | null;
  isSaving: boolean;
  setMaxHours(maxHours: number): void;
  setFirstDeparture(departure: EpochMs): void;
  saveDays(): Promise<void>;
}

/** A saved plan that is under way keeps its dates, unless the dial is in the future. */
function getInitialDeparture(plan: Plan, now: EpochMs): EpochMs {
  const dialDeparture = selectShownDeparture(plan, now);
  return dialDeparture <= now && isPlanInProgress(plan.tripDays, now)
    ? plan.tripDays[0].departure
    : Math.max(dialDeparture, now);
}

export function useTripDayPlan(plan: Plan, route: SampledRoute): TripDayPlan {
  const { planner } = useStores();
  const now = useNow();
  const vehicleType = useAppStore('settings', state => state.vehicleType);
  const savedRoute = useAppStore('routes', state =>
    findRoute(state, plan.routeId),
  );
  const firstSavedDay = plan.tripDays.at(0);
  const [maxHours, setMaxHours] = useState(
    firstSavedDay?.maxHours ??
      (vehicleType === 'truck' ? DEFAULT_TRUCK_HOURS : DEFAULT_HOURS),
  );
  const [firstDeparture, setFirstDeparture] = useState(() =>
    getInitialDeparture(plan, now),
  );
  const [isSaving, setIsSaving] = useState(false);

  // Deferred, so that the stepper responds before a long route is split.
  const splitHours = useDeferredValue(maxHours);
  const sections = useNamedSections(
    useMemo(() => splitRoute(route, splitHours), [route, splitHours]),
    plan.tripDays,
  );
  const days = useMemo(
    () => scheduleDays(sections, firstDeparture),
    [sections, firstDeparture],
  );

  async function saveDays(): Promise<void> {
    const { setTripDays, setDeparture, savePlan } = planner.getState();
    const name =
      savedRoute?.name ??
      formatEndpoints(route.itinerary).slice(0, MAX_ROUTE_NAME_LENGTH);
    setIsSaving(true);
    setDeparture(firstDeparture > now ? firstDeparture : null);
    setTripDays(days.map(day => createTripDay(day, splitHours)));
    if (!(await savePlan(name))) {
      setTripDays(plan.tripDays);
    }
    setIsSaving(false);
  }

  const isSaved =
    !isSaving &&
    firstSavedDay?.maxHours === maxHours &&
    firstSavedDay.departure === firstDeparture;
  return {
    maxHours,
    days,
    savedRouteName: isSaved && savedRoute ? savedRoute.name : null,
    isSaving,
    setMaxHours,
    setFirstDeparture,
    saveDays,
  };
}

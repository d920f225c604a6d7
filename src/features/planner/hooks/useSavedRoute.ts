import type { Route } from '../../../domain/route/types';
import { selectHasUnsavedChanges } from '../../../store/planner/selectors';
import { findRoute } from '../../../store/routes/routeStore';
import { useAppStore } from '../../../store/StoresProvider';

interface SavedRouteStatus {
  /** Null while the plan has never been saved. */
  savedRoute: Route | null;
  hasUnsavedChanges: boolean;
}

export function useSavedRoute(): SavedRouteStatus {
  const routeId = useAppStore('planner', plan => plan.routeId);
  const savedRoute = useAppStore('routes', state => findRoute(state, routeId));
  const hasUnsavedChanges = useAppStore(
    'planner',
    plan => savedRoute !== null && selectHasUnsavedChanges(plan, savedRoute),
  );
  return { savedRoute, hasUnsavedChanges };
}

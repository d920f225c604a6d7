import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ScheduledDay } from '../../../domain/tripDays/scheduleDays';
import type { ScreenProps } from '../../../shared/navigation';
import type { Plan } from '../../../store/planner/types';
import { useAppStore, useStores } from '../../../store/StoresProvider';

interface WholeRoutePlan {
  plan: Plan;
  /** Shows `day` in a new Planner screen. Going back restores `plan`. */
  openDay(day: ScheduledDay): void;
}

/** The planner store holds one plan, so this keeps the whole route's while a day is open. */
export function useWholeRoutePlan(): WholeRoutePlan {
  const navigation = useNavigation<ScreenProps<'TripDays'>['navigation']>();
  const { planner, services } = useStores();
  const currentPlan = useAppStore('planner', plan => plan);
  const [suspendedPlan, setSuspendedPlan] = useState<Plan | null>(null);
  const plan = suspendedPlan ?? currentPlan;

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (suspendedPlan) {
          planner.getState().restorePlan(suspendedPlan);
          setSuspendedPlan(null);
        }
      }),
    [navigation, planner, suspendedPlan],
  );

  function openDay({ route, departure }: ScheduledDay): void {
    const isAhead = departure > services.clock.getTime();
    setSuspendedPlan(plan);
    planner.getState().openUnsavedRoute(route, isAhead ? departure : null);
    navigation.push('Planner');
  }

  return { plan, openDay };
}

import { useCallback, useState } from 'react';
import type { DistanceRange } from '../../../domain/alert/types';
import type { Hazard } from '../../../domain/hazard/hazards';
import type { SampledRoute } from '../../../domain/route/types';

/** The selected bubble, and the stretch of road that the map shows for it. */
export interface MapSelection extends DistanceRange {
  route: SampledRoute | null;
  bubbleIndex: number;
}

/** A selection holds only for the route that it was made on. */
export function useSelection(route: SampledRoute | null) {
  const [selection, setSelection] = useState<MapSelection | null>(null);
  const selectBubble = useCallback(
    (bubbleIndex: number) => {
      const distanceM = route?.points[bubbleIndex].distanceFromStartM ?? 0;
      setSelection({ route, bubbleIndex, startM: distanceM, endM: distanceM });
    },
    [route],
  );
  const selectHazard = useCallback(
    ({ peakBubble, startM, endM }: Hazard) =>
      setSelection({ route, bubbleIndex: peakBubble.index, startM, endM }),
    [route],
  );
  const clearSelection = useCallback(() => setSelection(null), []);
  return {
    selection: selection?.route === route ? selection : null,
    selectBubble,
    selectHazard,
    clearSelection,
  };
}

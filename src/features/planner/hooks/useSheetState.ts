import { useMemo, useState } from 'react';

/** In the order of the sheet's snap points: the summary alone, with the dial and actions, with the list. */
export const SHEET_POSITIONS = ['summary', 'controls', 'expanded'] as const;

type SheetPosition = (typeof SHEET_POSITIONS)[number];
type SheetHeights = Record<Exclude<SheetPosition, 'expanded'>, number>;

/** Used until the sheet's content is measured. */
const INITIAL_HEIGHTS: SheetHeights = { summary: 100, controls: 300 };

export interface SheetState {
  position: SheetPosition;
  heights: SheetHeights;
  setPosition(position: SheetPosition): void;
  setHeight(position: keyof SheetHeights, height: number): void;
}

/** Outlives the sheet, so that it returns from a search as it was left. */
export function useSheetState(): SheetState {
  const [position, setPosition] = useState<SheetPosition>('controls');
  const [heights, setHeights] = useState(INITIAL_HEIGHTS);
  return useMemo(
    () => ({
      position,
      heights,
      setPosition,
      setHeight: (measuredPosition, height) =>
        setHeights(previous => ({ ...previous, [measuredPosition]: height })),
    }),
    [position, heights],
  );
}

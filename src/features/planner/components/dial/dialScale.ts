import { HOUR_MS } from '../../../../domain/time/units';

export const HOUR_WIDTH = 36;
export const POINTS_PER_MS = HOUR_WIDTH / HOUR_MS;
export const TICK_AREA_HEIGHT = 28;

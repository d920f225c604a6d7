import type { Position } from './types';

const MIN_MOVING_SPEED_KMH = 5;

export function isMoving({ speedKmh }: Position): boolean {
  return speedKmh !== null && speedKmh >= MIN_MOVING_SPEED_KMH;
}

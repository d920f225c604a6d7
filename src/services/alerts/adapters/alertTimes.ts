import { z } from 'zod';
import type { EpochMs } from '../../../domain/time/units';

export const timeSchema = z.iso
  .datetime({ offset: true })
  .transform(text => Date.parse(text));

/**
 * The end of an event for which the issuer gives none: the expiry of its
 * message. Null when the message expires before `onset`, since the event would
 * then never be in effect.
 */
export function getFallbackEnd(
  onset: EpochMs,
  expiry: EpochMs | null | undefined,
): EpochMs | null {
  return expiry && expiry > onset ? expiry : null;
}

import { isEqual } from 'es-toolkit';

/**
 * Wraps `apply` so that it ignores a value deeply equal to the previous one.
 * A car redraws its controls on every update and limits the update rate.
 */
export function skipRepeats<T>(apply: (value: T) => void): (value: T) => void {
  let previous: T | undefined;
  return value => {
    if (!isEqual(value, previous)) {
      previous = value;
      apply(value);
    }
  };
}

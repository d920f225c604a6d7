import { isEqual } from 'es-toolkit';

/**
 * Wraps `apply` so that it ignores a value deeply equal to the previous one.
 * A car redraws its controls on every update and limits the update rate.
 */
export function skipRepeats<Value, Result>(
  apply: (value: Value) => Result,
): (value: Value) => Result | undefined {
  let previousValue: Value | undefined;
  return value => {
    if (isEqual(value, previousValue)) {
      return undefined;
    }
    previousValue = value;
    return apply(value);
  };
}

import { z } from 'zod';
import { parseErrorBody } from '../../http/adapters/parseJson';
import { ServiceError, type ServiceErrorKind } from '../../ServiceError';

/** Names are OSRM's `code`; numbers are Valhalla's native `error_code`. */
const ERROR_KINDS = new Map<string | number, ServiceErrorKind>([
  ['NoRoute', 'noRoute'],
  [170, 'noRoute'],
  [442, 'noRoute'],
  ['NoSegment', 'noRoad'],
  [171, 'noRoad'],
  ['DistanceExceeded', 'distanceExceeded'],
  [154, 'distanceExceeded'],
]);

const errorCodeSchema = z.union([
  z.object({ code: z.string() }).transform(body => body.code),
  z.object({ error_code: z.number() }).transform(body => body.error_code),
]);

/** Rethrows `error`, with a routing kind if its response has a known error code. */
export function throwRoutingError(error: unknown): never {
  const code = parseErrorBody(error, errorCodeSchema);
  const kind = code === null ? undefined : ERROR_KINDS.get(code);
  throw kind === undefined
    ? error
    : new ServiceError(kind, `Router responded with error code ${code}`);
}

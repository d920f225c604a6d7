import { attempt } from 'es-toolkit';
import type { ZodType } from 'zod';
import { ServiceError } from '../../ServiceError';
import { HttpStatusError } from './HttpStatusError';

/** Returns null when `text` is not JSON. */
function decodeJson(text: string): unknown {
  const [, value] = attempt(() => JSON.parse(text));
  return value;
}

/** Throws an `invalidResponse` error unless `text` is JSON that matches `schema`. */
export function parseJson<T>(
  text: string,
  schema: ZodType<T>,
  endpoint: string,
): T {
  const value = decodeJson(text);
  if (value === null) {
    throw new ServiceError(
      'invalidResponse',
      `${endpoint} response is not a JSON document`,
    );
  }
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new ServiceError(
      'invalidResponse',
      `${endpoint} response is invalid at "${path.join('.')}": ${message}`,
    );
  }
  return result.data;
}

/** Returns the body of an `HttpStatusError` if it matches `schema`, else null. */
export function parseErrorBody<T>(
  error: unknown,
  schema: ZodType<T>,
): T | null {
  return error instanceof HttpStatusError
    ? schema.safeParse(decodeJson(error.body)).data ?? null
    : null;
}

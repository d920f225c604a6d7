import { cloneDeep } from 'es-toolkit';
import { set, unset } from 'es-toolkit/compat';
import fc from 'fast-check';
import type { HttpClient } from '../../src/services/http/adapters/httpClient';
import { parseJson } from '../../src/services/http/adapters/parseJson';
import { ServiceError } from '../../src/services/ServiceError';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };

const replacementValue = fc.oneof(
  fc.constantFrom(undefined, null, true, '', 'x', 0, -1, 1e308, [], {}, [null]),
  fc.jsonValue({ maxDepth: 1 }),
);

function listPaths(value: unknown): string[][] {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listPaths(child).map(path => [key, ...path]),
      ])
    : [];
}

/** Copies of `text` in which one range is deleted or replaced. */
export function mutateText(text: string): fc.Arbitrary<string> {
  return fc
    .tuple(fc.nat(text.length), fc.nat(20), fc.string({ maxLength: 4 }))
    .map(
      ([index, deleteCount, insertion]) =>
        text.slice(0, index) + insertion + text.slice(index + deleteCount),
    );
}

/** JSON texts of `document` with up to three values changed, or its text mutated. */
export function mutateJson(document: object): fc.Arbitrary<string> {
  const edit = fc.tuple(
    fc.constantFrom(...listPaths(document)),
    replacementValue,
  );
  const editedText = fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map(edits => {
      const copy = cloneDeep(document);
      for (const [path, value] of edits) {
        if (value === undefined) {
          unset(copy, path);
        } else {
          set(copy, path, cloneDeep(value));
        }
      }
      return JSON.stringify(copy);
    });
  return fc.oneof(
    { arbitrary: editedText, weight: 3 },
    { arbitrary: mutateText(JSON.stringify(document)), weight: 1 },
  );
}

/** An in-memory client that responds to every request with `body`. */
export function createStubHttpClient(body: string): HttpClient {
  return {
    getJson: async ({ url }, schema) => parseJson(body, schema, url),
    postJson: async ({ url }, schema) => parseJson(body, schema, url),
    getText: async () => body,
    getHeaders: async () => ({}),
  };
}

/**
 * Asserts that, for each of `bodies`, `callAdapter` rejects with a
 * `ServiceError` or resolves with a result that passes `assertValid`.
 */
export async function assertValidOrServiceError<T>(
  bodies: fc.Arbitrary<string>,
  callAdapter: (httpClient: HttpClient) => Promise<T>,
  assertValid: (result: T) => void,
): Promise<void> {
  await fc.assert(
    fc.asyncProperty(bodies, body =>
      callAdapter(createStubHttpClient(body)).then(assertValid, error => {
        expect(error).toBeInstanceOf(ServiceError);
      }),
    ),
    PROPERTY_OPTIONS,
  );
}

import {
  createHttpClient,
  type HttpClient,
} from '../../src/services/http/adapters/httpClient';
import { FAULTS } from './faults';
import { respondWithJson, type setUpLoopbackServer } from './loopbackServer';

interface AdapterCase {
  server: ReturnType<typeof setUpLoopbackServer>;
  /** Creates the adapter, and returns a function that calls it. */
  createCall(httpClient: HttpClient): () => Promise<unknown>;
  validBody: unknown;
  expectedResult: object;
}

/** Defines one test per fault: a call rejects, and the next call succeeds. */
export function testFaultRecovery({
  server,
  createCall,
  validBody,
  expectedResult,
}: AdapterCase) {
  test.each(FAULTS)('rejects on $name, then recovers', async fault => {
    const callAdapter = createCall(createHttpClient(fault.clientOptions));

    server.setResponder(fault.responder);
    await expect(callAdapter()).rejects.toMatchObject(fault.expectedError);

    server.setResponder(respondWithJson(validBody));
    await expect(callAdapter()).resolves.toMatchObject(expectedResult);
  });
}

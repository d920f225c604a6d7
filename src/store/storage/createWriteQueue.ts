import { Mutex } from 'es-toolkit';

/** Returns `enqueueWrite`, which runs each `write` after the earlier ones have settled. */
export function createWriteQueue() {
  const mutex = new Mutex();
  return async function enqueueWrite<Result>(
    write: () => Promise<Result>,
  ): Promise<Result> {
    await mutex.acquire();
    return write().finally(() => mutex.release());
  };
}

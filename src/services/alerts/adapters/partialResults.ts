/** The items that were loaded, and whether they are all that exist. */
export interface PartialResult<T> {
  items: T[];
  isComplete: boolean;
}

/** Concatenates the results. Rejects with the first error only if every request rejects. */
export async function combineResults<T>(
  requests: Promise<PartialResult<T>>[],
): Promise<PartialResult<T>> {
  const outcomes = await Promise.allSettled(requests);
  const results = outcomes.flatMap(outcome =>
    outcome.status === 'fulfilled' ? [outcome.value] : [],
  );
  if (results.length === 0 && outcomes[0]?.status === 'rejected') {
    throw outcomes[0].reason;
  }
  return {
    items: results.flatMap(({ items }) => items),
    isComplete:
      results.length === requests.length &&
      results.every(({ isComplete }) => isComplete),
  };
}

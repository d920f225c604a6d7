import { respondWithJson, type Responder } from './loopbackServer';

const HOUR_S = 3600;

/** One location of a response, with one row per hour from `startHour` (UTC). */
export function buildLocation(
  startHour: string,
  rowCount: number,
  columns: Record<string, unknown[]> = {},
) {
  const startS = Date.parse(`${startHour}Z`) / 1000;
  const time = Array.from(
    { length: rowCount },
    (_, row) => startS + row * HOUR_S,
  );
  return { utc_offset_seconds: 0, hourly: { time, ...columns } };
}

/**
 * Responds with one hour per location, whose temperature is its latitude.
 * One of `uncoveredLatitudes` in a request fails all of it.
 */
export function respondWithLatitudes(
  uncoveredLatitudes: number[] = [],
): Responder {
  return (response, request) => {
    const latitudes = request.query.latitude.split(',').map(Number);
    const locations = latitudes.map(lat =>
      buildLocation('2027-01-11T14:00', 2, { temperature_2m: [lat, lat] }),
    );
    const reason = 'No data is available for this location';
    const responder = latitudes.some(lat => uncoveredLatitudes.includes(lat))
      ? respondWithJson({ error: true, reason }, 400)
      : respondWithJson(locations.length === 1 ? locations[0] : locations);
    responder(response, request);
  };
}

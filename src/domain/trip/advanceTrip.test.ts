import fc from 'fast-check';
import { buildStraightPath } from '../../../dev/fakes/buildStraightPath';
import {
  getRoutePosition,
  offsetPoint,
} from '../../../dev/simulation/createDriveSimulator';
import {
  buildForecast,
  buildPlace,
  buildWeather,
  NOW,
} from '../../../test/builders';
import { getRouteLengthM } from '../route/measurePath';
import { sampleRoute } from '../route/sampleRoute';
import { HOUR_MS } from '../time/units';
import { advanceTrip } from './advanceTrip';
import { indexRoute } from './matchPosition';
import { INITIAL_PROGRESS } from './progress';
import { createTracking } from './tracking';

/** The test weather starts at `NOW`, and the origin's ETA can fall just before the departure. */
const DEPARTURE = NOW + HOUR_MS;
const STEP_S = 10;
/** One step, the position noise and the radius of a stop, at the lowest speed. */
const TOLERANCE_S = 40;
const WEATHER_TYPES = [
  {},
  {},
  { precipMmH: 2 },
  { precipMmH: 9 },
  { precipMmH: 20 },
  { tempC: 0, precipProb: 50 },
  { visibilityM: 200, precipMmH: 9 },
  { gustKmh: 80 },
];

const driveArbitrary = fc.record({
  // A turn of 180° doubles back on the same road.
  legs: fc.array(
    fc.record({
      lengthKm: fc.integer({ min: 8, max: 70 }),
      turnDeg: fc.constantFrom(0, 45, -90, 120, 180),
    }),
    { minLength: 1, maxLength: 4 },
  ),
  speedKmh: fc.integer({ min: 50, max: 130 }),
  leadMinutes: fc.integer({ min: 5, max: 30 }),
  weatherCycle: fc.array(fc.constantFrom(...WEATHER_TYPES), { minLength: 3 }),
  noiseCycle: fc.array(
    fc.record({
      offsetM: fc.integer({ min: 0, max: 40 }),
      bearingDeg: fc.integer({ min: 0, max: 359 }),
      headingErrorDeg: fc.integer({ min: -20, max: 20 }),
      extraReading: fc.constantFrom(null, 'inaccurate', 'outOfOrder'),
    }),
    { minLength: 5 },
  ),
  /** The weather is unavailable before this step. */
  knownFromStep: fc.nat(200),
});

function buildGeneratedRoute({ legs, speedKmh }) {
  const places = [buildPlace(0)];
  let bearingDeg = 0;
  for (const { lengthKm, turnDeg } of legs) {
    bearingDeg += turnDeg;
    const point = offsetPoint(places.at(-1), bearingDeg, lengthKm * 1000);
    places.push({ ...point, label: 'Waypoint' });
  }
  const itinerary = {
    origin: places[0],
    destination: places.at(-1),
    stops: places.slice(1, -1).map(place => ({ ...place, dwellS: 0 })),
    stopOrderManual: false,
  };
  return sampleRoute(itinerary, buildStraightPath(places, speedKmh));
}

function listReadings(route, distanceM, time, noise) {
  const exact = { ...getRoutePosition(route, distanceM), time };
  const reading = {
    ...exact,
    ...offsetPoint(exact, noise.bearingDeg, noise.offsetM),
    headingDeg: exact.headingDeg + noise.headingErrorDeg,
  };
  const outlier = { ...exact, ...offsetPoint(exact, noise.bearingDeg, 2000) };
  const extraReadings = {
    inaccurate: [{ ...outlier, accuracyM: 2000 }],
    outOfOrder: [{ ...outlier, time: time - 5000 }],
  };
  return [reading, ...(extraReadings[noise.extraReading] ?? [])];
}

/** Drives the route and returns its hazards with every announcement. */
function simulateDrive(drive) {
  const { speedKmh, leadMinutes, weatherCycle, noiseCycle } = drive;
  const route = buildGeneratedRoute(drive);
  const weather = buildWeather(
    route,
    km => weatherCycle[Math.floor(km / 20) % weatherCycle.length],
  );

  const noWeather = buildWeather(route, () => null);
  let state = {
    trip: { id: 'trip' },
    route: indexRoute(route),
    tracking: createTracking(INITIAL_PROGRESS, DEPARTURE),
    forecast: null,
    notifiedHazards: [],
    notifiedFaults: [],
  };
  const announcements = [];
  const stepM = (speedKmh / 3.6) * STEP_S;
  for (let index = 0; index * stepM < getRouteLengthM(route); index++) {
    const now = DEPARTURE + index * STEP_S * 1000;
    const noise = noiseCycle[index % noiseCycle.length];
    for (const position of listReadings(route, index * stepM, now, noise)) {
      const step = advanceTrip(state, {
        now,
        position,
        locationAccess: 'granted',
        weather: index < drive.knownFromStep ? noWeather : weather,
        vehicleType: 'sedan',
        leadMinutes,
      });
      state = step.state;
      for (const { section } of step.newHazards) {
        announcements.push({ ...section, elapsedS: index * STEP_S });
      }
    }
  }
  const knownFromS = drive.knownFromStep * STEP_S;
  return {
    hazards: buildForecast(weather, { departure: DEPARTURE }).hazards,
    announcements,
    knownFromS,
  };
}

const listAnnouncementsOf = (hazard, announcements) =>
  announcements.filter(
    ({ kind, hazardRange }) =>
      kind === hazard.kind && hazardRange.startM === hazard.startM,
  );

describe('advanceTrip over generated routes, weather and noisy positions', () => {
  const options = { seed: 20270112, numRuns: 60 };

  it('announces each level of a hazard by its lead time, or as soon as it is known', () => {
    const property = fc.property(driveArbitrary, drive => {
      const { hazards, announcements, knownFromS } = simulateDrive(drive);
      const onsets = hazards.flatMap(hazard =>
        [
          { hazard, onset: hazard.cautionOnset, levels: ['caution', 'danger'] },
          { hazard, onset: hazard.dangerOnset, levels: ['danger'] },
        ].filter(
          ({ onset }) =>
            onset && (onset.eta - DEPARTURE) / 1000 > knownFromS + TOLERANCE_S,
        ),
      );

      for (const { hazard, onset, levels } of onsets) {
        const dueS = (onset.eta - DEPARTURE) / 1000 - drive.leadMinutes * 60;
        const announcement = listAnnouncementsOf(hazard, announcements).find(
          ({ level }) => levels.includes(level),
        );
        expect(announcement?.elapsedS).toBeLessThanOrEqual(
          Math.max(dueS + TOLERANCE_S, knownFromS),
        );
        expect(announcement.elapsedS).toBeGreaterThan(dueS - TOLERANCE_S);
      }
    });
    fc.assert(property, options);
  });

  it('never announces a hazard twice at one level', () => {
    const property = fc.property(driveArbitrary, drive => {
      const { hazards, announcements } = simulateDrive(drive);

      for (const hazard of hazards) {
        const levels = listAnnouncementsOf(hazard, announcements).map(
          ({ level }) => level,
        );
        expect(levels.join()).toMatch(/^(caution|danger|caution,danger)?$/);
      }
    });
    fc.assert(property, options);
  });
});

import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeSurfacePublisher } from '../../../dev/fakes/createFakeSurfacePublisher';
import { NOW } from '../../../test/builders';
import { flushPromises } from '../../../test/renderApp';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import { createSnapshotThrottle } from './createSnapshotThrottle';

function buildContent(tripChanges = {}) {
  const trip = tripChanges && {
    tripId: 'trip-1',
    level: 'caution',
    title: 'Crosswind',
    noticeText: null,
    headline: 'Crosswind in 20 km',
    staleAt: NOW + 5 * MINUTE_MS,
    ...tripChanges,
  };
  return { version: 1, haptics: true, texts: {}, routes: [], trip };
}

/** The first snapshot is already published. */
function createThrottle() {
  const clock = createFakeClock();
  const surfacePublisher = createFakeSurfacePublisher();
  const offerSnapshot = createSnapshotThrottle({ clock, surfacePublisher });
  offerSnapshot(buildContent());
  return { clock, surfacePublisher, offerSnapshot };
}

test('equal content is not published again', () => {
  const { clock, surfacePublisher, offerSnapshot } = createThrottle();

  clock.advanceTime(MINUTE_MS);
  offerSnapshot(buildContent());

  expect(surfacePublisher.publishCount).toBe(1);
});

test.each([
  [14, 'Crosswind in 20 km'],
  [15, 'Crosswind in 19 km'],
])('a new distance offered after %i s shows "%s"', (elapsedS, expected) => {
  const { clock, surfacePublisher, offerSnapshot } = createThrottle();

  clock.advanceTime(elapsedS * SECOND_MS);
  offerSnapshot(buildContent({ headline: 'Crosswind in 19 km' }));

  expect(surfacePublisher.snapshot.trip.headline).toBe(expected);
});

test.each([
  ['level', { level: 'danger' }],
  ['title', { title: 'Ice risk' }],
  ['notice', { noticeText: 'Alerts not checked' }],
  ['end', null],
])('a trip’s new %s is published without delay', (_name, changes) => {
  const { surfacePublisher, offerSnapshot } = createThrottle();

  offerSnapshot(buildContent(changes));

  expect(surfacePublisher.publishCount).toBe(2);
});

test.each([
  [1, 1],
  [2, 2],
])(
  'a later `staleAt` alone, after %i min, gives %i publications',
  (elapsedMinutes, expectedCount) => {
    const { clock, surfacePublisher, offerSnapshot } = createThrottle();

    clock.advanceTime(elapsedMinutes * MINUTE_MS);
    offerSnapshot(buildContent({ staleAt: clock.getTime() + 5 * MINUTE_MS }));

    expect(surfacePublisher.publishCount).toBe(expectedCount);
  },
);

test('a fresh trip replaces a stale one without delay', () => {
  const { clock, surfacePublisher, offerSnapshot } = createThrottle();
  clock.advanceTime(10 * MINUTE_MS);
  offerSnapshot(buildContent({ headline: 'Crosswind in 19 km' }));

  offerSnapshot(buildContent({ staleAt: NOW + 15 * MINUTE_MS }));

  expect(surfacePublisher.snapshot.trip.staleAt).toBe(NOW + 15 * MINUTE_MS);
});

test('the revision increases within one millisecond', () => {
  const { surfacePublisher, offerSnapshot } = createThrottle();

  offerSnapshot(buildContent(null));

  expect(surfacePublisher.snapshot.revision).toBe(NOW + 1);
});

test('a failed publication is retried after one second', async () => {
  const { clock, surfacePublisher, offerSnapshot } = createThrottle();
  jest
    .spyOn(surfacePublisher, 'publishSnapshot')
    .mockRejectedValueOnce(new Error('The write failed.'));
  offerSnapshot(buildContent(null));
  await flushPromises();

  clock.advanceTime(SECOND_MS);
  offerSnapshot(buildContent(null));

  expect(surfacePublisher.snapshot.trip).toBeNull();
});

test('the retry delay doubles with each failure', async () => {
  const { clock, surfacePublisher, offerSnapshot } = createThrottle();
  const attemptTimesS = [];
  surfacePublisher.publishSnapshot = async () => {
    attemptTimesS.push((clock.getTime() - NOW) / SECOND_MS);
    throw new Error('The write failed.');
  };

  for (let elapsedS = 0; elapsedS < 10; elapsedS++) {
    offerSnapshot(buildContent(null));
    await flushPromises();
    clock.advanceTime(SECOND_MS);
  }

  expect(attemptTimesS).toEqual([0, 1, 3, 7]);
});

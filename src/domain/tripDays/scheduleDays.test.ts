import { buildStraightPath } from '../../../dev/fakes/buildStraightPath';
import { PLACES } from '../../../dev/fakes/places';
import { buildRoute } from '../../../test/builders';
import { sampleRoute } from '../route/sampleRoute';
import { HOUR_S } from '../time/units';
import { scheduleDays } from './scheduleDays';
import { splitRoute } from './splitRoute';

function listDepartures(route, maxHours, firstDeparture) {
  return scheduleDays(
    splitRoute(route, maxHours),
    Date.parse(firstDeparture),
  ).map(({ departure }) => new Date(departure).toISOString().slice(0, 16));
}

describe('scheduleDays', () => {
  it('starts each day at the same local time across time zones', () => {
    const { chicago: origin, denver: destination } = PLACES;
    const route = sampleRoute(
      { origin, destination, stops: [], stopOrderManual: false },
      buildStraightPath([origin, destination]),
    );
    expect(listDepartures(route, 14, '2027-01-12T08:00-06:00')).toEqual([
      '2027-01-12T14:00',
      '2027-01-13T15:00',
    ]);
  });

  it('keeps the local time when daylight saving starts', () => {
    expect(
      listDepartures(buildRoute([0, 500]), 4, '2027-03-13T08:00-07:00'),
    ).toEqual(['2027-03-13T15:00', '2027-03-14T14:00']);
  });

  it('starts after 10 hours of rest when that is later, then returns to the clock time', () => {
    const route = buildRoute([0, 100, 1300], { dwellS: 3 * HOUR_S });
    const slowRoute = sampleRoute(route.itinerary, {
      ...route.path,
      segmentDurationsS: route.path.segmentDurationsS.map(() => 72),
    });
    expect(listDepartures(slowRoute, 12, '2027-01-12T23:30-07:00')).toEqual([
      '2027-01-13T06:30',
      '2027-01-14T07:30',
      '2027-01-15T06:30',
    ]);
  });
});

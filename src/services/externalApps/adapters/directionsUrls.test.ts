import { buildAppleMapsUrl, buildGoogleMapsUrl } from './directionsUrls';

const destination = { lat: 40.76, lon: -111.89, label: 'Home & <garden>' };
const stops = [
  { lat: 41.14, lon: -104.82 },
  { lat: 41.31, lon: -105.59 },
];

test('a Google Maps URL without stops has only coordinates and no waypoints', () => {
  expect(buildGoogleMapsUrl(destination, [])).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=40.760000,-111.890000&travelmode=driving&dir_action=navigate',
  );
});

test('a Google Maps URL lists the stops in order', () => {
  expect(buildGoogleMapsUrl(destination, stops)).toContain(
    '&waypoints=41.140000,-104.820000%7C41.310000,-105.590000&',
  );
});

test('a Google Maps URL with 10 stops ends at the tenth', () => {
  const tenStops = Array.from({ length: 10 }, (_, lat) => ({ lat, lon: 0 }));

  expect(buildGoogleMapsUrl(destination, tenStops)).toContain(
    '&destination=9.000000,0.000000&',
  );
});

test.each(['18.4', '18.10.1', '26.0'])(
  'an Apple Maps URL on iOS %s has a waypoint for each stop',
  iosVersion => {
    expect(buildAppleMapsUrl(destination, stops, iosVersion)).toBe(
      'https://maps.apple.com/directions?destination=40.760000,-111.890000&waypoint=41.140000,-104.820000&waypoint=41.310000,-105.590000&mode=driving',
    );
  },
);

test.each(['17.6.1', '18', '18.3'])(
  'an Apple Maps URL on iOS %s has a daddr for each stop and the destination',
  iosVersion => {
    expect(buildAppleMapsUrl(destination, stops, iosVersion)).toBe(
      'https://maps.apple.com/?daddr=41.140000,-104.820000&daddr=41.310000,-105.590000&daddr=40.760000,-111.890000&dirflg=d',
    );
  },
);

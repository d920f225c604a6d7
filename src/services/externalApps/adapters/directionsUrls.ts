import type { LatLng } from '../../../domain/geo/types';

/** Google Maps accepts 9 waypoints and a destination. */
const MAX_GOOGLE_POINT_COUNT = 10;

function formatCoordinates({ lat, lon }: LatLng): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

/** With more than 9 stops, the directions end at the tenth, so that none is skipped. */
export function buildGoogleMapsUrl(
  destination: LatLng,
  stops: LatLng[],
): string {
  const points = [...stops, destination]
    .slice(0, MAX_GOOGLE_POINT_COUNT)
    .map(formatCoordinates);
  const waypoints = points.slice(0, -1);
  const parameters = [
    'api=1',
    `destination=${points[points.length - 1]}`,
    ...(waypoints.length > 0 ? [`waypoints=${waypoints.join('%7C')}`] : []),
    'travelmode=driving',
    'dir_action=navigate',
  ];
  return `https://www.google.com/maps/dir/?${parameters.join('&')}`;
}

/** The `/directions` path and its `waypoint` parameter exist from iOS 18.4. */
function supportsDirectionsPath(iosVersion: string): boolean {
  const [major, minor = 0] = iosVersion.split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

export function buildAppleMapsUrl(
  destination: LatLng,
  stops: LatLng[],
  iosVersion: string,
): string {
  if (supportsDirectionsPath(iosVersion)) {
    const parameters = [
      `destination=${formatCoordinates(destination)}`,
      ...stops.map(stop => `waypoint=${formatCoordinates(stop)}`),
    ];
    return `https://maps.apple.com/directions?${parameters.join(
      '&',
    )}&mode=driving`;
  }
  const parameters = [...stops, destination].map(
    point => `daddr=${formatCoordinates(point)}`,
  );
  return `https://maps.apple.com/?${parameters.join('&')}&dirflg=d`;
}

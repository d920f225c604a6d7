import { HOUR_MS } from '../../src/domain/time/units';
import { createHttpClient } from '../../src/services/http/adapters/httpClient';
import { createRadarSources } from '../../src/services/radar/adapters/createRadarSources';
import { setUpLoopbackServer } from '../http/loopbackServer';

export const QUERY = {
  center: { lat: 39.74, lon: -104.99 },
  now: Date.parse('2027-01-11T13:35Z'),
  historyMs: 2 * HOUR_MS,
};

/** "13:30" for an observation and "13:45 nowcast" for a nowcast frame. */
export const formatFrames = frames =>
  frames.map(
    ({ time, isNowcast }) =>
      new Date(time).toISOString().slice(11, 16) +
      (isNowcast ? ' nowcast' : ''),
  );

/** A synthetic GetCapabilities response. The parent layer has a dimension of its own. */
export function createCapabilities(layerName, timeText, otherDimension = '') {
  return `<?xml version="1.0" encoding="UTF-8"?>
<WMS_Capabilities version="1.3.0" xmlns="http://www.opengis.net/wms"><Capability>
<Layer><Name>parent</Name><Dimension name="time">2020-01-01T00:00:00Z</Dimension>
<Layer><Name>${layerName}</Name>
<Dimension name="time" units="ISO8601" default="current">${timeText}</Dimension>${otherDimension}
</Layer></Layer></Capability></WMS_Capabilities>`;
}

/** Serves every radar endpoint on loopback. */
export function setUpRadarServer() {
  const server = setUpLoopbackServer();

  const createSources = (httpClient = createHttpClient()) =>
    createRadarSources({
      httpClient,
      endpoints: {
        iemUrl: `${server.url}/iem`,
        nowCoastUrl: `${server.url}/nowcoast`,
        ecccUrl: `${server.url}/geomet`,
      },
      indexUrls: [`${server.url}/weather-maps.json`],
    });

  return {
    server,
    createSources,
    createSource: (sourceId, httpClient) =>
      createSources(httpClient).find(({ id }) => id === sourceId),
  };
}

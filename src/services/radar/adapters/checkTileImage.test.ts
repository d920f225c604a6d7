import { FAULTS } from '../../../../test/http/faults';
import {
  respondWithText,
  setUpLoopbackServer,
} from '../../../../test/http/loopbackServer';
import { createHttpClient } from '../../http/adapters/httpClient';
import { checkTileImage } from './checkTileImage';

const server = setUpLoopbackServer();

const DENVER = { lat: 39.74, lon: -104.99 };
const respondWithImage = respondWithText('PNG', 200, {
  'Content-Type': 'image/png',
});

function checkTile({
  template = '/{z}/{x}/{y}.png',
  point = DENVER,
  httpClient = createHttpClient(),
} = {}) {
  const frame = { source: 'iem', tileUrlTemplate: server.url + template };
  return checkTileImage(httpClient, frame, point);
}

describe('checkTileImage', () => {
  it.each([
    [DENVER, '/5/6/12.png'],
    [{ lat: 90, lon: 180 }, '/5/0/0.png'],
    [{ lat: -90, lon: 179 }, '/5/31/31.png'],
  ])('requests the tile that contains %j', async (point, expectedPath) => {
    server.setResponder(respondWithImage);

    await checkTile({ point });

    expect(server.requests).toMatchObject([{ path: expectedPath }]);
  });

  it('requests a WMS tile by its bounds in EPSG:3857', async () => {
    server.setResponder(respondWithImage);

    await checkTile({ template: '/ows?bbox={bbox-epsg-3857}' });

    expect(server.requests[0].query.bbox).toBe(
      '-12523442.71,3757032.81,-11271098.44,5009377.09',
    );
  });

  it.each([
    ['an XML exception', { 'Content-Type': 'text/xml' }],
    [
      'an IEM error image',
      { 'Content-Type': 'image/png', 'X-IEM-Error': 'Bad layer' },
    ],
  ])('rejects %s with status 200', async (_, headers) => {
    server.setResponder(respondWithText('error', 200, headers));

    await expect(checkTile()).rejects.toMatchObject({
      kind: 'invalidResponse',
    });
  });

  it.each(FAULTS)(
    'rejects on $name, and recovers on the next call',
    async ({ responder, clientOptions, expectedError }) => {
      const httpClient = createHttpClient(clientOptions);
      server.setResponder(responder);
      await expect(checkTile({ httpClient })).rejects.toMatchObject(
        expectedError,
      );
      server.setResponder(respondWithImage);

      await expect(checkTile({ httpClient })).resolves.toBeUndefined();
    },
  );
});

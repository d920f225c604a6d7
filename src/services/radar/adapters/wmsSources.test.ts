import { respondWithText } from '../../../../test/http/loopbackServer';
import {
  createCapabilities,
  formatFrames,
  QUERY,
  setUpRadarServer,
} from '../../../../test/radar/radarServer';

const { server, createSource } = setUpRadarServer();

const MAP_PARAMETERS =
  'styles=&format=image/png&transparent=true&crs=EPSG:3857&width=256&height=256';

describe('the nowCOAST source', () => {
  it('builds a GetMap template for each listed scan', async () => {
    server.setResponder(
      respondWithText(
        createCapabilities(
          'conus_base_reflectivity_mosaic',
          '2027-01-11T13:28:09.000Z',
        ),
      ),
    );

    expect(await createSource('nowcoast').fetchFrames(QUERY)).toEqual([
      {
        time: Date.parse('2027-01-11T13:28:09Z'),
        source: 'nowcoast',
        tileUrlTemplate: `${server.url}/nowcoast/ows?service=WMS&version=1.3.0&request=GetMap&layers=conus_base_reflectivity_mosaic&${MAP_PARAMETERS}&time=2027-01-11T13:28:09Z&bbox={bbox-epsg-3857}`,
        isNowcast: false,
      },
    ]);
  });

  it.each([
    ['conus', 47.61, -122.33],
    ['alaska', 61.22, -149.9],
    ['hawaii', 21.31, -157.86],
    ['caribbean', 18.47, -66.11],
    ['guam', 13.47, 144.75],
  ])(
    'requests the capabilities of the %s layer at %d, %d',
    async (region, lat, lon) => {
      const layerName = `${region}_base_reflectivity_mosaic`;
      server.setResponder(respondWithText(createCapabilities(layerName, '')));

      await createSource('nowcoast').fetchFrames({
        ...QUERY,
        center: { lat, lon },
      });

      expect(server.requests).toMatchObject([
        {
          path: `/nowcoast/${layerName}/ows`,
          query: {
            service: 'WMS',
            version: '1.3.0',
            request: 'GetCapabilities',
          },
        },
      ]);
    },
  );
});

describe('the ECCC source', () => {
  const respondWithObservations = respondWithText(
    createCapabilities(
      'RADAR_1KM_RRAI',
      '2027-01-11T13:18:00Z/2027-01-11T13:30:00Z/PT6M',
    ),
  );
  const respondWithNowcast = respondWithText(
    createCapabilities(
      'Radar_1km_RainPrecipRate-Extrapolation',
      '2027-01-11T13:24:00Z/2027-01-11T13:42:00Z/PT6M',
      '<Dimension name="reference_time" default="2027-01-11T13:24:00Z"/>',
    ),
  );

  function fetchFrames(nowcastResponder) {
    server.setResponder((response, request) =>
      (request.query.layer === 'RADAR_1KM_RRAI'
        ? respondWithObservations
        : nowcastResponder)(response, request),
    );
    return createSource('eccc').fetchFrames(QUERY);
  }

  it('lists every observation but the oldest, then the later nowcast steps', async () => {
    expect(formatFrames(await fetchFrames(respondWithNowcast))).toEqual([
      '13:24',
      '13:30',
      '13:36 nowcast',
      '13:42 nowcast',
    ]);
  });

  it('requests a nowcast frame with its reference time', async () => {
    expect((await fetchFrames(respondWithNowcast))[2].tileUrlTemplate).toBe(
      `${server.url}/geomet?service=WMS&version=1.3.0&request=GetMap&layers=Radar_1km_RainPrecipRate-Extrapolation&${MAP_PARAMETERS}&dim_reference_time=2027-01-11T13:24:00Z&time=2027-01-11T13:36:00Z&bbox={bbox-epsg-3857}`,
    );
  });

  it('lists the observations when the nowcast index fails', async () => {
    expect(formatFrames(await fetchFrames(respondWithText('', 503)))).toEqual([
      '13:24',
      '13:30',
    ]);
  });
});

import { Socket } from 'node:net';
import { configure } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createHttpServices } from '../../src/app/createHttpServices';
import { parseConfiguration } from '../../src/services/configuration/parseConfiguration';
import { respondWithText, setUpLoopbackServer } from '../http/loopbackServer';
import { PROVIDER_RESPONDERS } from './providerResponders';

export const USER_AGENT = 'Milecast/1.0 (app.milecast)';

export const getProviderName = ({ path }) => path.split('/')[1];

/**
 * Serves every provider on loopback. A connection to any other address throws
 * before it opens, and is listed in `blockedHosts`.
 */
export function setUpProviderServer() {
  const server = setUpLoopbackServer();
  // On real timers, a query waits for HTTP round trips on a loaded machine.
  configure({ asyncUtilTimeout: 60_000 });
  const blockedHosts = [];
  const { connect } = Socket.prototype;

  function connectOnlyToServer(...parameters) {
    const [{ host, port }] = parameters.flat();
    if (`http://${host}:${port}` !== server.url) {
      blockedHosts.push(host);
      throw new Error(`${host}:${port} is not the loopback server.`);
    }
    return connect.apply(this, parameters);
  }

  /** `faults` replaces the responder of each provider that it names. */
  function setFaults(faults) {
    const responders = { ...PROVIDER_RESPONDERS, ...faults };
    server.setResponder((response, request) => {
      const responder =
        responders[getProviderName(request)] ?? respondWithText('', 404);
      response.setHeader('Set-Cookie', 'visitor=1');
      responder(response, request);
    });
  }

  /** The production HTTP adapters, on a fake device. */
  function createServices() {
    const { url } = server;
    const services = createFakeServices();
    const configuration = parseConfiguration({
      FORECAST_URL: `${url}/forecast`,
      BASEMAP_URL: `${url}/basemap`,
      VALHALLA_URL: `${url}/valhalla`,
      GEOCODER_URL: `${url}/photon`,
    });
    const httpServices = createHttpServices(configuration, {
      userAgent: USER_AGENT,
      clock: services.clock,
      alertEndpoints: {
        nwsUrl: `${url}/nws`,
        wwaUrl: `${url}/wwa`,
        ecccUrl: `${url}/eccc`,
      },
      radarEndpoints: {
        iemUrl: `${url}/iem`,
        nowCoastUrl: `${url}/nowcoast`,
        ecccUrl: `${url}/geomet`,
      },
    });
    return { ...services, ...httpServices };
  }

  beforeAll(() => {
    Socket.prototype.connect = connectOnlyToServer;
  });
  afterAll(() => {
    Socket.prototype.connect = connect;
  });

  return { requests: server.requests, blockedHosts, setFaults, createServices };
}

import { createCapabilities } from '../../../../test/radar/radarServer';
import { parseLayerTimes } from './wmsCapabilities';

const parseTimes = timeText =>
  parseLayerTimes(createCapabilities('radar', timeText), 'radar').times.map(
    time => new Date(time).toISOString(),
  );

describe('parseLayerTimes', () => {
  it('expands a list of instants and intervals', () => {
    expect(
      parseTimes(
        '2027-01-11T12:58:09.000Z, 2027-01-11T13:00:00Z/2027-01-11T13:06:00Z/PT6M',
      ),
    ).toEqual([
      '2027-01-11T12:58:09.000Z',
      '2027-01-11T13:00:00.000Z',
      '2027-01-11T13:06:00.000Z',
    ]);
  });

  it('keeps the newest 1,000 steps of a long interval', () => {
    const times = parseTimes('2000-01-01T00:00:00Z/2027-01-11T13:00:00Z/PT1S');

    expect([times.length, times.at(-1)]).toEqual([
      1000,
      '2027-01-11T13:00:00.000Z',
    ]);
  });

  it('returns no time for an empty dimension', () => {
    expect(parseTimes('')).toEqual([]);
  });

  it('matches a dimension name in upper case', () => {
    const xml = createCapabilities(
      'radar',
      '',
      '<Dimension name="REFERENCE_TIME" default="2027-01-11T13:00:00Z"/>',
    );

    expect(parseLayerTimes(xml, 'radar').referenceTime).toBe(
      Date.parse('2027-01-11T13:00Z'),
    );
  });

  it('matches a layer name that has a workspace prefix', () => {
    const xml = createCapabilities('weather:radar', '2027-01-11T13:00:00Z');

    expect(parseLayerTimes(xml, 'radar').times).toEqual([
      Date.parse('2027-01-11T13:00Z'),
    ]);
  });

  it.each([
    'current',
    '2027-01-11T13:00:00Z/2027-01-11T14:00:00Z/PT0M',
    '2027-01-11T13:00:00Z/2027-01-11T14:00:00Z',
    '2027-01-11T14:00:00Z/2027-01-11T13:00:00Z/PT6M',
  ])('rejects the time dimension %s', timeText => {
    expect(() => parseTimes(timeText)).toThrow('malformed time dimension');
  });

  it('rejects a document without the layer', () => {
    expect(() =>
      parseLayerTimes(createCapabilities('satellite', ''), 'radar'),
    ).toThrow('WMS capabilities for layer radar have no time dimension');
  });

  it('rejects a truncated document', () => {
    const [xml] = createCapabilities('radar', '2027-01-11T13:00:00Z').split(
      '</Layer>',
    );

    expect(() => parseLayerTimes(xml, 'radar')).toThrow(
      'not a WMS_Capabilities document',
    );
  });

  it('names the code of an exception report', () => {
    const xml =
      '<ServiceExceptionReport version="1.3.0"><ServiceException code="LayerNotDefined">No layer</ServiceException></ServiceExceptionReport>';

    expect(() => parseLayerTimes(xml, 'radar')).toThrow(
      'WMS capabilities for layer radar report LayerNotDefined',
    );
  });
});

// Synthetic responses in the formats of the NWS API, the WWA map service and ECCC.

export function createRectangle(west, south, east, north) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

export const WYOMING_POLYGON = createRectangle(-106, 41, -105, 42);
const ONTARIO_POLYGON = createRectangle(-80, 43.5, -79, 44);

export function createNwsFeature(properties = {}, geometry = WYOMING_POLYGON) {
  return {
    geometry,
    properties: {
      id: 'urn:oid:A',
      status: 'Actual',
      messageType: 'Alert',
      event: 'High Wind Warning',
      severity: 'Severe',
      headline: 'High Wind Warning until 4 PM MST',
      description: '* WHAT...West winds\nwith gusts to 70 mph.',
      instruction: 'Use caution if you must drive.',
      effective: '2027-01-11T05:00:00-07:00',
      expires: '2027-01-11T06:00:00-07:00',
      onset: '2027-01-11T11:00:00-07:00',
      ends: '2027-01-11T16:00:00-07:00',
      geocode: { UGC: ['WYZ110'] },
      affectedZones: [],
      references: [],
      ...properties,
    },
  };
}

export function createWwaRow(alertId, geometry = WYOMING_POLYGON) {
  return { geometry, properties: { cap_id: alertId } };
}

export function createEcccFeature(properties = {}, geometry = ONTARIO_POLYGON) {
  const { feature_id: featureId = 'fea1-1' } = properties;
  return {
    id: `100_${featureId}`,
    geometry,
    properties: {
      feature_id: featureId,
      alert_name_en: 'snowfall warning',
      alert_text_en: 'Snowfall of 20 cm.',
      risk_colour_en: 'orange',
      status_en: 'issued',
      publication_datetime: '2027-01-11T10:00:00.573Z',
      expiration_datetime: '2027-01-11T13:00:00.573Z',
      validity_datetime: '2027-01-11T18:00:00.000Z',
      event_end_datetime: '2027-01-11T23:00:00.000Z',
      ...properties,
    },
  };
}

import type { Place } from '../../src/domain/route/types';

/** The fake geocoder's default places. */
export const PLACES = {
  denver: { label: 'Denver, CO', lat: 39.7392, lon: -104.9903 },
  boulder: { label: 'Boulder, CO', lat: 40.015, lon: -105.2705 },
  fortCollins: { label: 'Fort Collins, CO', lat: 40.5853, lon: -105.0844 },
  coloradoSprings: {
    label: 'Colorado Springs, CO',
    lat: 38.8339,
    lon: -104.8214,
  },
  pueblo: { label: 'Pueblo, CO', lat: 38.2544, lon: -104.6091 },
  trinidad: { label: 'Trinidad, CO', lat: 37.1695, lon: -104.5005 },
  cheyenne: { label: 'Cheyenne, WY', lat: 41.14, lon: -104.8202 },
  laramie: { label: 'Laramie, WY', lat: 41.3114, lon: -105.5911 },
  casper: { label: 'Casper, WY', lat: 42.8666, lon: -106.3131 },
  saltLakeCity: { label: 'Salt Lake City, UT', lat: 40.7608, lon: -111.891 },
  moab: { label: 'Moab, UT', lat: 38.5733, lon: -109.5498 },
  chicago: { label: 'Chicago, IL', lat: 41.8781, lon: -87.6298 },
  seattle: { label: 'Seattle, WA', lat: 47.6062, lon: -122.3321 },
  miami: { label: 'Miami, FL', lat: 25.7617, lon: -80.1918 },
} satisfies Record<string, Place>;

import { isInCanada, isInUs, isNearRegion } from './regions';

const getCountries = point => ({
  us: isInUs(point),
  canada: isInCanada(point),
});

describe('country outlines', () => {
  it.each([
    ['Seattle', 47.61, -122.33],
    ['Port Angeles', 48.12, -123.43],
    ['Friday Harbor', 48.53, -123.02],
    ['Detroit', 42.35, -83.06],
    ['Buffalo', 42.89, -78.86],
    ['Fort Kent', 47.24, -68.58],
    ['Bar Harbor', 44.39, -68.2],
    ['Nantucket', 41.28, -70.1],
    ['Cape Hatteras', 35.25, -75.53],
    ['Key West', 24.56, -81.78],
    ['Brownsville', 25.92, -97.49],
    ['Laredo', 27.52, -99.49],
    ['El Paso', 31.77, -106.48],
    ['San Ysidro', 32.555, -117.04],
    ['Juneau', 58.3, -134.42],
    ['Ketchikan', 55.34, -131.65],
    ['Nome', 64.5, -165.41],
    ['Attu', 52.9, 172.9],
    ['Honolulu', 21.31, -157.86],
    ['San Juan', 18.47, -66.11],
    ['Guam', 13.47, 144.75],
    ['Pago Pago', -14.28, -170.7],
  ])('puts %s in the US', (_, lat, lon) => {
    expect(getCountries({ lat, lon })).toEqual({ us: true, canada: false });
  });

  it.each([
    ['Vancouver', 49.28, -123.12],
    ['Victoria', 48.43, -123.37],
    ['Prince Rupert', 54.32, -130.32],
    ['Whitehorse', 60.72, -135.06],
    ['Windsor', 42.29, -83.01],
    ['Toronto', 43.65, -79.38],
    ['Montreal', 45.5, -73.57],
    ['Yarmouth', 43.84, -66.12],
    ["St. John's", 47.56, -52.71],
    ['Iqaluit', 63.75, -68.52],
  ])('puts %s in Canada', (_, lat, lon) => {
    expect(getCountries({ lat, lon })).toEqual({ us: false, canada: true });
  });

  it.each([
    ['Tijuana', 32.52, -117.04],
    ['Mexicali', 32.63, -115.45],
    ['Ciudad Juárez', 31.73, -106.48],
    ['Matamoros', 25.87, -97.5],
    ['Monterrey', 25.69, -100.32],
    ['Havana', 23.11, -82.37],
    ['Bimini', 25.73, -79.28],
    ['Road Town', 18.43, -64.62],
    ['Saint-Pierre', 46.78, -56.18],
    ['Nuuk', 64.18, -51.72],
    ['Provideniya', 64.42, -173.23],
    ['Paris', 48.86, 2.35],
  ])('puts %s in neither country', (_, lat, lon) => {
    expect(getCountries({ lat, lon })).toEqual({ us: false, canada: false });
  });
});

describe('isNearRegion', () => {
  const point = { lat: 48.9, lon: -110 };

  it('is true when the region is within the margin', () => {
    expect(isNearRegion(isInCanada, point, 0.2)).toBe(true);
  });

  it('is false when the region is beyond the margin', () => {
    expect(isNearRegion(isInCanada, point, 0.05)).toBe(false);
  });
});

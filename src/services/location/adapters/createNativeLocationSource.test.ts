import { createNativeLocationSource } from './createNativeLocationSource';

function getPosition(motion) {
  return createNativeLocationSource({
    getCurrentPosition: async () => ({ lat: 40, lon: -105, ...motion }),
  }).getCurrentPosition();
}

test('converts the speed to km/h', async () => {
  expect(await getPosition({ speedMps: 25, headingDeg: 0 })).toEqual({
    lat: 40,
    lon: -105,
    speedKmh: 90,
    headingDeg: 0,
  });
});

test('converts a negative speed and heading to null', async () => {
  expect(await getPosition({ speedMps: -1, headingDeg: -1 })).toMatchObject({
    speedKmh: null,
    headingDeg: null,
  });
});

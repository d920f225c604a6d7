import { createStoreBilling } from './createStoreBilling';

test.each([
  [['app.milecast.pro'], true],
  [['app.milecast.other'], false],
  [[], false],
])('owning %j gives the entitlement %s', async (productIds, expected) => {
  const billing = createStoreBilling({
    getEntitlements: async () => productIds,
  });

  expect(await billing.fetchEntitlement()).toBe(expected);
});

test('a failed query rejects instead of revoking the entitlement', async () => {
  const billing = createStoreBilling({
    getEntitlements: () => Promise.reject(new Error('store_unavailable')),
  });

  await expect(billing.fetchEntitlement()).rejects.toThrow('store_unavailable');
});

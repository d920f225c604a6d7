import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { flushPromises, startApp } from '../../test/renderApp';

async function startBilling(services = createFakeServices()) {
  const { stores } = await startApp({ services });
  await flushPromises();
  return {
    services,
    stores,
    getBilling: stores.billing.getState,
    getIsPro: () => stores.settings.getState().isPro,
  };
}

function startBillingWithPro() {
  const services = createFakeServices();
  services.billing.setEntitlement(true);
  return startBilling(services);
}

function returnToForeground({ lifecycle }) {
  lifecycle.setForeground(false);
  lifecycle.setForeground(true);
}

describe('a Pro action', () => {
  it('runs at once with Pro', async () => {
    const { getBilling } = await startBillingWithPro();
    const action = jest.fn();
    getBilling().runProAction(action);
    expect(action).toHaveBeenCalledTimes(1);
    expect(getBilling().isSheetOpen).toBe(false);
  });

  it('opens the purchase sheet without Pro', async () => {
    const { getBilling } = await startBilling();
    const action = jest.fn();
    getBilling().runProAction(action);
    expect(action).not.toHaveBeenCalled();
    expect(getBilling().isSheetOpen).toBe(true);
  });

  it('continues once after a purchase that the store also reports as an event', async () => {
    const { getBilling, services } = await startBilling();
    const action = jest.fn();
    getBilling().runProAction(action);
    await getBilling().purchasePro();
    services.billing.emitEntitlement(true);
    expect(action).toHaveBeenCalledTimes(1);
    expect(getBilling().isSheetOpen).toBe(false);
  });

  it('continues after a restore', async () => {
    const { getBilling, services } = await startBilling();
    const action = jest.fn();
    getBilling().runProAction(action);
    services.billing.setEntitlement(true);
    await getBilling().restorePurchase();
    expect(action).toHaveBeenCalledTimes(1);
  });

  it('does not continue when the sheet was closed during the purchase', async () => {
    const { getBilling, getIsPro } = await startBilling();
    const action = jest.fn();
    getBilling().runProAction(action);
    const purchase = getBilling().purchasePro();
    getBilling().closePurchaseSheet();
    await purchase;
    expect(getIsPro()).toBe(true);
    expect(action).not.toHaveBeenCalled();
  });
});

describe('a purchase', () => {
  it.each([
    ['cancelled', 'idle'],
    ['failed', 'failed'],
    ['pending', 'pending'],
  ])('with result %s grants nothing and is %s', async (result, status) => {
    const { getBilling, getIsPro, services } = await startBilling();
    services.billing.setPurchaseResult(result);
    await getBilling().purchasePro();
    expect(getIsPro()).toBe(false);
    expect(getBilling().purchaseStatus).toBe(status);
  });

  it('fails when the store is unreachable', async () => {
    const { getBilling, services } = await startBilling();
    services.billing.setFailure('network');
    await getBilling().purchasePro();
    expect(getBilling().purchaseStatus).toBe('failed');
  });

  it('is announced when the store approves it later', async () => {
    const { getBilling, getIsPro, services, stores } = await startBilling();
    services.billing.setPurchaseResult('pending');
    await getBilling().purchasePro();
    services.billing.emitEntitlement(true);
    expect(getIsPro()).toBe(true);
    expect(stores.notices.getState().notice.text).toBe(
      'Milecast Pro is unlocked',
    );
  });

  it('is requested once for two presses', async () => {
    const { getBilling, services } = await startBilling();
    await Promise.all([getBilling().purchasePro(), getBilling().purchasePro()]);
    expect(services.billing.requests).toEqual([
      'fetchEntitlement',
      'purchasePro',
    ]);
  });
});

describe('the entitlement', () => {
  it('is kept across a relaunch when the query fails', async () => {
    const { services } = await startBillingWithPro();
    services.billing.setFailure('network');
    const { getIsPro } = await startBilling(services);
    expect(getIsPro()).toBe(true);
  });

  it('ends with a refund event', async () => {
    const { getIsPro, services } = await startBillingWithPro();
    services.billing.emitEntitlement(false);
    expect(getIsPro()).toBe(false);
  });

  it('is queried again on return to the foreground', async () => {
    const { getIsPro, services } = await startBillingWithPro();
    services.billing.setEntitlement(false);
    returnToForeground(services);
    await flushPromises();
    expect(getIsPro()).toBe(false);
  });

  it('is not revoked by a query that started before the purchase', async () => {
    const { getIsPro, services } = await startBilling();
    returnToForeground(services);
    services.billing.emitEntitlement(true);
    await flushPromises();
    expect(getIsPro()).toBe(true);
  });
});

describe('a restore', () => {
  it('reports an account without a purchase', async () => {
    const { getBilling } = await startBilling();
    await getBilling().restorePurchase();
    expect(getBilling().restoreResult).toBe('nothingToRestore');
  });

  it('keeps Pro when the store is unreachable', async () => {
    const { getBilling, getIsPro, services } = await startBillingWithPro();
    services.billing.setFailure('network');
    await getBilling().restorePurchase();
    expect(getBilling().restoreResult).toBe('failed');
    expect(getIsPro()).toBe(true);
  });
});

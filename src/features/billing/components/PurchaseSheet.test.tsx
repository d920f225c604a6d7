import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import {
  flushPromises,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

async function openSheet(setUpBilling = _billing => {}) {
  const services = createFakeServices();
  setUpBilling(services.billing);
  const { stores } = await renderApp({ services });
  act(() => stores.billing.getState().openPurchaseSheet());
  await flushPromises();
  return services.billing;
}

describe('PurchaseSheet', () => {
  it('offers no purchase until a retry gets the price from the store', async () => {
    const billing = await openSheet(fake => fake.setFailure('network'));
    expect(screen.getByText(/^Couldn’t reach the store/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Get Pro/)).not.toBeOnTheScreen();

    billing.setFailure(null);
    billing.setPrice('21,99 €');
    await pressControl('Try again');
    expect(screen.getByText('Get Pro · 21,99 €')).toBeOnTheScreen();
  });

  it.each([
    ['failed', /^The store didn’t complete the purchase/],
    ['pending', /^Your purchase is waiting for approval/],
    ['cancelled', 'Pay once. No subscription.'],
  ])('stays open after a %s purchase', async (result, expectedText) => {
    await openSheet(billing => billing.setPurchaseResult(result));
    await pressControl('Get Pro · $19.99');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('closes with a notice after a restore', async () => {
    const billing = await openSheet();
    billing.setEntitlement(true);
    await pressControl('Restore purchase');
    expect(screen.queryByText('Milecast Pro')).not.toBeOnTheScreen();
    expect(screen.getByText(/^Purchase restored/)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openSheet();
    await pressControl('Restore purchase');
    expect(screen.getByText(/^No Pro purchase was found/)).toBeOnTheScreen();
  });

  it('closes with Android’s back button', async () => {
    await openSheet();
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByText('Milecast Pro')).not.toBeOnTheScreen();
  });
});

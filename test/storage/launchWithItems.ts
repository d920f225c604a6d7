import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createApp } from '../../src/app/createApp';

/** The minute after the last write to format1.json. */
const LAUNCH_TIME = Date.parse('2027-01-12T15:05Z');

/** Starts the app offline on `items`, and resolves once it has published to the widgets. */
export async function launchWithItems(items: Record<string, string>) {
  const services = createFakeServices({ startTime: LAUNCH_TIME });
  const { storage, network, surfacePublisher } = services;
  Object.entries(items).forEach(([key, text]) => storage.items.set(key, text));
  const whenPublished = new Promise(resolve =>
    surfacePublisher.store.subscribe(resolve),
  );
  const { stores, whenReady } = createApp(services);
  network.setOnline(false);
  await whenReady;
  await jest.runOnlyPendingTimersAsync();
  await whenPublished;
  return { stores, services };
}

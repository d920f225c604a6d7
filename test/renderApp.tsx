import { act, render, screen, fireEvent } from '@testing-library/react-native';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { createApp } from '../src/app/createApp';

/** Lets every pending promise of the fakes and stores settle. */
export function flushPromises() {
  return act(async () => {
    await new Promise(resolve => setImmediate(resolve));
  });
}

/** Starts the app without mounting it, past onboarding unless `settings` says otherwise. */
export async function startApp({
  services = createFakeServices(),
  settings = {},
} = {}) {
  const app = createApp(services);
  await app.whenReady;
  await app.stores.settings
    .getState()
    .updateSettings({ onboarded: true, ...settings });
  return { ...app, services };
}

/** Mounts the whole app on fake services. Pass the same `services` again to relaunch. */
export async function renderApp(options?: Parameters<typeof startApp>[0]) {
  const app = await startApp(options);
  render(<app.App />);
  await flushPromises();
  return app;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

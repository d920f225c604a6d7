import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { createApp } from '../../src/app/createApp';
import { createDriveSimulator } from '../simulation/createDriveSimulator';
import { createPreviewServices } from './createPreviewServices';
import { getPanelElement, setLandscape, showError } from './frame';
import { ControlPanel } from './panel/ControlPanel';
import { runSteps, waitUntil, waitUntilSettled } from './runSteps';
import type { PreviewContext, Scenario } from './Scenario';
import { getRequestedScenario } from './scenarioList';

declare global {
  interface Window {
    /** For browser tests and the developer console. */
    preview: PreviewContext;
    waitUntilSettled: typeof waitUntilSettled;
  }
}

/** `AppRegistry` also copies React Native's styles into the document of `rootTag`. */
function mountComponent(
  name: string,
  Component: ComponentType,
  rootTag: HTMLElement,
) {
  AppRegistry.registerComponent(name, () => Component);
  AppRegistry.runApplication(name, { rootTag });
}

function mountPanel(context: PreviewContext, scenario: Scenario | null) {
  const panelElement = getPanelElement();
  if (panelElement) {
    const Panel = () => <ControlPanel context={context} scenario={scenario} />;
    mountComponent('panel', Panel, panelElement);
  }
}

async function launchApp() {
  const scenario = getRequestedScenario();
  const { fakes, services } = await createPreviewServices(scenario);
  const { App, stores, navigation, whenReady } = createApp(services);
  const simulator = createDriveSimulator(fakes, stores.trip);
  if (!scenario) {
    simulator.followTripStarts();
  }
  const context = { services: fakes, stores, navigation, simulator };
  window.preview = context;
  window.waitUntilSettled = waitUntilSettled;

  setLandscape(scenario?.isLandscape ?? false);
  const appElement = document.createElement('div');
  appElement.id = 'app';
  document.body.append(appElement);
  mountComponent('app', App, appElement);

  try {
    await whenReady;
    await waitUntil(() => navigation.isReady(), 'the navigator to mount');
    await scenario?.setUpApp?.(context);
    await runSteps(scenario?.steps ?? [], context);
    if (scenario) {
      await waitUntilSettled();
    }
  } finally {
    // Last, because the panel advances the clock during a drive.
    mountPanel(context, scenario);
  }
}

/** Sets `data-preview` on the root element to `ready`, or to the error's message. */
export async function startPreview() {
  const { dataset } = document.documentElement;
  try {
    await launchApp();
    dataset.preview = 'ready';
  } catch (error) {
    dataset.preview = String(error);
    showError(String(error));
    throw error;
  }
}

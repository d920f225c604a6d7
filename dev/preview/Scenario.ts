import type { createApp } from '../../src/app/createApp';
import type { FakeServices } from '../fakes/createFakeServices';
import type { DriveSimulator } from '../simulation/createDriveSimulator';

/** The running app and its fakes. */
export interface PreviewContext
  extends Pick<ReturnType<typeof createApp>, 'stores' | 'navigation'> {
  services: FakeServices;
  simulator: DriveSimulator;
}

/** Matches a visible element's whole accessible name, placeholder or text. */
export type ElementName = string | RegExp;

export type ScenarioStep =
  | { press: ElementName }
  | { type: string; into: ElementName }
  | { drag: ElementName; deltaX?: number; deltaY?: number }
  | { waitFor: ElementName }
  | { scrollTo: ElementName }
  | ((context: PreviewContext) => unknown);

/** A named state of the app. Each file in `dev/scenarios` exports `scenarios: Scenario[]`. */
export interface Scenario {
  /** Unique and in kebab case: the `scenario` URL parameter and the screenshot's file name. */
  name: string;
  isLandscape?: boolean;
  /** Awaited before `createApp`. The fakes already hold the sample data. */
  setUpServices?(services: FakeServices): unknown;
  /** Awaited when the app is mounted and `whenReady` has resolved. */
  setUpApp?(context: PreviewContext): unknown;
  /** Run in order after `setUpApp`. */
  steps?: ScenarioStep[];
}

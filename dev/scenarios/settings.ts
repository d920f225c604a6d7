import type { Scenario } from '../preview/Scenario';
import { finishOnboarding } from './shared/appState';

function createScenario(
  name: string,
  ...steps: Required<Scenario>['steps']
): Scenario {
  return {
    name,
    setUpApp: finishOnboarding,
    steps: [{ press: 'Settings' }, ...steps],
  };
}

export const scenarios: Scenario[] = [
  createScenario('settings-vehicle'),
  createScenario('settings-warnings', { scrollTo: 'Warn me ahead by' }),
  createScenario('settings-about', { scrollTo: 'Delete all data' }),
  createScenario('settings-delete-confirmation', { press: 'Delete all data' }),
  createScenario('settings-privacy', { press: 'What leaves your phone' }),
  createScenario('settings-credits', { press: 'Data credits and licences' }),
];

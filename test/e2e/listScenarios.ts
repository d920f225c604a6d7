import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Scenario } from '../../dev/preview/Scenario';

const SCENARIO_DIRECTORY = join(__dirname, '../../dev/scenarios');

/** Loads the same files as the glob in `dev/preview/scenarioList.ts`. */
export function listScenarios(): Scenario[] {
  return readdirSync(SCENARIO_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName => require(join(SCENARIO_DIRECTORY, fileName)).scenarios);
}

import type { Scenario } from './Scenario';

/** The scenarios of each file in `dev/scenarios`, by the file's path. */
export const SCENARIOS_BY_FILE = import.meta.glob<Scenario[]>(
  '../scenarios/*.ts',
  {
    eager: true,
    import: 'scenarios',
  },
);

/** Returns the scenario that the URL names, or null for a fresh install. */
export function getRequestedScenario(): Scenario | null {
  const name = new URLSearchParams(window.location.search).get('scenario');
  if (!name) {
    return null;
  }
  const scenario = Object.values(SCENARIOS_BY_FILE)
    .flat()
    .find(candidate => candidate.name === name);
  if (!scenario) {
    throw new Error(
      `No file in dev/scenarios exports a scenario named "${name}".`,
    );
  }
  return scenario;
}

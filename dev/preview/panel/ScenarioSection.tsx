import { useState } from 'react';
import { IS_LIVE, setLandscape } from '../frame';
import type { Scenario } from '../Scenario';
import { SCENARIOS_BY_FILE } from '../scenarioList';
import { Checkbox, PanelSection } from './controls';

function openScenario(name: string) {
  window.parent.location.search = name && `?scenario=${name}`;
}

function resetApp() {
  localStorage.clear();
  sessionStorage.clear();
  window.parent.location.reload();
}

export function ScenarioSection({ scenario }: { scenario: Scenario | null }) {
  const [isLandscape, setIsLandscape] = useState(
    scenario?.isLandscape ?? false,
  );

  function rotatePhone(isChecked: boolean) {
    setIsLandscape(isChecked);
    setLandscape(isChecked);
  }

  return (
    <PanelSection title="Preview">
      {!scenario && !IS_LIVE && (
        <p className="panel-note">
          Plan Denver to Salt Lake City to meet a storm, or open a scenario.
        </p>
      )}
      <label>
        Scenario
        <select
          value={scenario?.name ?? ''}
          onChange={event => openScenario(event.target.value)}
        >
          <option value="">None</option>
          {Object.entries(SCENARIOS_BY_FILE).map(([path, scenarios]) => (
            <optgroup key={path} label={path.match(/(\w+)\.ts$/)?.[1]}>
              {scenarios.map(({ name }) => (
                <option key={name}>{name}</option>
              ))}
            </optgroup>
          ))}
        </select>
      </label>
      <Checkbox
        label="Landscape"
        isChecked={isLandscape}
        onChange={rotatePhone}
      />
      {!scenario && (
        <button onClick={resetApp}>Reset to a fresh install</button>
      )}
    </PanelSection>
  );
}

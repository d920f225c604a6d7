import { SAMPLE_DATA_ATTRIBUTION } from '../../sampleData/highways';
import type { PreviewContext, Scenario } from '../Scenario';
import { DeviceSection } from './DeviceSection';
import { FailureSection } from './FailureSection';
import { ScenarioSection } from './ScenarioSection';

interface ControlPanelProps {
  context: PreviewContext;
  scenario: Scenario | null;
}

export function ControlPanel({ context, scenario }: ControlPanelProps) {
  const usesSampleData = import.meta.env.MODE !== 'live';
  return (
    <div className="panel">
      <h1>Milecast preview</h1>
      <ScenarioSection scenario={scenario} />
      <DeviceSection services={context.services} />
      {usesSampleData && (
        <>
          <FailureSection services={context.services} />
          <p className="panel-note">
            {SAMPLE_DATA_ATTRIBUTION} Map: Natural Earth and the US Census
            Bureau.
          </p>
        </>
      )}
    </div>
  );
}

import { SAMPLE_DATA_ATTRIBUTION } from '../../sampleData/highways';
import { IS_LIVE } from '../frame';
import type { PreviewContext, Scenario } from '../Scenario';
import { DeviceSection } from './DeviceSection';
import { DriveSection } from './DriveSection';
import { FailureSection } from './FailureSection';
import { ScenarioSection } from './ScenarioSection';
import { SurfaceSection } from './surfaces/SurfaceSection';

interface ControlPanelProps {
  context: PreviewContext;
  scenario: Scenario | null;
}

export function ControlPanel({ context, scenario }: ControlPanelProps) {
  return (
    <div className="panel">
      <h1>Milecast preview</h1>
      <ScenarioSection scenario={scenario} />
      <DriveSection context={context} isClockRunning={scenario === null} />
      <DeviceSection services={context.services} />
      <SurfaceSection services={context.services} />
      {!IS_LIVE && (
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

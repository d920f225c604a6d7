import { useStore } from 'zustand';
import type { LocationPermission } from '../../../src/services/location/LocationSource';
import type { FakeServices } from '../../fakes/createFakeServices';
import { Checkbox, PanelSection } from './controls';

export function DeviceSection({ services }: { services: FakeServices }) {
  const { billing, lifecycle, location, network } = services;
  const isOnline = useStore(network.store);
  const isPro = useStore(billing.store, state => state.isEntitled);
  const permission = useStore(location.store, state => state.permission);

  /** On a phone the user leaves the app for the system settings, then returns. */
  function changePermission(newPermission: LocationPermission) {
    lifecycle.setForeground(false);
    location.setPermission(newPermission);
    lifecycle.setForeground(true);
  }

  return (
    <PanelSection title="Device">
      <Checkbox
        label="Offline"
        isChecked={!isOnline}
        onChange={isOffline => network.setOnline(!isOffline)}
      />
      <Checkbox
        label="Pro"
        isChecked={isPro}
        onChange={billing.emitEntitlement}
      />
      <label>
        Location permission
        <select
          value={permission}
          onChange={event =>
            changePermission(event.target.value as LocationPermission)
          }
        >
          <option value="undetermined">Not asked</option>
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
        </select>
      </label>
    </PanelSection>
  );
}

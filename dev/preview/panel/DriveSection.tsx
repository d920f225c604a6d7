import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { PreviewContext } from '../Scenario';
import { Checkbox, PanelSection } from './controls';

const SPEED_FACTORS = [1, 10, 30, 60, 120, 300];
const DEFAULT_SPEED_FACTOR = 60;
const STEP_INTERVAL_MS = 200;
const MAX_TICK_MS = 20_000;

interface DriveSectionProps {
  context: PreviewContext;
  /** True when the fake clock already advances with real time. */
  isClockRunning: boolean;
}

export function DriveSection({ context, isClockRunning }: DriveSectionProps) {
  const { services, stores, simulator } = context;
  const { clock, pushChannel } = services;
  const { isDriving, isOffRoute, hasGps } = useStore(simulator.store);
  const hasTrip = useStore(stores.trip, state => state.activeTrip !== null);
  const notifications = useStore(
    pushChannel.store,
    state => state.shownNotifications,
  );
  // A scenario that is already driving stays near the state that it names.
  const [speedFactor, setSpeedFactor] = useState(
    isDriving ? 1 : DEFAULT_SPEED_FACTOR,
  );

  useEffect(() => {
    if (!isDriving) {
      return;
    }
    const addedMs = (speedFactor - (isClockRunning ? 1 : 0)) * STEP_INTERVAL_MS;
    const timer = setInterval(
      () => clock.advanceTime(addedMs, MAX_TICK_MS),
      STEP_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock, isDriving, isClockRunning, speedFactor]);

  return (
    <PanelSection title="Simulated drive">
      {!hasTrip && <p className="panel-note">Start a trip in the app first.</p>}
      <button
        disabled={!hasTrip}
        onClick={() => simulator.setDriveState({ isDriving: !isDriving })}
      >
        {isDriving ? 'Park' : 'Drive'}
      </button>
      <label>
        Speed
        <select
          value={speedFactor}
          onChange={event => setSpeedFactor(Number(event.target.value))}
        >
          {SPEED_FACTORS.map(factor => (
            <option key={factor} value={factor}>
              {factor}×
            </option>
          ))}
        </select>
      </label>
      <Checkbox
        label="Go off route"
        isChecked={isOffRoute}
        onChange={isOn => simulator.setDriveState({ isOffRoute: isOn })}
      />
      <Checkbox
        label="Lose GPS"
        isChecked={!hasGps}
        onChange={isLost => simulator.setDriveState({ hasGps: !isLost })}
      />
      <h2>Notifications sent: {notifications.length}</h2>
      {notifications.length > 0 && (
        <ol aria-label="Notifications sent" className="panel-notifications">
          {notifications.map(({ title, body }, index) => (
            <li key={index}>
              <strong>{title}</strong>
              <p className="panel-note">{body}</p>
            </li>
          ))}
        </ol>
      )}
    </PanelSection>
  );
}

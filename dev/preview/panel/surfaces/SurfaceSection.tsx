import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { FakeServices } from '../../../fakes/createFakeServices';
import { Checkbox } from '../controls';
import { CarStandIn } from './CarStandIn';
import { TripStandIns } from './TripStandIns';
import { WidgetStandIns } from './WidgetStandIns';

export function SurfaceSection({ services }: { services: FakeServices }) {
  const { carDisplay, clock, surfacePublisher } = services;
  const now = useSyncExternalStore(clock.subscribeToTicks, clock.getTime);
  const isCarConnected = useStore(carDisplay.store, state => state.isConnected);
  const { snapshot, isWatchActive, watchHaptics } = useStore(
    surfacePublisher.store,
  );
  return (
    <section className="surfaces">
      <h2>Other surfaces</h2>
      <p className="panel-note">
        Stand-ins that draw what each surface receives, not device screenshots.
      </p>
      <div className="stand-ins">
        {snapshot && (
          <>
            <WidgetStandIns snapshot={snapshot} now={now} />
            <TripStandIns
              snapshot={snapshot}
              now={now}
              onEndTrip={() => surfacePublisher.pressEndTrip()}
            />
          </>
        )}
      </div>
      <Checkbox
        label="Watch app active"
        isChecked={isWatchActive}
        onChange={surfacePublisher.setWatchActive}
      />
      <p className="panel-note">
        Watch haptics played:{' '}
        {watchHaptics.map(haptic => haptic.level).join(', ') || 'none'}
      </p>
      <Checkbox
        label="Car connected"
        isChecked={isCarConnected}
        onChange={carDisplay.setConnected}
      />
      <CarStandIn carDisplay={carDisplay} />
    </section>
  );
}

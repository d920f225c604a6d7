import { type EpochMs, MINUTE_MS } from '../../../../src/domain/time/units';
import type { SurfaceSnapshot } from '../../../../src/services/surfaces/SurfaceSnapshot';
import { joinDetails } from '../../../../src/shared/format/createFormatter';
import { levelColors } from '../../../../src/shared/theme';
import { HazardIcon, StandIn, Strip } from './parts';

interface TripStandInsProps {
  snapshot: SurfaceSnapshot;
  now: EpochMs;
  onEndTrip(): void;
}

export function TripStandIns({ snapshot, now, onEndTrip }: TripStandInsProps) {
  const { texts } = snapshot;
  const trip =
    snapshot.trip && now < snapshot.trip.staleAt ? snapshot.trip : null;
  const message = !trip && (
    <small>{snapshot.trip ? texts.stale : texts.noTrip}</small>
  );
  const notice = trip?.noticeText && <small>{trip.noticeText}</small>;
  const endButton = snapshot.trip && (
    <button className="end-trip" onClick={onEndTrip}>
      {texts.endTrip}
    </button>
  );
  const countdown =
    trip?.hazardAt &&
    `${Math.max(1, Math.round((trip.hazardAt - now) / MINUTE_MS))} min`;
  return (
    <>
      <StandIn name="Live activity" className="live-activity">
        {trip && (
          <>
            <div className="stand-in-row">
              <HazardIcon {...trip} />
              <p>
                <b>{trip.headline}</b>
                <small>{trip.detailText}</small>
              </p>
              <div className="arrival">
                <b>{trip.arrivalText}</b>
                <small>{texts.arrive}</small>
              </div>
            </div>
            <Strip strip={trip.strip} />
          </>
        )}
        {message}
        {notice}
        {endButton}
      </StandIn>
      <StandIn name="Watch" className="watch">
        {trip && (
          <div>
            <HazardIcon {...trip} />
            <b>{countdown ? trip.title : trip.headline}</b>
            <strong style={{ color: levelColors[trip.level].text }}>
              {countdown ?? trip.temperatureText}
            </strong>
            <small>
              {countdown
                ? joinDetails(trip.distanceText, trip.temperatureText)
                : trip.detailText}
            </small>
          </div>
        )}
        {message}
        {notice}
        {endButton}
      </StandIn>
    </>
  );
}

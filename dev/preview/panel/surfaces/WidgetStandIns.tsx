import { uniq } from 'es-toolkit';
import type { EpochMs } from '../../../../src/domain/time/units';
import type { SurfaceSnapshot } from '../../../../src/services/surfaces/SurfaceSnapshot';
import { LevelBadge } from '../../../../src/shared/components/LevelBadge';
import { joinDetails } from '../../../../src/shared/format/createFormatter';
import { HazardIcon, StandIn, Strip } from './parts';

interface WidgetStandInsProps {
  snapshot: SurfaceSnapshot;
  now: EpochMs;
}

/** Both show the default route. */
export function WidgetStandIns({ snapshot, now }: WidgetStandInsProps) {
  const { routes, texts } = snapshot;
  const route = routes.at(0);
  const entry =
    route && now < route.expiresAt
      ? route.entries.findLast(({ startsAt }) => startsAt <= now)
      : undefined;
  const message = <small>{route ? texts.expired : texts.noRoutes}</small>;
  const title = <b>{route?.name ?? 'Milecast'}</b>;
  return (
    <>
      <StandIn name="Home screen widget" className="widget">
        <div className="stand-in-row">
          <p>
            {title}
            {entry ? (
              <small>
                {joinDetails(entry.departureText, entry.temperatureText)}
              </small>
            ) : (
              message
            )}
          </p>
          {entry && <LevelBadge level={entry.level} text={entry.levelText} />}
        </div>
        {entry && (
          <>
            <div className="stand-in-row">
              <HazardIcon {...entry} />
              <p>{entry.headline}</p>
            </div>
            <Strip strip={entry.strip} />
            <small>{joinDetails(entry.noticeText, entry.updatedText)}</small>
          </>
        )}
      </StandIn>
      <StandIn name="Lock screen widget" className="lock-widget">
        <p>
          {title}
          {entry ? (
            <>
              {joinDetails(...uniq([entry.levelText, entry.shortHeadline]))}
              <small>{entry.noticeText ?? entry.departureText}</small>
              <small>{entry.updatedText}</small>
            </>
          ) : (
            message
          )}
        </p>
      </StandIn>
    </>
  );
}

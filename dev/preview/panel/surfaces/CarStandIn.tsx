import { useStore } from 'zustand';
import { Icon } from '../../../../src/shared/components/Icon';
import { colors, levelColors } from '../../../../src/shared/theme';
import type { FakeServices } from '../../../fakes/createFakeServices';
import { HazardIcon, StandIn } from './parts';

/** An 800 × 480 pixel display at a scale of 1.5. */
const MAP_SIZE = { width: 534, height: 320 };

export function CarStandIn({ carDisplay }: Pick<FakeServices, 'carDisplay'>) {
  const { content, handlers, isConnected } = useStore(carDisplay.store);
  if (!isConnected || !content || !handlers) {
    return null;
  }
  const { level, labels, isRadarOn } = content;
  return (
    <StandIn name="Car display" className="car">
      <handlers.MapComponent {...MAP_SIZE} />
      <div
        className="stand-in-row car-card"
        style={{ borderColor: levelColors[level].solid }}
      >
        {content.trip && <HazardIcon {...content} />}
        <p>
          <b>{content.headline}</b>
          <small>{content.detailText}</small>
        </p>
      </div>
      <div className="stand-in-row car-buttons">
        <button
          aria-label={labels.radar}
          aria-pressed={isRadarOn}
          onClick={carDisplay.pressRadar}
        >
          <Icon
            name="radar"
            color={isRadarOn ? colors.accent : colors.textSecondary}
          />
        </button>
        {content.trip && (
          <button
            className="end-trip"
            onClick={() => carDisplay.pressEndTrip()}
          >
            {labels.endTrip}
          </button>
        )}
      </div>
    </StandIn>
  );
}

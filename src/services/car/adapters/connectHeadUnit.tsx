import {
  Flag,
  MapTemplate,
  type MapHeaderActions,
  type MessageManeuver,
  type TextButton,
  type TripPoint,
} from '@iternio/react-native-auto-play';
import { Mutex, noop } from 'es-toolkit';
import { colors } from '../../../shared/theme';
import type { CarContent, CarHandlers } from '../CarDisplay';
import { CarMapRoot } from './CarMapRoot';
import {
  buildDestination,
  buildHazardCard,
  buildRadarImage,
  buildTripConfig,
} from './carTemplates';
import { skipRepeats } from './skipRepeats';

type Status = Pick<CarContent, 'headline' | 'detailText'>;
type StatusButton = TextButton & { flags: Flag };

interface Header {
  /** Undefined while the hazard card shows these texts. */
  status: Status | undefined;
  endTrip: { tripId: string; label: string } | undefined;
}

export interface CarScreen {
  showContent(content: CarContent): void;
}

/** A map template has no text outside a navigation session, so buttons carry it. */
function buildStatusButtons({
  headline,
  detailText,
}: Status): [StatusButton] | [StatusButton, StatusButton] {
  const buildButton = (title: string): StatusButton => ({
    type: 'text',
    title,
    flags: Flag.Persistent,
    onPress: noop,
  });
  return detailText === ''
    ? [buildButton(headline)]
    : [buildButton(headline), buildButton(detailText)];
}

function buildHeaderActions(
  { status, endTrip }: Header,
  handlers: CarHandlers,
): MapHeaderActions<MapTemplate> {
  const statusButtons = status && buildStatusButtons(status);
  const tripButtons: [TextButton] | undefined = endTrip && [
    {
      type: 'text',
      title: endTrip.label,
      onPress: () => handlers.onEndTrip(endTrip.tripId),
    },
  ];
  return {
    android:
      statusButtons && tripButtons
        ? [...statusButtons, ...tripButtons]
        : statusButtons ?? tripButtons,
    ios: {
      leadingNavigationBarButtons: statusButtons,
      trailingNavigationBarButtons: tripButtons,
    },
  };
}

/** Shows the map template on a head unit that has just connected. */
export function connectHeadUnit(handlers: CarHandlers): CarScreen {
  let content: CarContent | null = null;
  let isTemplateShown = false;
  const mutex = new Mutex();
  /** The trip that has the car's navigation session. */
  let navigatingTripId: string | null = null;
  /** The trip that lost the session to another navigation app. */
  let preemptedTripId: string | null = null;

  const template = new MapTemplate({
    component: () => <CarMapRoot MapComponent={handlers.MapComponent} />,
    defaultGuidanceBackgroundColor: colors.panel,
    // Another app took over guidance. The trip and its warnings continue.
    onStopNavigation() {
      preemptedTripId = navigatingTripId ?? preemptedTripId;
      updateTemplate();
    },
  });

  const showHeader = skipRepeats((header: Header) =>
    template.setHeaderActions(buildHeaderActions(header, handlers)),
  );
  const showRadarButton = skipRepeats((isRadarOn: boolean) =>
    template.setMapButtons([
      {
        type: 'custom',
        image: buildRadarImage(isRadarOn),
        onPress: () => handlers.onToggleRadar(),
      },
    ]),
  );
  // `tripId` makes each navigation session receive its own first update.
  const showCard = skipRepeats(
    ({ card }: { tripId: string; card: MessageManeuver }) =>
      template.updateManeuvers(card),
  );
  const showEstimates = skipRepeats(
    ({ destination }: { tripId: string; destination: TripPoint }) =>
      template.updateTravelEstimates([destination]),
  );

  function updateNavigation(current: CarContent) {
    const { trip, usesMiles } = current;
    if (trip === null || trip.tripId === preemptedTripId) {
      if (navigatingTripId !== null) {
        navigatingTripId = null;
        template.stopNavigation();
      }
      return;
    }
    const { tripId } = trip;
    if (navigatingTripId !== tripId) {
      navigatingTripId = tripId;
      template.startNavigation(buildTripConfig(trip, usesMiles));
    }
    showEstimates({ tripId, destination: buildDestination(trip, usesMiles) });
    showCard({ tripId, card: buildHazardCard(current) });
  }

  async function applyContent(current: CarContent) {
    const { trip, headline, detailText, labels, isRadarOn } = current;
    updateNavigation(current);
    await showRadarButton(isRadarOn);
    await showHeader({
      status: navigatingTripId === null ? { headline, detailText } : undefined,
      endTrip: trip
        ? { tripId: trip.tripId, label: labels.endTrip }
        : undefined,
    });
  }

  /**
   * On Android each call replaces the whole template from its own thread, so
   * one of two concurrent calls can be lost.
   */
  async function updateTemplate() {
    await mutex.acquire();
    try {
      if (content !== null && isTemplateShown) {
        await applyContent(content);
      }
    } finally {
      mutex.release();
    }
  }

  template.setRootTemplate().then(() => {
    // On Android the library keeps the previous connection's card and estimates.
    template.stopNavigation();
    isTemplateShown = true;
    updateTemplate();
  });

  return {
    showContent(nextContent) {
      content = nextContent;
      updateTemplate();
    },
  };
}

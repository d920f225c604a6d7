import {
  CarPlayDashboard,
  type CarPlayDashboardButton,
} from '@iternio/react-native-auto-play';
import { noop } from 'es-toolkit';
import { levelColors } from '../../../shared/theme';
import { getCodePoint } from '../../surfaces/adapters/surfaceGlyphs';
import type { CarContent, CarHandlers } from '../CarDisplay';
import { buildHazardImage, buildRadarImage } from './carTemplates';
import type { CarScreen } from './connectHeadUnit';
import { skipRepeats } from './skipRepeats';

type DashboardContent = Omit<CarContent, 'trip'> & { tripId: string | null };

/** CarPlay shows at most two buttons, and hides a dashboard that has none. */
function buildButtons(
  content: DashboardContent,
  handlers: CarHandlers,
): CarPlayDashboardButton[] {
  const { tripId, labels } = content;
  const statusButton: CarPlayDashboardButton = {
    titleVariants: [content.headline],
    subtitleVariants: [content.detailText],
    image: buildHazardImage(content),
    launchHeadUnitScene: true,
    onPress: noop,
  };
  const actionButton: CarPlayDashboardButton =
    tripId === null
      ? {
          titleVariants: [labels.radar],
          subtitleVariants: [],
          image: buildRadarImage(content.isRadarOn),
          onPress: () => handlers.onToggleRadar(),
        }
      : {
          titleVariants: [labels.endTrip],
          subtitleVariants: [],
          image: {
            type: 'glyph',
            codepoint: getCodePoint('close'),
            color: levelColors.danger.solid,
          },
          onPress: () => handlers.onEndTrip(tripId),
        };
  return [statusButton, actionButton];
}

/** Fills a CarPlay dashboard that has just connected. */
export function connectDashboard(handlers: CarHandlers): CarScreen {
  const showButtons = skipRepeats((content: DashboardContent) =>
    CarPlayDashboard.setButtons(buildButtons(content, handlers)),
  );
  return {
    showContent: ({ trip, ...content }) =>
      showButtons({ ...content, tripId: trip?.tripId ?? null }),
  };
}

import {
  CarPlayDashboard,
  HybridAutoPlay,
  setIconFont,
} from '@iternio/react-native-auto-play';
import { Platform } from 'react-native';
import { ICON_FONT_NAME } from '../../surfaces/adapters/surfaceGlyphs';
import type { CarContent, CarDisplay, CarHandlers } from '../CarDisplay';
import { CarMapRoot } from './CarMapRoot';
import { connectDashboard } from './connectDashboard';
import { connectHeadUnit, type CarScreen } from './connectHeadUnit';

type CarScene = Pick<typeof HybridAutoPlay, 'addListener'>;

export function isCarConnected(): boolean {
  return HybridAutoPlay.isConnected();
}

export function createAutoPlayDisplay(): CarDisplay {
  /** The head unit and the CarPlay dashboard connect independently. */
  const screens = new Map<CarScene, CarScreen>();
  let latestContent: CarContent | null = null;

  function watchScene(
    scene: CarScene,
    connectScreen: (handlers: CarHandlers) => CarScreen,
    handlers: CarHandlers,
  ) {
    // This also fires for a car that connected before JavaScript started.
    scene.addListener('didConnect', () => {
      const screen = connectScreen(handlers);
      screens.set(scene, screen);
      if (latestContent) {
        screen.showContent(latestContent);
      }
      handlers.onConnectionChange(true);
    });
    scene.addListener('didDisconnect', () => {
      screens.delete(scene);
      handlers.onConnectionChange(screens.size > 0);
    });
  }

  return {
    registerHandlers(handlers) {
      setIconFont(ICON_FONT_NAME);
      watchScene(HybridAutoPlay, connectHeadUnit, handlers);
      if (Platform.OS === 'ios') {
        CarPlayDashboard.setComponent(() => (
          <CarMapRoot MapComponent={handlers.MapComponent} />
        ));
        watchScene(CarPlayDashboard, connectDashboard, handlers);
      }
    },

    showContent(content) {
      latestContent = content;
      screens.forEach(screen => screen.showContent(content));
    },
  };
}

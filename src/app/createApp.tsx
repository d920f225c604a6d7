import {
  createNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { type ComponentType, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createI18n } from '../i18n/createTranslator';
import type { Services } from '../services/Services';
import type { RootStackParams } from '../shared/navigation';
import { colors } from '../shared/theme';
import { createStores, type Stores } from '../store/createStores';
import { loadStoredData } from '../store/storedData';
import { StoresProvider } from '../store/StoresProvider';
import { AppNavigator } from './AppNavigator';
import { connectSurfaces } from './connectSurfaces';
import { NoticeToasts } from './NoticeToasts';
import { RecoveryBoundary } from './RecoveryBoundary';

export interface MilecastApp {
  App: ComponentType;
  stores: Stores;
  navigation: NavigationContainerRefWithCurrent<RootStackParams>;
  /** Resolves when stored data is loaded. */
  whenReady: Promise<void>;
}

/** Starts the stores at once: a trip and the other surfaces run without `App` being mounted. */
export function createApp(services: Services): MilecastApp {
  const i18n = createI18n();
  const stores = createStores(services, i18n.t);
  const navigation = createNavigationContainerRef<RootStackParams>();
  const whenReady = loadStoredData(stores);
  connectSurfaces(stores, whenReady);

  function App() {
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
      whenReady.then(() => setIsReady(true));
    }, []);

    return (
      <GestureHandlerRootView style={styles.root}>
        <StatusBar barStyle="light-content" />
        <SafeAreaProvider>
          <I18nextProvider i18n={i18n}>
            <StoresProvider value={stores}>
              <RecoveryBoundary>
                {isReady && <AppNavigator navigation={navigation} />}
              </RecoveryBoundary>
              <NoticeToasts />
            </StoresProvider>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { App, stores, navigation, whenReady };
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

import { useState } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertBanners } from '../../../shared/components/AlertBanners';
import { BottomPanel } from '../../../shared/components/BottomPanel';
import { usePlannedForecast } from '../../../shared/hooks/usePlannedForecast';
import { useRouteRefresh } from '../../../shared/hooks/useRouteRefresh';
import { colors, spacing } from '../../../shared/theme';
import { useIsCompact } from '../hooks/useIsCompact';
import { useSavedRoute } from '../hooks/useSavedRoute';
import { useSelection } from '../hooks/useSelection';
import { useSheetState } from '../hooks/useSheetState';
import { BubbleSheet } from './detail/BubbleSheet';
import { HideableLayer } from './HideableLayer';
import { LeaveGuard } from './LeaveGuard';
import { PlannerMap } from './PlannerMap';
import { RoutingPanel } from './RoutingPanel';
import { type EndpointQuery, EndpointSearch } from './search/EndpointSearch';
import { ForecastSheet } from './sheet/ForecastSheet';

/** The heights of the panels until they are measured. */
const INITIAL_TOP_HEIGHT = 140;
const INITIAL_PANEL_HEIGHT = 200;
const DETAIL_HEIGHT = 424;
const MAX_DETAIL_HEIGHT_RATIO = 0.56;

/** The plan on the map, with the search card above it and one panel below it. */
export function PlannerView() {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isCompact = useIsCompact();
  const { route, weather, forecast } = usePlannedForecast();
  const { savedRoute, hasUnsavedChanges } = useSavedRoute();
  useRouteRefresh(savedRoute);
  const { selection, selectBubble, selectHazard, clearSelection } =
    useSelection(route);
  const [query, setQuery] = useState<EndpointQuery | null>(null);
  const sheet = useSheetState();
  const [topHeight, setTopHeight] = useState(INITIAL_TOP_HEIGHT);
  const [panelHeight, setPanelHeight] = useState(INITIAL_PANEL_HEIGHT);
  const sheetHeight =
    sheet.heights[sheet.position === 'summary' ? 'summary' : 'controls'];
  const detailHeight = Math.min(
    DETAIL_HEIGHT + insets.bottom,
    windowHeight * MAX_DETAIL_HEIGHT_RATIO,
  );
  const readyHeight = selection ? detailHeight : sheetHeight;
  const hidesSearch = isCompact && selection !== null;

  function getCloseLayer(): (() => void) | null {
    if (query) {
      return () => setQuery(null);
    }
    if (selection) {
      return clearSelection;
    }
    return sheet.position === 'expanded' && route
      ? () => sheet.setPosition('controls')
      : null;
  }

  function renderPanel() {
    if (!route || !weather || !forecast) {
      return (
        <View
          style={styles.panel}
          onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
        >
          <BottomPanel>
            <RoutingPanel
              onEditEndpoint={endpoint => setQuery({ endpoint, text: '' })}
            />
          </BottomPanel>
        </View>
      );
    }
    return (
      <>
        <HideableLayer isHidden={selection !== null}>
          <ForecastSheet
            route={route}
            weather={weather}
            forecast={forecast}
            sheet={sheet}
            onHazardPress={selectHazard}
            onBubblePress={selectBubble}
          />
        </HideableLayer>
        {selection && (
          <BubbleSheet
            forecast={forecast}
            index={selection.bubbleIndex}
            height={detailHeight}
            onSelect={selectBubble}
            onClose={clearSelection}
          />
        )}
      </>
    );
  }

  return (
    <View style={styles.screen}>
      <View aria-hidden={query !== null} style={StyleSheet.absoluteFill}>
        <PlannerMap
          route={route}
          forecast={forecast}
          selection={selection}
          topInset={hidesSearch ? insets.top : topHeight}
          bottomInset={route ? readyHeight : panelHeight}
          onBubblePress={selectBubble}
          onMapPress={clearSelection}
        />
      </View>
      {!hidesSearch && (
        <KeyboardAvoidingView
          behavior="padding"
          enabled={query !== null}
          style={[
            { paddingTop: insets.top + spacing.xs },
            query ? styles.searching : styles.floating,
          ]}
          onLayout={event =>
            query || setTopHeight(event.nativeEvent.layout.height)
          }
        >
          <EndpointSearch query={query} onQueryChange={setQuery} />
          {forecast && !query && !selection && (
            <View style={styles.banner}>
              <AlertBanners forecast={forecast} subject="plan" />
            </View>
          )}
        </KeyboardAvoidingView>
      )}
      {!query && renderPanel()}
      <LeaveGuard
        onCloseLayer={getCloseLayer()}
        changedRouteName={hasUnsavedChanges ? savedRoute?.name : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  floating: { pointerEvents: 'box-none' },
  searching: { flex: 1, backgroundColor: colors.background },
  banner: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  panel: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});

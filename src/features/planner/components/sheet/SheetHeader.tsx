import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RouteForecast } from '../../../../domain/forecast/routeForecast';
import type { RouteWeather } from '../../../../domain/forecast/routeWeather';
import type { SampledRoute } from '../../../../domain/route/types';
import { HazardStrip } from '../../../../shared/components/HazardStrip';
import { SHEET_HANDLE_HEIGHT } from '../../../../shared/components/Sheet';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { useNow } from '../../../../shared/hooks/useNow';
import { spacing } from '../../../../shared/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { SheetState } from '../../hooks/useSheetState';
import { DepartureDial } from '../dial/DepartureDial';
import { DepartureText } from '../dial/DepartureText';
import { ForecastNotices } from './ForecastNotices';
import { ProActions } from './ProActions';
import { RouteActions } from './RouteActions';
import { RouteSummary } from './RouteSummary';

export interface SheetHeaderProps {
  route: SampledRoute;
  weather: RouteWeather;
  forecast: RouteForecast;
  sheet: SheetState;
}

/** The summary, and the controls unless the sheet is expanded. Its layout sets the two lower snap points. */
export function SheetHeader({
  route,
  weather,
  forecast,
  sheet,
}: SheetHeaderProps) {
  const format = useFormatter();
  const now = useNow();
  const isCompact = useIsCompact();
  const bottomSpace = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const { position, setPosition, setHeight } = sheet;
  const isExpanded = position === 'expanded';
  const spacingStyle = !isCompact && styles.spaced;
  const getSheetHeight = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    SHEET_HANDLE_HEIGHT + Math.round(layout.height) + bottomSpace;

  return (
    <>
      <View
        style={[spacingStyle, !isExpanded && { marginBottom: bottomSpace }]}
        onLayout={event => {
          if (!isExpanded) {
            setHeight('controls', getSheetHeight(event));
          }
        }}
      >
        <View
          style={spacingStyle}
          onLayout={event => setHeight('summary', getSheetHeight(event))}
        >
          <RouteSummary
            route={route}
            forecast={forecast}
            isExpanded={isExpanded}
            onToggle={() => setPosition(isExpanded ? 'controls' : 'expanded')}
          />
          <View style={styles.strip}>
            <HazardStrip strip={forecast.strip} />
          </View>
          <ForecastNotices
            summary={forecast.summary}
            ignoresVehicleLimits={route.path.ignoresVehicleLimits}
          />
        </View>
        {isExpanded ? (
          <DepartureText
            timeText={format.formatDayAndTime(
              forecast.departure,
              route.itinerary.origin,
              now,
            )}
          />
        ) : (
          <>
            <DepartureDial origin={route.itinerary.origin} weather={weather} />
            {!isCompact && <ProActions />}
            <RouteActions route={route} weather={weather} />
          </>
        )}
      </View>
      {isCompact && <ProActions />}
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: spacing.xs },
  strip: { marginTop: spacing.sm, marginBottom: spacing.xs },
});

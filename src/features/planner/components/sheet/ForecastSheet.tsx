import {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Bubble } from '../../../../domain/forecast/bubbles';
import type { RouteForecast } from '../../../../domain/forecast/routeForecast';
import type { RouteWeather } from '../../../../domain/forecast/routeWeather';
import {
  type Hazard,
  type HazardRow,
  listHazardRows,
} from '../../../../domain/hazard/hazards';
import type { SampledRoute } from '../../../../domain/route/types';
import { AlertStatusRow } from '../../../../shared/components/AlertStatusRow';
import { AppText } from '../../../../shared/components/AppText';
import { HazardStrip } from '../../../../shared/components/HazardStrip';
import { SectionLabel } from '../../../../shared/components/SectionLabel';
import {
  Sheet,
  SHEET_HANDLE_HEIGHT,
} from '../../../../shared/components/Sheet';
import { colors, sizes, spacing } from '../../../../shared/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { DepartureDial } from '../dial/DepartureDial';
import { ForecastNotices } from './ForecastNotices';
import { HazardListRow } from './HazardListRow';
import { ProActions } from './ProActions';
import { RouteActions } from './RouteActions';
import { RouteSummary } from './RouteSummary';
import { TimelineRow } from './TimelineRow';

/** The sheet follows only vertical drags, which leaves horizontal ones to the dial. */
const VERTICAL_DRAG_OFFSETS: [number, number] = [-10, 10];
const INITIAL_ROW_COUNT = 16;
/** In screen heights. Each dial step renders every mounted row again. */
const RENDER_WINDOW_SIZE = 5;

type Row = HazardRow | 'timelineHeading' | Bubble;

function getRowKey(row: Row, index: number): string {
  if (row === 'timelineHeading') {
    return row;
  }
  return 'hazard' in row ? `hazard-${index}` : `bubble-${row.index}`;
}

interface ForecastSheetProps {
  route: SampledRoute;
  weather: RouteWeather;
  forecast: RouteForecast;
  isExpanded: boolean;
  collapsedHeight: number;
  onExpandedChange(isExpanded: boolean): void;
  /** Reports the height that the summary, the dial and the actions need. */
  onCollapsedHeightChange(height: number): void;
  onHazardPress(hazard: Hazard): void;
  onBubblePress(index: number): void;
}

export function ForecastSheet({
  route,
  weather,
  forecast,
  isExpanded,
  collapsedHeight,
  onExpandedChange,
  onCollapsedHeightChange,
  onHazardPress,
  onBubblePress,
}: ForecastSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const snapPoints = useMemo(
    () => [collapsedHeight, '100%'],
    [collapsedHeight],
  );
  const { bubbles, hazards } = forecast;
  const hazardRows = listHazardRows(hazards);
  const rows: Row[] = [...hazardRows, 'timelineHeading', ...bubbles];

  useEffect(() => {
    if (!isExpanded) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isExpanded]);

  function renderRow({ item: row }: { item: Row }) {
    if (row === 'timelineHeading') {
      return (
        <View style={styles.timelineHeading}>
          <AlertStatusRow forecast={forecast} subject="plan" />
          <View style={styles.section}>
            <SectionLabel text={t('planner.timeline')} />
          </View>
        </View>
      );
    }
    return 'hazard' in row ? (
      <HazardListRow
        row={row}
        start={bubbles[0]}
        onPress={() => onHazardPress(row.hazard)}
      />
    ) : (
      <TimelineRow
        bubble={row}
        start={bubbles[0]}
        onPress={() => onBubblePress(row.index)}
      />
    );
  }

  const bottomSpace = Math.max(insets.bottom, spacing.sm);
  const header = (
    <>
      <View
        style={{
          gap: isCompact ? 0 : spacing.xs,
          marginBottom: isExpanded ? spacing.sm : bottomSpace,
        }}
        onLayout={({ nativeEvent: { layout } }) =>
          onCollapsedHeightChange(
            SHEET_HANDLE_HEIGHT + Math.round(layout.height) + bottomSpace,
          )
        }
      >
        <RouteSummary
          route={route}
          forecast={forecast}
          isExpanded={isExpanded}
          onToggle={() => onExpandedChange(!isExpanded)}
        />
        <View style={styles.strip}>
          <HazardStrip strip={forecast.strip} />
        </View>
        <ForecastNotices
          summary={forecast.summary}
          ignoresVehicleLimits={route.path.ignoresVehicleLimits}
        />
        <DepartureDial origin={route.itinerary.origin} weather={weather} />
        {!isCompact && <ProActions />}
        <RouteActions route={route} weather={weather} />
      </View>
      {isCompact && <ProActions />}
      {hazardRows.length > 0 && (
        <View style={styles.section}>
          <SectionLabel
            text={t('planner.hazardCount', { count: hazardRows.length })}
          />
        </View>
      )}
    </>
  );

  return (
    <Sheet
      index={isExpanded ? 1 : 0}
      animateOnMount={false}
      snapPoints={snapPoints}
      activeOffsetY={VERTICAL_DRAG_OFFSETS}
      onChange={index => onExpandedChange(index > 0)}
    >
      <BottomSheetFlatList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListFooterComponent={
          <AppText
            variant="footnote"
            color={colors.textSecondary}
            style={[styles.disclaimer, { marginBottom: insets.bottom }]}
          >
            {t('common.disclaimer')}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  strip: { marginTop: spacing.sm, marginBottom: spacing.xs },
  section: {
    marginTop: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderTopColor: colors.border,
    borderTopWidth: sizes.hairline,
  },
  timelineHeading: { gap: spacing.sm, paddingTop: spacing.sm },
  disclaimer: { paddingVertical: spacing.xl },
});

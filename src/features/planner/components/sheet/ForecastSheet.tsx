import {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import { memo, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Bubble } from '../../../../domain/forecast/bubbles';
import {
  type Hazard,
  type HazardRow,
  listHazardRows,
} from '../../../../domain/hazard/hazards';
import { AlertStatusRow } from '../../../../shared/components/AlertStatusRow';
import { AppText } from '../../../../shared/components/AppText';
import { SectionLabel } from '../../../../shared/components/SectionLabel';
import { Sheet } from '../../../../shared/components/Sheet';
import { colors, sizes, spacing } from '../../../../shared/theme';
import { useSettledForecast } from '../../hooks/useSettledForecast';
import { SHEET_POSITIONS } from '../../hooks/useSheetState';
import { HazardListRow } from './HazardListRow';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { TimelineRow } from './TimelineRow';

/** The sheet follows only vertical drags, which leaves horizontal ones to the dial. */
const VERTICAL_DRAG_OFFSETS: [number, number] = [-10, 10];
const INITIAL_ROW_COUNT = 16;
/** In screen heights. A new forecast renders every mounted row again. */
const RENDER_WINDOW_SIZE = 3;

type Row = HazardRow | 'timelineHeading' | Bubble;

function getRowKey(row: Row, index: number): string {
  if (row === 'timelineHeading') {
    return row;
  }
  return 'hazard' in row ? `hazard-${index}` : `bubble-${row.index}`;
}

interface ForecastSheetProps extends SheetHeaderProps {
  onHazardPress(hazard: Hazard): void;
  onBubblePress(index: number): void;
}

export const ForecastSheet = memo(
  ({ onHazardPress, onBubblePress, ...headerProps }: ForecastSheetProps) => {
    const { sheet } = headerProps;
    // The list and the dial are never visible together, so the rows skip the dial's steps.
    const forecast = useSettledForecast(headerProps.forecast);
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const listRef = useRef<BottomSheetFlatListMethods>(null);
    const { summary: summaryHeight, controls: controlsHeight } = sheet.heights;
    const snapPoints = useMemo(
      () => [summaryHeight, controlsHeight, '100%'],
      [summaryHeight, controlsHeight],
    );
    const isExpanded = sheet.position === 'expanded';
    const { bubbles, hazards } = forecast;
    const hazardRows = useMemo(() => listHazardRows(hazards), [hazards]);
    const rows: Row[] = [...hazardRows, 'timelineHeading', ...bubbles];

    useEffect(() => {
      if (!isExpanded) {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
      }
    }, [isExpanded]);

    /** `index` is -1 for a position between the snap points. */
    function handleIndexChange(index: number) {
      if (index >= 0) {
        sheet.setPosition(SHEET_POSITIONS[index]);
      }
    }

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
        <HazardListRow row={row} start={bubbles[0]} onPress={onHazardPress} />
      ) : (
        <TimelineRow bubble={row} start={bubbles[0]} onPress={onBubblePress} />
      );
    }

    const header = (
      <>
        <SheetHeader {...headerProps} />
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
        index={SHEET_POSITIONS.indexOf(sheet.position)}
        snapPoints={snapPoints}
        activeOffsetY={VERTICAL_DRAG_OFFSETS}
        onAnimate={(_fromIndex, toIndex) => handleIndexChange(toIndex)}
        onChange={handleIndexChange}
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
  },
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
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

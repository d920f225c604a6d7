import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { RoundButton } from '../../../shared/components/RoundButton';
import type { TripTexts } from '../../../shared/format/tripTexts';
import { colors, sizes, spacing, surfaces } from '../../../shared/theme';

interface CellProps {
  value: string;
  label: string;
  isCompact: boolean;
  hasDivider?: boolean;
}

function Cell({ value, label, isCompact, hasDivider }: CellProps) {
  return (
    <View accessible style={[styles.cell, hasDivider && styles.divider]}>
      <AppText
        variant={isCompact ? 'heading' : 'title'}
        style={styles.centered}
      >
        {value}
      </AppText>
      <AppText color={colors.textSecondary}>{label}</AppText>
    </View>
  );
}

interface TripPanelProps {
  texts: TripTexts;
  isLandscape: boolean;
  /** The width available to the three values, in points at a font scale of 1. */
  valuesWidth: number;
  onBack(): void;
  onEnd(): void;
  /** Absent when no stop remains. */
  onSkipStop?(): void;
}

/** The mean width of a character at the title size, in points. */
const TITLE_CHARACTER_WIDTH = 14.5;

export function TripPanel({
  texts,
  isLandscape,
  valuesWidth,
  onBack,
  onEnd,
  onSkipStop,
}: TripPanelProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { arrivalText, remainingTimeText, remainingDistanceText } = texts;
  const { length } = arrivalText + remainingTimeText + remainingDistanceText;
  const isCompact = length * TITLE_CHARACTER_WIDTH > valuesWidth;
  const buttonStyle = !isLandscape && styles.fill;
  return (
    <View
      style={[
        styles.panel,
        isLandscape && styles.landscape,
        {
          paddingRight: insets.right + spacing.lg,
          paddingBottom: Math.max(insets.bottom, spacing.md),
          paddingLeft: insets.left + spacing.lg,
        },
      ]}
    >
      <View style={[styles.cells, isLandscape && styles.fill]}>
        <Cell
          value={arrivalText}
          label={t('trip.cells.arrive')}
          isCompact={isCompact}
        />
        <Cell
          value={remainingTimeText}
          label={t('trip.cells.left')}
          isCompact={isCompact}
          hasDivider
        />
        <Cell
          value={remainingDistanceText}
          label={t('trip.cells.toGo')}
          isCompact={isCompact}
          hasDivider
        />
      </View>
      <View style={styles.buttons}>
        <RoundButton
          isLarge
          icon="chevron-left"
          label={t('trip.backToRoutes')}
          onPress={onBack}
        />
        {onSkipStop && (
          <Button
            isLarge
            variant="outlined"
            label={t('trip.skip.action')}
            onPress={onSkipStop}
            style={buttonStyle}
          />
        )}
        <Button
          isLarge
          variant="destructive"
          label={t('trip.end.action')}
          onPress={onEnd}
          style={buttonStyle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...surfaces.bottomPanel, gap: spacing.md, paddingTop: spacing.md },
  landscape: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  cells: { flexDirection: 'row' },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  divider: { borderLeftColor: colors.border, borderLeftWidth: sizes.hairline },
  centered: { textAlign: 'center' },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

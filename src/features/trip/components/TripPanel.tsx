import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { RoundButton } from '../../../shared/components/RoundButton';
import type { TripTexts } from '../../../shared/format/tripTexts';
import { colors, sizes, spacing, surfaces } from '../../../shared/theme';

/** The largest first, each with the mean width of a character in points. */
const VALUE_SIZES = [
  { variant: 'title', characterWidth: 14.5 },
  { variant: 'heading', characterWidth: 11 },
] as const;

/** The three values, in the largest type that keeps each on one line. */
function TripValues({ texts }: { texts: TripTexts }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const cells = [
    { value: texts.arrivalText, label: t('trip.cells.arrive') },
    { value: texts.remainingTimeText, label: t('trip.cells.left') },
    { value: texts.remainingDistanceText, label: t('trip.cells.toGo') },
  ];
  const characterCount = sumBy(cells, ({ value }) => value.length);
  const size = VALUE_SIZES.find(
    ({ characterWidth }) =>
      characterCount * characterWidth * fontScale <= width,
  );
  return (
    <View
      style={styles.cells}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {cells.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          style={[styles.cell, index > 0 && styles.divider]}
        >
          <AppText
            variant={size?.variant ?? 'bodyStrong'}
            style={styles.centered}
          >
            {value}
          </AppText>
          <AppText color={colors.textSecondary}>{label}</AppText>
        </View>
      ))}
    </View>
  );
}

interface TripPanelProps {
  texts: TripTexts;
  isLandscape: boolean;
  onBack(): void;
  onEnd(): void;
  /** Absent when no stop remains. */
  onSkipStop?(): void;
}

export function TripPanel({
  texts,
  isLandscape,
  onBack,
  onEnd,
  onSkipStop,
}: TripPanelProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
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
      <View style={isLandscape && styles.fill}>
        <TripValues texts={texts} />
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

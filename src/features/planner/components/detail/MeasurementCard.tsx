import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Level } from '../../../../domain/hazard/types';
import { AppText } from '../../../../shared/components/AppText';
import { joinDetails } from '../../../../shared/format/createFormatter';
import {
  colors,
  levelColors,
  spacing,
  surfaces,
} from '../../../../shared/theme';

interface MeasurementCardProps {
  name: string;
  /** Null shows "No data". */
  value: string | null;
  note: string | null;
  /** The level that this measurement causes. */
  level?: Level;
  /** A drawing beside the texts. */
  children?: ReactNode;
}

export function MeasurementCard({
  name,
  value,
  note,
  level = 'none',
  children,
}: MeasurementCardProps) {
  const { t } = useTranslation();
  const valueText = value ?? t('planner.detail.noValue');
  const levelText = level !== 'none' && t(`weather.level.${level}`);
  const { solid, text } = levelColors[level];
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(name, valueText, note, levelText)}
      style={[styles.card, levelText && { borderColor: solid }]}
    >
      {children}
      <View style={styles.texts}>
        <AppText
          variant="label"
          color={colors.textSecondary}
          style={styles.name}
        >
          {name}
        </AppText>
        <AppText
          variant={children ? 'display' : 'title'}
          color={value === null ? levelColors.unknown.text : colors.text}
        >
          {valueText}
        </AppText>
        {(note || levelText) && (
          <AppText
            variant="caption"
            color={levelText ? text : colors.textSecondary}
          >
            {joinDetails(levelText, note)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.card,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.lg,
    padding: spacing.md,
  },
  texts: { flex: 1, paddingTop: spacing.xxs },
  name: { textTransform: 'uppercase' },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { AlertOnRoute } from '../../../domain/alert/alertsOnRoute';
import { LEVEL_BY_SEVERITY } from '../../../domain/alert/effect';
import type { RouteForecast } from '../../../domain/forecast/routeForecast';
import type { SampledRoute } from '../../../domain/route/types';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import {
  colors,
  levelColors,
  opacities,
  spacing,
  surfaces,
} from '../../../shared/theme';
import { AlertAreaMap } from './AlertAreaMap';
import { AlertSummary } from './AlertSummary';
import { IssuerText } from './IssuerText';

export const PREVIEW_HEIGHT = 168;
const PREVIEW_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const EXCERPT_LINE_COUNT = 3;

interface AlertCardProps {
  entry: AlertOnRoute;
  route: SampledRoute;
  forecast: RouteForecast;
  hasPreview: boolean;
  onShowMap(): void;
}

export function AlertCard({
  entry,
  route,
  forecast,
  hasPreview,
  onShowMap,
}: AlertCardProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { alert, isInEffect } = entry;
  const borderColor = isInEffect
    ? levelColors[LEVEL_BY_SEVERITY[alert.severity]].solid
    : colors.border;

  return (
    <View style={[styles.card, { borderColor }]}>
      {/* A screen reader reads the texts one by one, and has the button below. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onShowMap}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {hasPreview && (
          <View aria-hidden style={styles.preview}>
            <AlertAreaMap
              entry={entry}
              route={route}
              forecast={forecast}
              padding={PREVIEW_PADDING}
              isInteractive={false}
            />
          </View>
        )}
        <View style={styles.body}>
          <AlertSummary entry={entry} route={route} />
          {isExpanded ? (
            <IssuerText alert={alert} />
          ) : (
            <AppText
              color={colors.textSecondary}
              numberOfLines={EXCERPT_LINE_COUNT}
            >
              {(alert.text || alert.headline).replace(/\s+/g, ' ')}
            </AppText>
          )}
        </View>
      </Pressable>
      <View style={styles.actions}>
        <Button
          variant="link"
          label={t('alerts.showOnMap')}
          onPress={onShowMap}
        />
        <Button
          variant="link"
          label={t(isExpanded ? 'alerts.showLess' : 'alerts.fullText')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, overflow: 'hidden' },
  pressed: { opacity: opacities.pressed },
  preview: { height: PREVIEW_HEIGHT, pointerEvents: 'none' },
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});

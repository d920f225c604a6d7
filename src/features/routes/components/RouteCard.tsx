import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Route } from '../../../domain/route/types';
import { AppText } from '../../../shared/components/AppText';
import { HazardStrip } from '../../../shared/components/HazardStrip';
import { LevelBadge } from '../../../shared/components/LevelBadge';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { Skeleton } from '../../../shared/components/Skeleton';
import { Touchable } from '../../../shared/components/Touchable';
import {
  formatEndpoints,
  joinDetails,
} from '../../../shared/format/createFormatter';
import { useRouteCard } from '../../../shared/hooks/useRouteCard';
import {
  colors,
  sizes,
  spacing,
  surfaces,
  typography,
} from '../../../shared/theme';
import { useAppStore } from '../../../store/StoresProvider';

interface RouteCardProps {
  route: Route;
  onPress(): void;
  onDelete(): void;
}

export function RouteCard({ route, onPress, onDelete }: RouteCardProps) {
  const { t } = useTranslation();
  const isRefreshing = useAppStore('routeRefresh', state =>
    state.refreshingIds.includes(route.id),
  );
  const {
    level,
    levelText,
    strip,
    headline,
    departureText,
    notices,
    isReading,
  } = useRouteCard(route);
  const dayCount = route.tripDays.length;
  const endpoints = joinDetails(
    formatEndpoints(route),
    dayCount > 1 && t('routes.dayCount', { count: dayCount }),
  );

  return (
    <Touchable
      label={joinDetails(
        route.name,
        endpoints,
        levelText,
        headline,
        departureText,
        ...notices,
      )}
      accessibilityActions={[
        { name: 'delete', label: t('routes.delete.action') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'delete' && onDelete()
      }
      onPress={onPress}
      onLongPress={onDelete}
      style={styles.card}
    >
      <View>
        <View style={styles.row}>
          <AppText variant="heading" numberOfLines={2} style={styles.grow}>
            {route.name}
          </AppText>
          {!isReading && <LevelBadge level={level} text={levelText} />}
        </View>
        <AppText
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={1}
        >
          {endpoints}
        </AppText>
      </View>
      {isReading ? (
        <>
          <Skeleton height={sizes.strip} />
          <Skeleton height={typography.caption.lineHeight} width="50%" />
        </>
      ) : (
        <>
          <HazardStrip strip={strip} />
          <View style={styles.texts}>
            <View style={styles.wrappingRow}>
              <AppText variant="caption">{headline}</AppText>
              <AppText
                variant="caption"
                color={isRefreshing ? colors.accent : colors.textSecondary}
              >
                {isRefreshing ? t('routes.updating') : departureText}
              </AppText>
            </View>
            {notices.map(text => (
              <NoticeLine key={text} text={text} />
            ))}
          </View>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  grow: { flex: 1 },
  texts: { gap: spacing.xs },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Route } from '../../../domain/route/types';
import { AppText } from '../../../shared/components/AppText';
import { HazardStrip } from '../../../shared/components/HazardStrip';
import { Icon } from '../../../shared/components/Icon';
import { LevelBadge } from '../../../shared/components/LevelBadge';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { Skeleton } from '../../../shared/components/Skeleton';
import { Touchable } from '../../../shared/components/Touchable';
import { joinDetails } from '../../../shared/format/createFormatter';
import { describeWorstHazard } from '../../../shared/format/nextDepartureTexts';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import { useRouteCard } from '../../../shared/hooks/useRouteCard';
import { useRouteRefresh } from '../../../shared/hooks/useRouteRefresh';
import { HAZARD_ICONS } from '../../../shared/icons';
import {
  levelColors,
  sizes,
  spacing,
  surfaces,
  typography,
} from '../../../shared/theme';
import type { StandbyPalette } from '../../../shared/theme/standby';

interface NextRouteCardProps {
  route: Route;
  palette: StandbyPalette;
}

export function NextRouteCard({ route, palette }: NextRouteCardProps) {
  const format = useFormatter();
  const navigation = useNavigation();
  const now = useNow();
  const card = useRouteCard(route);
  useRouteRefresh(route);

  const { forecast, isOutOfDate, isReading } = card;
  const { level, levelText, departureText, notices } = card;
  const hazard = forecast?.summary.worstHazard;
  const headline =
    forecast && !isOutOfDate
      ? describeWorstHazard(format, forecast, now)
      : card.headline;

  return (
    <Touchable
      label={joinDetails(
        route.name,
        departureText,
        levelText,
        headline,
        ...notices,
      )}
      accessibilityHint={format.t('standby.openRouteHint')}
      onPress={() => navigation.navigate('Planner', { routeId: route.id })}
      style={[styles.card, { backgroundColor: palette.card }]}
    >
      <View style={styles.row}>
        <View style={styles.grow}>
          <AppText variant="bodyStrong" color={palette.text} numberOfLines={1}>
            {route.name}
          </AppText>
          <AppText variant="caption" color={palette.secondary}>
            {departureText}
          </AppText>
        </View>
        {!isReading && <LevelBadge level={level} text={levelText} />}
      </View>
      {isReading ? (
        <>
          <Skeleton height={typography.bodyStrong.lineHeight} width="70%" />
          <Skeleton height={sizes.strip} />
        </>
      ) : (
        <>
          <View style={styles.row}>
            {hazard && (
              <Icon
                name={HAZARD_ICONS[hazard.kind]}
                color={levelColors[hazard.level].solid}
              />
            )}
            <AppText
              variant="bodyStrong"
              color={palette.text}
              style={styles.grow}
            >
              {headline}
            </AppText>
          </View>
          <View style={{ opacity: palette.graphicOpacity }}>
            <HazardStrip strip={card.strip} />
          </View>
          {notices.length > 0 && (
            <View>
              {notices.map(text => (
                <NoticeLine key={text} text={text} />
              ))}
            </View>
          )}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
});

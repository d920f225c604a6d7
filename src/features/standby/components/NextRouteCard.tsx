import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getNextDeparture } from '../../../domain/departure/dial';
import type { Route } from '../../../domain/route/types';
import { AppText } from '../../../shared/components/AppText';
import { HazardStrip } from '../../../shared/components/HazardStrip';
import { Icon } from '../../../shared/components/Icon';
import { LevelBadge } from '../../../shared/components/LevelBadge';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { Skeleton } from '../../../shared/components/Skeleton';
import { Touchable } from '../../../shared/components/Touchable';
import { joinDetails } from '../../../shared/format/createFormatter';
import { describeNextDeparture } from '../../../shared/format/nextDepartureTexts';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useRouteRefresh } from '../../../shared/hooks/useRouteRefresh';
import { useRouteForecast } from '../../../shared/hooks/useWeather';
import {
  levelColors,
  sizes,
  spacing,
  surfaces,
  typography,
} from '../../../shared/theme';
import type { StandbyPalette } from '../../../shared/theme/standby';
import { useAppStore } from '../../../store/StoresProvider';
import { describeRouteCard, type RouteCardContent } from '../describeRouteCard';

interface RouteOutlookProps {
  content: RouteCardContent;
  palette: StandbyPalette;
}

function RouteOutlook({ content, palette }: RouteOutlookProps) {
  return (
    <>
      <View style={styles.row}>
        <Icon name={content.icon} color={levelColors[content.level].solid} />
        <AppText variant="heading" color={palette.text} style={styles.grow}>
          {content.headline}
        </AppText>
      </View>
      <View style={{ opacity: palette.graphicOpacity }}>
        <HazardStrip strip={content.strip} />
      </View>
      {content.notices.length > 0 && (
        <View style={styles.notices}>
          {content.notices.map(text => (
            <NoticeLine key={text} text={text} color={palette.secondary} />
          ))}
        </View>
      )}
    </>
  );
}

interface NextRouteCardProps {
  route: Route;
  palette: StandbyPalette;
}

export function NextRouteCard({ route, palette }: NextRouteCardProps) {
  const format = useFormatter();
  const navigation = useNavigation();
  const device = useAppStore('device', state => state);
  const saved = useAppStore('routes', state => state.savedForecasts[route.id]);
  useRouteRefresh(route);
  const forecast = useRouteForecast(
    saved?.weather ?? null,
    getNextDeparture(route, device.currentMinute),
  );
  const content = forecast && describeRouteCard(format, forecast, device);
  const departure = describeNextDeparture(format, route, device.currentMinute);
  const missingText = saved === null && format.t('standby.noForecast');

  return (
    <Touchable
      label={joinDetails(
        route.name,
        departure,
        missingText,
        content?.levelText,
        content?.headline,
        ...(content?.notices ?? []),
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
            {departure}
          </AppText>
        </View>
        {content && (
          <LevelBadge level={content.level} text={content.levelText} />
        )}
      </View>
      {content && <RouteOutlook content={content} palette={palette} />}
      {missingText && <NoticeLine text={missingText} />}
      {saved === undefined && (
        <>
          <Skeleton height={typography.heading.lineHeight} width="70%" />
          <Skeleton height={sizes.strip} />
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
  notices: { gap: spacing.xs },
});

import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { findNextRoute } from '../../../domain/departure/findNextRoute';
import { AppText } from '../../../shared/components/AppText';
import { RoundButton } from '../../../shared/components/RoundButton';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useIsScreenActive } from '../../../shared/hooks/useIsScreenActive';
import { useNow } from '../../../shared/hooks/useNow';
import { useWakeLock } from '../../../shared/hooks/useWakeLock';
import type { ScreenProps } from '../../../shared/navigation';
import { colors, sizes, spacing } from '../../../shared/theme';
import { standbyPalettes } from '../../../shared/theme/standby';
import { useAppStore } from '../../../store/StoresProvider';
import { LocalWeatherPanel } from '../components/LocalWeatherPanel';
import { NextRouteCard } from '../components/NextRouteCard';
import { StandbyClock } from '../components/StandbyClock';
import { StandbyMessage } from '../components/StandbyMessage';
import { useLocalWeather } from '../hooks/useLocalWeather';
import { isNight } from '../isNight';

/** The clock's share of the safe width. */
const CLOCK_WIDTH_RATIOS = { portrait: 0.9, landscape: 0.45 };

export function StandbyScreen({ navigation }: ScreenProps<'Standby'>) {
  const { t, deviceTimeZone } = useFormatter();
  const now = useNow();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isActive = useIsScreenActive();
  const weather = useLocalWeather();
  const route = useAppStore('routes', ({ routes }) =>
    findNextRoute(routes, now),
  );
  useWakeLock();

  const palette =
    standbyPalettes[isNight(weather, now, deviceTimeZone) ? 'night' : 'day'];
  const orientation = frame.width > frame.height ? 'landscape' : 'portrait';
  const safeWidth = frame.width - insets.left - insets.right;
  const safeMargins = {
    marginTop: insets.top,
    marginRight: insets.right,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
  };

  return (
    <View style={styles.screen}>
      {isActive && <StatusBar hidden />}
      <View style={[styles.safeArea, safeMargins]}>
        <ScrollView
          contentContainerStyle={[styles.content, styles[orientation]]}
        >
          <StandbyClock
            width={safeWidth * CLOCK_WIDTH_RATIOS[orientation]}
            palette={palette}
          />
          <View style={[styles.details, styles[`${orientation}Details`]]}>
            <LocalWeatherPanel weather={weather} palette={palette} />
            {route ? (
              <NextRouteCard route={route} palette={palette} />
            ) : (
              <StandbyMessage
                icon="map-marker-path"
                title={t('standby.noRoute.title')}
                message={t('standby.noRoute.message')}
                palette={palette}
              />
            )}
          </View>
        </ScrollView>
        <AppText
          variant="footnote"
          color={palette.secondary}
          style={styles[`${orientation}Credit`]}
        >
          {t('common.credits.forecast')}
        </AppText>
        <View style={[styles.exit, { opacity: palette.graphicOpacity }]}>
          <RoundButton
            label={t('standby.exit')}
            icon="close"
            onPress={() => navigation.goBack()}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  safeArea: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  portrait: {
    justifyContent: 'space-evenly',
    gap: spacing.lg,
    paddingTop: sizes.touchTarget,
  },
  landscape: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
    paddingLeft: 0,
  },
  details: { maxWidth: sizes.maxContentWidth },
  portraitDetails: { width: '100%', gap: spacing.xl },
  landscapeDetails: { flex: 1, gap: spacing.md },
  portraitCredit: { textAlign: 'center', paddingVertical: spacing.xs },
  landscapeCredit: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.lg,
  },
  exit: { position: 'absolute', top: spacing.md, left: spacing.lg },
});

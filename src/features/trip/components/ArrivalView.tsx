import { ScrollView, StyleSheet, View } from 'react-native';
import { getPlaceName } from '../../../domain/route/itinerary';
import { getTimeZone } from '../../../domain/time/timeZone';
import { SECOND_MS } from '../../../domain/time/units';
import type { ActiveTrip } from '../../../domain/trip/types';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { IconTile } from '../../../shared/components/IconTile';
import { Screen, screenStyles } from '../../../shared/components/Screen';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { colors, sizes, spacing, surfaces } from '../../../shared/theme';

const FLAG_TILE_SIZE = 72;

interface ArrivalViewProps {
  /** The trip's last value. */
  trip: ActiveTrip;
  onDone(): void;
}

export function ArrivalView({ trip, onDone }: ArrivalViewProps) {
  const format = useFormatter();
  const { t } = format;
  const { updatedAt, route, forecast } = trip;
  const { destination } = route.itinerary;
  const { tempC } = forecast.bubbles[forecast.bubbles.length - 1];
  const facts = [
    {
      label: t('trip.arrived.time'),
      value: format.formatClockTime(updatedAt, getTimeZone(destination)),
    },
    {
      label: t('trip.arrived.duration'),
      value: format.formatDuration(
        (updatedAt - trip.trip.startedAt) / SECOND_MS,
      ),
    },
    {
      label: t('trip.arrived.temperature'),
      value:
        tempC === null
          ? t('weather.level.unknown')
          : format.formatTemperatureWithUnit(tempC),
    },
  ];
  return (
    <Screen
      header={null}
      footer={
        <Button label={t('trip.arrived.action')} onPress={onDone} isLarge />
      }
    >
      <ScrollView
        focusable
        contentContainerStyle={[screenStyles.content, styles.content]}
      >
        <IconTile icon="flag-checkered" size={FLAG_TILE_SIZE} />
        <View style={styles.titles}>
          <AppText role="heading" variant="display" style={styles.centered}>
            {t('trip.arrived.title')}
          </AppText>
          <AppText
            variant="heading"
            color={colors.accent}
            style={styles.centered}
          >
            {getPlaceName(destination.label)}
          </AppText>
        </View>
        <View style={styles.card}>
          {facts.map(({ label, value }) => (
            <View key={label} accessible style={styles.fact}>
              <AppText color={colors.textSecondary}>{label}</AppText>
              <AppText variant="heading">{value}</AppText>
            </View>
          ))}
        </View>
        <AppText color={colors.textSecondary} style={styles.centered}>
          {t('trip.arrived.message')}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  titles: { gap: spacing.xs },
  centered: { textAlign: 'center' },
  card: {
    ...surfaces.card,
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    padding: spacing.lg,
  },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

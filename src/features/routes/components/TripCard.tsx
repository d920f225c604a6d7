import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getPlaceName } from '../../../domain/route/itinerary';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { Touchable } from '../../../shared/components/Touchable';
import { joinDetails } from '../../../shared/format/createFormatter';
import { describeTrip } from '../../../shared/format/tripTexts';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { colors, levelColors, spacing, surfaces } from '../../../shared/theme';
import { useAppStore } from '../../../store/StoresProvider';

/** The trip in progress. Pressing it returns to Trip. */
export function TripCard() {
  const format = useFormatter();
  const navigation = useNavigation();
  const trip = useAppStore('trip', state => state.activeTrip);
  if (!trip) {
    return null;
  }
  const { level, levelText, headline, arrivalText, noticeText } = describeTrip(
    format,
    trip,
  );
  const title = format.t('routes.tripInProgress');
  const destinationText = format.t('routes.tripArrival', {
    time: arrivalText,
    place: getPlaceName(trip.route.itinerary.destination.label),
  });
  return (
    <Touchable
      label={joinDetails(
        title,
        headline,
        levelText,
        destinationText,
        noticeText,
      )}
      onPress={() => navigation.navigate('Trip')}
      style={styles.card}
    >
      <IconTile
        icon="navigation"
        color={colors.onAccent}
        backgroundColor={colors.accent}
      />
      <View style={styles.texts}>
        <AppText variant="captionStrong" color={colors.accent}>
          {title}
        </AppText>
        <AppText variant="heading">{headline}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {levelText && (
            <AppText variant="captionStrong" color={levelColors[level].text}>
              {`${levelText} · `}
            </AppText>
          )}
          {destinationText}
        </AppText>
        {noticeText && <NoticeLine text={noticeText} />}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.card,
    ...surfaces.selectedCard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: { flex: 1 },
});

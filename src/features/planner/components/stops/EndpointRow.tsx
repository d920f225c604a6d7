import { StyleSheet, View } from 'react-native';
import { getPlaceName } from '../../../../domain/route/itinerary';
import type { Place } from '../../../../domain/route/types';
import { AppText } from '../../../../shared/components/AppText';
import { Icon } from '../../../../shared/components/Icon';
import type { IconName } from '../../../../shared/icons';
import { colors, sizes, spacing } from '../../../../shared/theme';

interface EndpointRowProps {
  place: Place;
  icon: IconName;
  detail: string;
}

/** The origin or the destination, aligned with the stop cards between them. */
export function EndpointRow({ place, icon, detail }: EndpointRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} color={colors.text} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="bodyStrong" numberOfLines={2}>
          {getPlaceName(place.label)}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + sizes.hairline,
  },
  icon: { alignItems: 'center', width: sizes.touchTarget },
  texts: { flex: 1 },
});

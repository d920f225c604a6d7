import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPlaceName } from '../../../../domain/route/itinerary';
import type { Place } from '../../../../domain/route/types';
import { AppText } from '../../../../shared/components/AppText';
import { Touchable } from '../../../../shared/components/Touchable';
import { formatEndpoints } from '../../../../shared/format/createFormatter';
import { colors, sizes, spacing } from '../../../../shared/theme';

interface EndpointSummaryProps {
  origin: Place;
  destination: Place;
  onPress(): void;
}

/** Both endpoints in the height of one field. */
export function EndpointSummary({
  origin,
  destination,
  onPress,
}: EndpointSummaryProps) {
  const { t } = useTranslation();
  const endpoints = formatEndpoints({ origin, destination });
  return (
    <Touchable
      label={t('search.changeEndpoints', { endpoints })}
      onPress={onPress}
      style={styles.summary}
    >
      <AppText
        variant="footnote"
        color={colors.textSecondary}
        numberOfLines={1}
      >
        {t('search.fromOrigin', { name: getPlaceName(origin.label) })}
      </AppText>
      <AppText variant="captionStrong" numberOfLines={1}>
        {getPlaceName(destination.label)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xxs,
    paddingLeft: spacing.xs,
  },
});

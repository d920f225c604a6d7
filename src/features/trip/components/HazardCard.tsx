import { StyleSheet, View } from 'react-native';
import type { ActiveTrip, GpsState } from '../../../domain/trip/types';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { joinDetails } from '../../../shared/format/createFormatter';
import type { TripTexts } from '../../../shared/format/tripTexts';
import { HAZARD_ICONS, type IconName } from '../../../shared/icons';
import {
  colors,
  iconSizes,
  levelColors,
  sizes,
  spacing,
  surfaces,
} from '../../../shared/theme';
import { tripTypography } from '../../../shared/theme/trip';
import { useConnectionNotice } from '../hooks/useConnectionNotice';

const GPS_ICONS: Record<Exclude<GpsState, 'ok'>, IconName> = {
  searching: 'crosshairs-question',
  lost: 'crosshairs-off',
  denied: 'map-marker-off',
};

function getIcon(trip: ActiveTrip, { icon }: TripTexts): IconName {
  if (icon === 'clear') {
    return 'check-bold';
  }
  if (icon !== 'unknown') {
    return HAZARD_ICONS[icon];
  }
  if (trip.gpsState !== 'ok') {
    return GPS_ICONS[trip.gpsState];
  }
  return trip.isOffRoute ? 'directions-fork' : 'cloud-question-outline';
}

/** A line then never breaks between a number and its unit. */
const bindUnit = (text: string) => text.replace(/(\d) /g, '$1\u00a0');

interface HazardCardProps {
  trip: ActiveTrip;
  texts: TripTexts;
  /** For a narrow column: a smaller headline, icon and padding. */
  isCompact: boolean;
}

export function HazardCard({ trip, texts, isCompact }: HazardCardProps) {
  const { level, headline, levelText, detailText } = texts;
  const noticeText = joinDetails(useConnectionNotice(trip), texts.noticeText);
  const { solid, text } = levelColors[level];

  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(headline, detailText, noticeText)}
      style={[styles.card, isCompact && styles.compact, { borderColor: solid }]}
    >
      <View style={styles.row}>
        <IconTile
          icon={getIcon(trip, texts)}
          color={colors.onAccent}
          backgroundColor={solid}
          size={isCompact ? sizes.touchTarget : sizes.drivingTouchTarget}
        />
        <View style={styles.texts}>
          <AppText
            variant="title"
            style={isCompact && tripTypography.compactHeadline}
          >
            {bindUnit(headline)}
          </AppText>
          <AppText color={colors.textSecondary}>
            {levelText !== null && (
              <AppText variant="bodyStrong" color={text}>
                {levelText}
              </AppText>
            )}
            {detailText.slice(levelText?.length)}
          </AppText>
        </View>
      </View>
      {noticeText !== '' && (
        <View style={styles.notice}>
          <Icon
            name="alert-circle-outline"
            size={iconSizes.md}
            color={levelColors.unknown.text}
          />
          <AppText color={levelColors.unknown.text} style={styles.texts}>
            {noticeText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.panel, gap: spacing.sm, padding: spacing.lg },
  compact: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopColor: colors.border,
    borderTopWidth: sizes.hairline,
  },
});

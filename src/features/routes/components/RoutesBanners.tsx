import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../shared/components/Banner';
import { spacing } from '../../../shared/theme';
import { useAppStore } from '../../../store/StoresProvider';
import { TripCard } from './TripCard';

/** The active trip, the offline state and the count of unreadable records, above the cards. */
export function RoutesBanners() {
  const { t } = useTranslation();
  const isOnline = useAppStore('device', state => state.isOnline);
  const unreadableCount = useAppStore('routes', state => state.unreadableCount);
  const hasTrip = useAppStore('trip', state => state.activeTrip !== null);
  if (isOnline && unreadableCount === 0 && !hasTrip) {
    return null;
  }
  return (
    <View style={styles.banners}>
      <TripCard />
      {!isOnline && (
        <Banner level="unknown" icon="wifi-off" text={t('routes.offline')} />
      )}
      {unreadableCount > 0 && (
        <Banner
          level="unknown"
          icon="file-alert-outline"
          text={t('routes.unreadable', { count: unreadableCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.md, marginBottom: spacing.md },
});

import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ActiveTrip } from '../../../domain/trip/types';
import { AlertBanners } from '../../../shared/components/AlertBanners';
import { MapCredits } from '../../../shared/components/map/MapCredits';
import { RouteMap } from '../../../shared/components/map/RouteMap';
import { describeTrip } from '../../../shared/format/tripTexts';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useRadarLayer } from '../../../shared/hooks/useRadarLayer';
import { useWakeLock } from '../../../shared/hooks/useWakeLock';
import { colors, sizes, spacing } from '../../../shared/theme';
import { useFollowCamera } from '../hooks/useFollowCamera';
import { useLabelledBubbles } from '../hooks/useLabelledBubbles';
import { useMapArea } from '../hooks/useMapArea';
import { HazardCard } from './HazardCard';
import { MapControls } from './MapControls';
import { StatusBanner } from './StatusBanner';
import { type TripConfirmation, TripDialogs } from './TripDialogs';
import { TripPanel } from './TripPanel';

/** Narrower than this, in points at a font scale of 1, the hazard card is compact. */
const MIN_REGULAR_WIDTH = 330;

interface DrivingViewProps {
  trip: ActiveTrip;
  onBack(): void;
  onEnd(): void;
}

export function DrivingView({ trip, onBack, onEnd }: DrivingViewProps) {
  const format = useFormatter();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  // The width of the hazard card, at a font scale of 1.
  const columnWidth =
    (isLandscape ? width / 2 : width - spacing.xxl) / fontScale;
  const [confirmation, setConfirmation] = useState<TripConfirmation | null>(
    null,
  );
  const [isRadarOn, setIsRadarOn] = useState(true);
  const mapArea = useMapArea(isLandscape);
  const follow = useFollowCamera(trip, mapArea.padding);
  const radar = useRadarLayer({ isOn: isRadarOn, center: follow.view.center });
  useWakeLock();

  const { route, forecast } = trip;
  const labelledBubbles = useLabelledBubbles(
    trip,
    follow.isFollowing ? follow.view : null,
    { mapHeight: height, roadHeight: mapArea.roadHeight },
  );
  const credits = <MapCredits weatherCredit={radar.credit} />;
  const texts = describeTrip(format, trip);

  return (
    <View style={styles.screen}>
      <RouteMap
        route={route}
        forecast={forecast}
        underlay={radar.scene}
        camera={follow.camera}
        position={trip.gpsState === 'ok' ? trip.position : null}
        labelledBubbles={labelledBubbles}
        onUserMove={follow.stopFollowing}
      />
      <View
        style={[
          styles.overlay,
          isLandscape && styles.landscape,
          {
            paddingTop: insets.top + spacing.sm,
            paddingRight: insets.right + spacing.md,
            paddingLeft: insets.left + spacing.md,
          },
        ]}
      >
        <View style={isLandscape ? styles.sideColumn : styles.topColumn}>
          <ScrollView
            bounces={false}
            persistentScrollbar
            style={!isLandscape && styles.scroll}
            contentContainerStyle={styles.stack}
          >
            <AlertBanners forecast={forecast} subject="trip" isLarge />
            <HazardCard
              trip={trip}
              texts={texts}
              isCompact={columnWidth < MIN_REGULAR_WIDTH}
            />
            <StatusBanner trip={trip} />
            {isLandscape && <View style={styles.credits}>{credits}</View>}
          </ScrollView>
        </View>
        <View style={styles.mapArea} onLayout={mapArea.onLayout}>
          <MapControls
            trip={trip}
            radarView={radar.view}
            credits={!isLandscape && credits}
            isRadarOn={isRadarOn}
            isFollowing={follow.isFollowing}
            height={mapArea.height}
            onToggleRadar={() => setIsRadarOn(!isRadarOn)}
            onRecenter={follow.startFollowing}
          />
        </View>
      </View>
      <TripPanel
        texts={texts}
        isLandscape={isLandscape}
        onBack={onBack}
        onEnd={() => setConfirmation('endTrip')}
        onSkipStop={
          trip.nextStop ? () => setConfirmation('skipStop') : undefined
        }
      />
      <TripDialogs
        trip={trip}
        confirmation={confirmation}
        onClose={() => setConfirmation(null)}
        onEnd={onEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  overlay: {
    flex: 1,
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  landscape: { flexDirection: 'row' },
  topColumn: { flexShrink: 1 },
  sideColumn: { width: '52%' },
  scroll: { flexGrow: 0 },
  stack: { flexGrow: 1, gap: spacing.sm },
  credits: { flexGrow: 1, justifyContent: 'flex-end' },
  mapArea: {
    flex: 1,
    minHeight: 2 * sizes.drivingTouchTarget + spacing.sm,
    pointerEvents: 'box-none',
  },
});

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LatLng } from '../../../domain/geo/types';
import { PRO_HISTORY_MS, thinFrames } from '../../../domain/radar/frames';
import { BottomPanel } from '../../../shared/components/BottomPanel';
import { MapCredits } from '../../../shared/components/map/MapCredits';
import { MapOverlayLayout } from '../../../shared/components/map/MapOverlayLayout';
import { RouteMap } from '../../../shared/components/map/RouteMap';
import { RoundButton } from '../../../shared/components/RoundButton';
import { formatRadarCredit } from '../../../shared/format/radarTexts';
import { usePosition } from '../../../shared/hooks/usePosition';
import { useRadarView } from '../../../shared/hooks/useRadarLayer';
import { useSubjectForecast } from '../../../shared/hooks/useSubjectForecast';
import { buildRadarScene } from '../../../shared/map/radarScene';
import { spacing } from '../../../shared/theme';
import { useAppStore } from '../../../store/StoresProvider';
import { HistoryChip } from '../components/HistoryChip';
import { PlaybackControls } from '../components/PlaybackControls';
import { RadarLegend } from '../components/RadarLegend';
import { RadarNotices } from '../components/RadarNotices';
import { RadarStatus } from '../components/RadarStatus';
import { SourceChip } from '../components/SourceChip';
import { useRadarCamera } from '../hooks/useRadarCamera';
import { useRadarPlayback } from '../hooks/useRadarPlayback';

export function RadarScreen() {
  const { t } = useTranslation();
  const isOnTrip = useAppStore('trip', state => state.activeTrip !== null);
  const { route, forecast } = useSubjectForecast(isOnTrip ? 'trip' : 'plan');
  const position = usePosition();
  const { camera, centerOnPosition, handleUserMove } = useRadarCamera(
    isOnTrip && position ? null : route,
    position,
  );

  const [center, setCenter] = useState<LatLng | null>(null);
  const view = useRadarView(center);
  const { status, source } = view;
  const isEstimated = Boolean(center && source?.isEstimatedAt?.(center));
  const [chosenHistoryMs, setChosenHistoryMs] = useState(PRO_HISTORY_MS);
  const historyMs = Math.min(chosenHistoryMs, view.historyMs);
  const frames = useMemo(
    () => thinFrames(view.frames, historyMs),
    [view.frames, historyMs],
  );
  const playback = useRadarPlayback(frames);
  const { frame } = playback;
  const radarScene = useMemo(
    () => frame && source && buildRadarScene(frames, frame, source.maxZoom),
    [frames, frame, source],
  );
  const weatherCredit = route
    ? formatRadarCredit(t, view)
    : source?.credit.text;

  return (
    <MapOverlayLayout
      map={
        <RouteMap
          route={route}
          forecast={forecast}
          underlay={radarScene}
          camera={camera}
          position={position}
          onViewportChange={viewport => setCenter(viewport.center)}
          onUserMove={handleUserMove}
        />
      }
      controls={
        <>
          <SourceChip view={view} />
          <RoundButton
            label={t('radar.showPosition')}
            icon="crosshairs-gps"
            onPress={centerOnPosition}
          />
        </>
      }
      credits={<MapCredits weatherCredit={weatherCredit} />}
    >
      <BottomPanel>
        {status !== 'ready' && (
          <RadarStatus status={status} lastFrame={frame} />
        )}
        {status === 'ready' && frame && source && center && (
          <>
            <PlaybackControls
              frames={frames}
              frame={frame}
              isEstimated={isEstimated}
              playback={playback}
            />
            <RadarNotices
              frames={view.frames}
              isEstimated={isEstimated}
              historyMs={historyMs}
            />
            <View style={styles.legendRow}>
              <RadarLegend legendColors={source.legendColors} />
              <HistoryChip
                center={center}
                historyMs={historyMs}
                onChange={setChosenHistoryMs}
              />
            </View>
          </>
        )}
      </BottomPanel>
    </MapOverlayLayout>
  );
}

const styles = StyleSheet.create({
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});

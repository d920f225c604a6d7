import { useEffect, useState } from 'react';
import {
  findLatestFrame,
  findNearestFrame,
} from '../../../domain/radar/frames';
import type { RadarFrame } from '../../../domain/radar/types';
import type { EpochMs } from '../../../domain/time/units';
import { useIsScreenActive } from '../../../shared/hooks/useIsScreenActive';

const FRAME_DURATION_MS = 600;
const LAST_FRAME_DURATION_MS = 1800;

export interface RadarPlayback {
  /** The one frame from which both the timestamp and the tiles are drawn. */
  frame: RadarFrame | null;
  isPlaying: boolean;
  togglePlayback(): void;
  /** Also pauses. */
  selectFrame(frame: RadarFrame): void;
}

export function useRadarPlayback(frames: RadarFrame[]): RadarPlayback {
  const isActive = useIsScreenActive();
  // Null follows the latest observed frame across refreshes.
  const [selectedTime, setSelectedTime] = useState<EpochMs | null>(null);
  const [isPlayRequested, setIsPlayRequested] = useState(false);

  const latestFrame = findLatestFrame(frames);
  // A long pause in the background leaves `selectedTime` before the history.
  const frame =
    selectedTime === null || selectedTime < (frames.at(0)?.time ?? 0)
      ? latestFrame
      : findNearestFrame(frames, selectedTime);
  const isPlaying = isPlayRequested && isActive && frames.length > 1;

  useEffect(() => {
    if (!isPlaying || !frame) {
      return;
    }
    const nextIndex = (frames.indexOf(frame) + 1) % frames.length;
    const timer = setTimeout(
      () => setSelectedTime(frames[nextIndex].time),
      nextIndex === 0 ? LAST_FRAME_DURATION_MS : FRAME_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isPlaying, frames, frame]);

  return {
    frame,
    isPlaying,
    togglePlayback() {
      if (!isPlaying && frame === latestFrame) {
        setSelectedTime(frames[0].time);
      }
      setIsPlayRequested(!isPlaying);
    },
    selectFrame(nextFrame) {
      setIsPlayRequested(false);
      setSelectedTime(nextFrame === latestFrame ? null : nextFrame.time);
    },
  };
}

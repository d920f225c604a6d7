import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DIAL_STEP_MS } from '../../../../domain/departure/dial';
import type { EpochMs, TimeRange } from '../../../../domain/time/units';
import { durationsMs } from '../../../../shared/theme';
import { POINTS_PER_MS } from './dialScale';

/** Points of movement that decide between moving the dial and dragging the sheet. */
const ACTIVATION_DISTANCE = 6;
const FAILURE_DISTANCE = 12;
/** A slower release, in points per second, only snaps. */
const MIN_FLING_VELOCITY = 200;
/** A fling travels as far as its release velocity would in this time. */
const FLING_PROJECTION_S = 0.25;
/** A cubic ease-out starts at three times its mean speed, which equals the release velocity. */
const FLING_DURATION_MS = 3 * FLING_PROJECTION_S * 1000;
const EASE_OUT = Easing.out(Easing.cubic);

function roundToStep(time: EpochMs): EpochMs {
  'worklet';
  return Math.round(time / DIAL_STEP_MS) * DIAL_STEP_MS;
}

interface DialGestureOptions {
  /** The needle rests here while the user is not moving the dial. */
  departure: EpochMs;
  /** The first and last dial value. */
  limits: TimeRange;
  /** The needle moved from one 15-minute step to another. Must be memoized. */
  onStep(time: EpochMs, previousTime: EpochMs): void;
  /** The ruler came to rest. Must be memoized. */
  onSettle(time: EpochMs): void;
}

/** Moves the needle on the UI thread. JavaScript receives only the steps and the result. */
export function useDialGesture({
  departure,
  limits: { start, end },
  onStep,
  onSettle,
}: DialGestureOptions) {
  const restTime = Math.min(Math.max(departure, start), end);
  const needleTime = useSharedValue(restTime);
  const isMoving = useSharedValue(false);
  const [movingTime, setMovingTime] = useState<EpochMs | null>(null);

  useEffect(() => {
    if (!isMoving.get()) {
      needleTime.set(withTiming(restTime, { duration: durationsMs.normal }));
    }
  }, [restTime, isMoving, needleTime]);

  const handleStep = useCallback(
    (time: EpochMs, previousTime: EpochMs) => {
      if (isMoving.get()) {
        setMovingTime(time);
        onStep(time, previousTime);
      }
    },
    [isMoving, onStep],
  );

  useAnimatedReaction(
    () => roundToStep(needleTime.get()),
    (time, previousTime) => {
      if (isMoving.get() && previousTime !== null && time !== previousTime) {
        scheduleOnRN(handleStep, time, previousTime);
      }
    },
  );

  // Memoized, because a new gesture copies its worklets to the UI thread again.
  const gesture = useMemo(() => {
    function handleSettle(time: EpochMs) {
      setMovingTime(null);
      onSettle(time);
    }

    return Gesture.Pan()
      .withTestId('dial')
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-FAILURE_DISTANCE, FAILURE_DISTANCE])
      .onBegin(() => {
        if (isMoving.get()) {
          cancelAnimation(needleTime);
        }
      })
      .onStart(() => isMoving.set(true))
      .onChange(({ changeX }) =>
        needleTime.set(
          clamp(needleTime.get() - changeX / POINTS_PER_MS, start, end),
        ),
      )
      .onFinalize(({ velocityX }, wasActive) => {
        if (!isMoving.get()) {
          return;
        }
        const isFling = wasActive && Math.abs(velocityX) >= MIN_FLING_VELOCITY;
        const flingMs = isFling
          ? (velocityX * FLING_PROJECTION_S) / POINTS_PER_MS
          : 0;
        const target = clamp(
          roundToStep(needleTime.get() - flingMs),
          start,
          end,
        );
        const duration = isFling ? FLING_DURATION_MS : durationsMs.fast;
        needleTime.set(
          withTiming(target, { duration, easing: EASE_OUT }, isFinished => {
            if (isFinished) {
              isMoving.set(false);
              scheduleOnRN(handleSettle, target);
            }
          }),
        );
      });
  }, [start, end, isMoving, needleTime, onSettle]);

  /** Ends a fling without settling, so that a button can set the departure. */
  function stopMovement() {
    isMoving.set(false);
    needleTime.set(withTiming(restTime, { duration: durationsMs.normal }));
    setMovingTime(null);
  }

  return { gesture, needleTime, movingTime, stopMovement };
}

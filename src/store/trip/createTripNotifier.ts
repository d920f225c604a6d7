import { maxBy } from 'es-toolkit';
import { getLevelRank } from '../../domain/hazard/levels';
import { type EpochMs, MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import type { TripFault } from '../../domain/trip/faults';
import type { ActiveTrip, HazardAhead } from '../../domain/trip/types';
import { joinDetails } from '../../shared/format/createFormatter';
import {
  describeHazardAhead,
  describeTrip,
} from '../../shared/format/tripTexts';
import type { CoreStores } from '../createCoreStores';

const STATUS_INTERVAL_MS = 10 * SECOND_MS;
const WATCHDOG_INTERVAL_MS = MINUTE_MS;
const WATCHDOG_DELAY_MS = 5 * MINUTE_MS;

function isStatusDue(shown: ActiveTrip, current: ActiveTrip): boolean {
  return (
    Math.abs(current.updatedAt - shown.updatedAt) >= STATUS_INTERVAL_MS ||
    current.gpsState !== shown.gpsState ||
    current.forecast !== shown.forecast
  );
}

/** The notifications and haptics of one trip. No method rejects. */
export function createTripNotifier(stores: CoreStores, tripId: string) {
  const { t, settings, formatter, device, notices } = stores;
  const { pushChannel, surfacePublisher, haptics } = stores.services;
  let isStopped = false;
  let hasReportedFailure = false;
  let statusTrip: ActiveTrip | null = null;
  let shownStatusText = '';
  let watchdogScheduledAt = -Infinity;

  async function reportFailure(request: Promise<void>): Promise<void> {
    try {
      await request;
    } catch {
      if (!hasReportedFailure) {
        hasReportedFailure = true;
        notices.getState().showError(t('trip.notifications.failed'));
      }
    }
  }

  const getDelivery = () =>
    settings.getState().haptics ? 'vibrating' : 'audible';

  /** Resolves with true when the watch played the haptic. */
  async function playHaptics(key: string, level: 'caution' | 'danger') {
    if (!settings.getState().haptics) {
      return false;
    }
    if (device.getState().isForeground) {
      haptics.playHaptic(level);
    }
    // An unreachable watch leaves the haptic to the notification.
    return surfacePublisher.playWatchHaptic({ key, level }).catch(() => false);
  }

  function updateStatus(activeTrip: ActiveTrip): void {
    const texts = describeTrip(formatter.getState().format, activeTrip);
    const title = texts.headline;
    const body = joinDetails(
      texts.detailText,
      t('trip.notifications.arrive', { time: texts.arrivalText }),
      texts.noticeText,
    );
    if (title + body !== shownStatusText) {
      shownStatusText = title + body;
      reportFailure(pushChannel.showTripStatus({ tripId, title, body }));
    }
  }

  function createStatusNotification(id: TripFault | 'stopped' | 'abandoned') {
    return {
      id,
      tripId,
      title: t(`trip.notifications.${id}.title`),
      body: t(`trip.notifications.${id}.body`),
      delivery: getDelivery(),
    } as const;
  }

  /** The system shows this notification only if the app stops postponing it. */
  function postponeWatchdog(now: EpochMs): void {
    reportFailure(
      pushChannel.scheduleNotification(
        createStatusNotification('stopped'),
        now + WATCHDOG_DELAY_MS,
      ),
    );
  }

  return {
    /** One notification and one haptic, named after the worst of `hazards`. */
    async announceHazards(hazards: HazardAhead[], now: EpochMs) {
      const worst = maxBy(hazards, ({ section }) =>
        getLevelRank(section.level),
      );
      if (!worst || isStopped) {
        return;
      }
      const { format } = formatter.getState();
      const { kind, level, startM } = worst.section;
      const { headline, detailText } = describeHazardAhead(format, worst, now);
      const otherLines = hazards
        .filter(hazard => hazard !== worst)
        .map(hazard => describeHazardAhead(format, hazard, now))
        .map(other =>
          t('trip.notifications.also', {
            hazard: joinDetails(other.headline, other.detailText),
          }),
        );
      const id = ['hazard', now, kind, level, Math.round(startM)].join('-');
      const isPlayedOnWatch = await playHaptics(
        id,
        level === 'danger' ? 'danger' : 'caution',
      );
      if (!isStopped) {
        await reportFailure(
          pushChannel.showNotification({
            id,
            tripId,
            title: headline,
            body: [detailText, ...otherLines].join('\n'),
            delivery: isPlayedOnWatch ? 'silent' : getDelivery(),
          }),
        );
      }
    },

    async announceFault(fault: TripFault) {
      if (!isStopped) {
        await reportFailure(
          pushChannel.showNotification(createStatusNotification(fault)),
        );
      }
    },

    /** Call it after `stopNotifying`, which removes every notification. */
    announceAbandonment: () =>
      reportFailure(
        pushChannel.showNotification({
          ...createStatusNotification('abandoned'),
          delivery: 'silent',
        }),
      ),

    /** Keeps the ongoing status and the watchdog current. It needs the location permission. */
    reportActivity(activeTrip: ActiveTrip) {
      const now = activeTrip.updatedAt;
      if (isStopped) {
        return;
      }
      if (!statusTrip || isStatusDue(statusTrip, activeTrip)) {
        statusTrip = activeTrip;
        updateStatus(activeTrip);
      }
      if (Math.abs(now - watchdogScheduledAt) >= WATCHDOG_INTERVAL_MS) {
        watchdogScheduledAt = now;
        postponeWatchdog(now);
      }
    },

    stopNotifying() {
      isStopped = true;
      return reportFailure(pushChannel.cancelAllNotifications());
    },
  };
}

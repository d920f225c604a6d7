import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDistanceM } from '../../domain/geo/measure';
import type { LatLng } from '../../domain/geo/types';
import {
  findLatestFrame,
  FREE_HISTORY_MS,
  isFrameStale,
  PRO_HISTORY_MS,
} from '../../domain/radar/frames';
import type { RadarFrame } from '../../domain/radar/types';
import { type EpochMs, MINUTE_MS } from '../../domain/time/units';
import type { RadarSource } from '../../services/radar/RadarSource';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { CoreStores } from '../createCoreStores';
import { subscribeToClockSetBack } from '../deviceStore';
import { fetchWithFailover, listCandidateSources } from './failover';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_DELAY_MS = MINUTE_MS;
/** A source's layers and nowcast vary by region, so a longer move reloads them. */
const RELOAD_DISTANCE_M = 800_000;

/** Each display has one map, and so one centre. */
type RadarDisplay = 'phone' | 'car';

export interface RadarView {
  status: 'loading' | 'ready' | 'unavailable' | 'notCovered';
  /** The source of `frames`. */
  source: RadarSource | null;
  /** Oldest first. Unless `status` is `ready`, at most the last observed frame. */
  frames: RadarFrame[];
  /** The history that `frames` were requested for. The source may hold less. */
  historyMs: number;
}

const EMPTY_VIEW: RadarView = {
  status: 'loading',
  source: null,
  frames: [],
  historyMs: FREE_HISTORY_MS,
};

interface RadarRequest {
  center: LatLng;
  historyMs: number;
  candidates: RadarSource[];
}

/** The latest request of a display. `dueAt` is infinite while it is pending. */
interface RadarLoad extends RadarRequest {
  dueAt: EpochMs;
}

export interface RadarState {
  views: Record<RadarDisplay, RadarView>;
  /**
   * Keeps `views[display]` current until the returned function is called. A
   * later call for `display` replaces the watch; a small move loads nothing.
   */
  watchRadar(display: RadarDisplay, center: LatLng): Unsubscribe;
  retryRadar(display: RadarDisplay): void;
}

export type RadarStore = StoreApi<RadarState>;

function isEquivalent(first: RadarRequest, second: RadarRequest): boolean {
  const listIds = ({ candidates }: RadarRequest) =>
    candidates.map(source => source.id);
  return (
    first.historyMs === second.historyMs &&
    isEqual(listIds(first), listIds(second)) &&
    getDistanceM(first.center, second.center) < RELOAD_DISTANCE_M
  );
}

/** Keeps the last observed frame of `view`, if its source is among `candidates`. */
function keepLastFrame(
  view: RadarView,
  status: RadarView['status'],
  candidates: RadarSource[],
): RadarView {
  const frame = findLatestFrame(view.frames);
  return frame && view.source && candidates.includes(view.source)
    ? { ...view, status, frames: [frame] }
    : { ...EMPTY_VIEW, status };
}

export function createRadarStore({
  services: { radarSources, clock },
  device,
  settings,
  notices,
  t,
}: CoreStores): RadarStore {
  const watches = new Map<RadarDisplay, { center: LatLng }>();
  const loads = new Map<RadarDisplay, RadarLoad>();
  const getView = (display: RadarDisplay) => store.getState().views[display];

  function setView(display: RadarDisplay, view: RadarView): void {
    store.setState(({ views }) => ({ views: { ...views, [display]: view } }));
  }

  /** False when the view must not stay on screen unchanged while `request` loads. */
  function isViewValid(view: RadarView, { candidates }: RadarRequest): boolean {
    const frame = findLatestFrame(view.frames);
    if (view.source && !candidates.includes(view.source)) {
      return false;
    }
    return view.status === 'ready'
      ? frame !== null && !isFrameStale(frame, clock.getTime())
      : view.status === 'unavailable';
  }

  async function loadView(display: RadarDisplay, request: RadarRequest) {
    const { center, historyMs, candidates } = request;
    const load = { ...request, dueAt: Infinity };
    const setStatus = (status: RadarView['status']) =>
      setView(display, keepLastFrame(getView(display), status, candidates));
    loads.set(display, load);
    if (candidates.length === 0 || !device.getState().isOnline) {
      setStatus(candidates.length === 0 ? 'notCovered' : 'unavailable');
      return;
    }
    if (!isViewValid(getView(display), request)) {
      setStatus('loading');
    }

    const now = clock.getTime();
    const result = await fetchWithFailover(candidates, {
      center,
      historyMs,
      now,
    });
    if (loads.get(display) !== load) {
      return;
    }
    load.dueAt =
      clock.getTime() + (result ? REFRESH_INTERVAL_MS : RETRY_DELAY_MS);
    if (!result) {
      setStatus('unavailable');
      return;
    }
    const isFallback = result.source !== candidates[0];
    if (isFallback && result.source !== getView(display).source) {
      const names = { failed: candidates[0].name, name: result.source.name };
      notices.getState().showNotice(t('radar.sourceSwitched', names));
    }
    setView(display, { ...result, status: 'ready', historyMs });
  }

  function loadIfNeeded(display: RadarDisplay): void {
    const watch = watches.get(display);
    if (!watch) {
      return;
    }
    const query = {
      center: watch.center,
      historyMs: settings.getState().isPro ? PRO_HISTORY_MS : FREE_HISTORY_MS,
    };
    const candidates = listCandidateSources(radarSources, query);
    const request = { ...query, candidates };
    const load = loads.get(display);
    if (
      !load ||
      clock.getTime() >= load.dueAt ||
      !isEquivalent(load, request)
    ) {
      loadView(display, request);
    }
  }

  const loadWatchedViews = () =>
    watches.forEach((_watch, display) => loadIfNeeded(display));

  const store = createStore<RadarState>(() => ({
    views: { phone: EMPTY_VIEW, car: EMPTY_VIEW },

    watchRadar(display, { lat, lon }) {
      const watch = { center: { lat, lon } };
      watches.set(display, watch);
      loadIfNeeded(display);
      return () => {
        if (watches.get(display) === watch) {
          watches.delete(display);
        }
      };
    },

    retryRadar(display) {
      setView(display, { ...getView(display), status: 'loading' });
      loads.delete(display);
      loadIfNeeded(display);
    },
  }));

  clock.subscribeToTicks(loadWatchedViews);
  subscribeToClockSetBack(device, () => loads.clear());
  settings.subscribe(loadWatchedViews);
  device.subscribe(({ isOnline }, previous) => {
    if (isOnline !== previous.isOnline) {
      loads.clear();
      loadWatchedViews();
    }
  });
  return store;
}

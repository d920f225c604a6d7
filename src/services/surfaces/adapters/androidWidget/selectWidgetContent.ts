import type { EpochMs } from '../../../../domain/time/units';
import type { WidgetEntry, WidgetRoute } from '../../SurfaceSnapshot';
import type { WidgetSnapshot } from './widgetStorage';

export type WidgetContent =
  | { kind: 'forecast'; route: WidgetRoute; entry: WidgetEntry }
  | { kind: 'message'; route: WidgetRoute | null; text: string };

interface WidgetInput {
  snapshot: WidgetSnapshot | null;
  /** Null selects the snapshot's first route. */
  routeId: string | null;
  now: EpochMs;
  noSnapshotText: string;
}

export function selectWidgetContent({
  snapshot,
  routeId,
  now,
  noSnapshotText,
}: WidgetInput): WidgetContent {
  if (snapshot === null) {
    return { kind: 'message', route: null, text: noSnapshotText };
  }
  const { routes, texts } = snapshot;
  if (routes.length === 0) {
    return { kind: 'message', route: null, text: texts.noRoutes };
  }
  const route =
    routeId === null ? routes[0] : routes.find(({ id }) => id === routeId);
  if (route === undefined) {
    return { kind: 'message', route: null, text: texts.routeDeleted };
  }
  if (route.entries.length === 0 || now >= route.expiresAt) {
    return { kind: 'message', route, text: texts.expired };
  }
  const startedEntries = route.entries.filter(entry => entry.startsAt <= now);
  const entry = startedEntries.pop() ?? route.entries[0];
  return { kind: 'forecast', route, entry };
}

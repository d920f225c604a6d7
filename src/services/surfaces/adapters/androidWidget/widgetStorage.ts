import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';
import {
  SURFACE_SNAPSHOT_VERSION,
  type SurfaceSnapshot,
} from '../../SurfaceSnapshot';

const SNAPSHOT_KEY = 'snapshot';

export type WidgetSnapshot = Pick<
  SurfaceSnapshot,
  'version' | 'texts' | 'routes'
>;

export interface WidgetStorage {
  /** Null when no snapshot is stored, or it is corrupt or of another version. */
  readSnapshot(): Promise<WidgetSnapshot | null>;
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Null when the widget follows the snapshot's first route. */
  readRouteId(widgetId: number): Promise<string | null>;
  writeRouteId(widgetId: number, routeId: string | null): Promise<void>;
}

function getRouteKey(widgetId: number): string {
  return `route:${widgetId}`;
}

/** Uses a database of its own, apart from the app's records. */
export function createWidgetStorage(): WidgetStorage {
  const database = createAsyncStorage('widget');
  return {
    async readSnapshot() {
      const json = await database.getItem(SNAPSHOT_KEY);
      const [, snapshot] = attempt<WidgetSnapshot | null, SyntaxError>(() =>
        JSON.parse(json ?? 'null'),
      );
      return snapshot?.version === SURFACE_SNAPSHOT_VERSION ? snapshot : null;
    },
    writeSnapshot: snapshot =>
      database.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot)),
    readRouteId: widgetId => database.getItem(getRouteKey(widgetId)),
    writeRouteId: (widgetId, routeId) =>
      routeId === null
        ? database.removeItem(getRouteKey(widgetId))
        : database.setItem(getRouteKey(widgetId), routeId),
  };
}

import { isEqual, noop } from 'es-toolkit';
import type { TFunction } from 'i18next';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import type { Clock } from '../../clock/Clock';
import type { SurfacePublisher } from '../SurfacePublisher';
import { RouteWidget } from './androidWidget/RouteWidget';
import { selectWidgetContent } from './androidWidget/selectWidgetContent';
import { WidgetSetupScreen } from './androidWidget/WidgetSetupScreen';
import {
  createWidgetStorage,
  type WidgetSnapshot,
} from './androidWidget/widgetStorage';

/** The simple name of the Kotlin provider class. */
const WIDGET_NAME = 'RouteWidget';

/**
 * Publishes to the home screen widget. Notifications take the role of the live
 * activity and the watch on Android, so the other methods have nothing to report.
 */
export function createAndroidPublisher(
  clock: Clock,
  t: TFunction,
): SurfacePublisher {
  const storage = createWidgetStorage();
  let publishedSnapshot: WidgetSnapshot | null = null;

  /** Reads only from storage, because a widget also updates in a headless start. */
  async function buildWidget({ widgetId, width, height }: WidgetInfo) {
    const content = selectWidgetContent({
      snapshot: await storage.readSnapshot(),
      routeId: await storage.readRouteId(widgetId),
      now: clock.getTime(),
      noSnapshotText: t('device.widget.openApp'),
    });
    return <RouteWidget content={content} width={width} height={height} />;
  }

  registerWidgetTaskHandler(async task => {
    if (task.widgetAction === 'WIDGET_DELETED') {
      await storage.writeRouteId(task.widgetInfo.widgetId, null);
    } else {
      task.renderWidget(await buildWidget(task.widgetInfo));
    }
  });

  registerWidgetConfigurationScreen(
    ({ widgetInfo, renderWidget, setResult }) => (
      <WidgetSetupScreen
        widgetId={widgetInfo.widgetId}
        storage={storage}
        t={t}
        onSaved={async () => {
          renderWidget(await buildWidget(widgetInfo));
          setResult('ok');
        }}
        onCancel={() => setResult('cancel')}
      />
    ),
  );

  return {
    async publishSnapshot({ version, texts, routes }) {
      // During a trip most snapshots differ only in `trip`.
      const snapshot = { version, texts, routes };
      if (isEqual(snapshot, publishedSnapshot)) {
        return;
      }
      await storage.writeSnapshot(snapshot);
      publishedSnapshot = snapshot;
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: buildWidget,
      });
    },
    playWatchHaptic: async () => false,
    readEndedTripId: async () => null,
    subscribeToEndTrip: () => noop,
  };
}

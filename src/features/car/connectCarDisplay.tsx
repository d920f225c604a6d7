import { isEqual } from 'es-toolkit';
import type { CarContent, CarMapProps } from '../../services/car/CarDisplay';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { Stores } from '../../store/createStores';
import { StoresProvider } from '../../store/StoresProvider';
import { buildCarContent } from './buildCarContent';
import { DEFAULT_CENTER, getCarMapCenter } from './carCamera';
import { CarMap } from './CarMap';
import { type CarStore, createCarStore } from './carStore';

/** Runs location and radar until the returned function is called. */
function startCarSession(
  { location, radar, trip }: Stores,
  car: CarStore,
): Unsubscribe {
  let stopRadar: Unsubscribe | null = null;

  function updateRadarWatch(): void {
    const center = getCarMapCenter(
      location.getState().position,
      trip.getState().activeTrip,
    );
    stopRadar?.();
    stopRadar = car.getState().isRadarOn
      ? radar.getState().watchRadar('car', center ?? DEFAULT_CENTER)
      : null;
  }

  const subscriptions = [
    location.getState().trackPosition('screen'),
    ...[car, trip, location].map(store => store.subscribe(updateRadarWatch)),
  ];
  updateRadarWatch();
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    stopRadar?.();
  };
}

/** Also runs without a car, so that one that connects never shows an ended trip. */
function startContentUpdates(
  { services, formatter, settings, radar, trip, device }: Stores,
  car: CarStore,
): void {
  let shownContent: CarContent | null = null;

  function updateContent(): void {
    const content = buildCarContent({
      format: formatter.getState().format,
      activeTrip: trip.getState().activeTrip,
      radarView: car.getState().isRadarOn ? radar.getState().views.car : null,
      usesMiles: settings.getState().distUnit === 'mi',
      now: device.getState().currentMinute,
    });
    if (!isEqual(content, shownContent)) {
      shownContent = content;
      services.carDisplay.showContent(content);
    }
  }

  for (const store of [car, trip, radar, formatter, device]) {
    store.subscribe(updateContent);
  }
  updateContent();
}

/** Call at launch. A car that connects before `whenReady` gets its content after it. */
export function connectCarDisplay(
  stores: Stores,
  whenReady: Promise<void>,
): void {
  const car = createCarStore();
  let stopSession: Unsubscribe | null = null;

  function MapComponent(size: CarMapProps) {
    return (
      <StoresProvider value={stores}>
        <CarMap car={car} {...size} />
      </StoresProvider>
    );
  }

  function updateSession(): void {
    if (car.getState().isConnected) {
      stopSession ??= startCarSession(stores, car);
    } else {
      stopSession?.();
      stopSession = null;
    }
  }

  stores.services.carDisplay.registerHandlers({
    MapComponent,
    onConnectionChange: isConnected => car.setState({ isConnected }),
    onToggleRadar: () =>
      car.setState(({ isRadarOn }) => ({ isRadarOn: !isRadarOn })),
    onEndTrip: tripId => stores.trip.getState().endTrip(tripId),
  });
  whenReady.then(() => {
    startContentUpdates(stores, car);
    car.subscribe(updateSession);
    updateSession();
  });
}

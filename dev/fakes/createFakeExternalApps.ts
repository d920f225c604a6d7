import type { LatLng } from '../../src/domain/geo/types';

export function createFakeExternalApps() {
  const openedUrls: string[] = [];
  const openedDirections: { destination: LatLng; stops: LatLng[] }[] = [];
  let systemSettingsOpenCount = 0;
  let hasHandler = true;

  function assertHandlerExists() {
    if (!hasHandler) {
      throw new Error('setAvailable(false) is active.');
    }
  }

  return {
    openedUrls,
    openedDirections,
    get systemSettingsOpenCount() {
      return systemSettingsOpenCount;
    },
    async openUrl(url: string) {
      assertHandlerExists();
      openedUrls.push(url);
    },
    async openSystemSettings() {
      assertHandlerExists();
      systemSettingsOpenCount += 1;
    },
    async openDirections(destination: LatLng, stops: LatLng[]) {
      assertHandlerExists();
      openedDirections.push({ destination, stops });
    },
    /** While false, every method rejects. */
    setAvailable(isAvailable: boolean) {
      hasHandler = isAvailable;
    },
  };
}

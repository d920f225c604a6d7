import { Linking, Platform } from 'react-native';
import type { ExternalApps } from '../ExternalApps';
import { buildAppleMapsUrl, buildGoogleMapsUrl } from './directionsUrls';

export function createLinkingApps(): ExternalApps {
  return {
    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
    openDirections: (destination, stops) =>
      Linking.openURL(
        Platform.OS === 'ios'
          ? buildAppleMapsUrl(destination, stops, Platform.Version)
          : buildGoogleMapsUrl(destination, stops),
      ),
  };
}

import type { LatLng } from '../../domain/geo/types';

/** Each method rejects when no installed app handles the request. */
export interface ExternalApps {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Starts driving directions from the current location in the phone's navigation app. */
  openDirections(destination: LatLng, stops: LatLng[]): Promise<void>;
}

import type { GeofenceEvent, LocationFix, Place } from '@/types/place';

export type Geofence = Pick<Place, 'id' | 'lat' | 'lng' | 'radiusM'>;

export interface LocationService {
  /**
   * Replaces the registered geofences; an empty list stops geofencing. A changed list repeats an
   * enter or exit event per geofence, and an unchanged one may. Rejects when Android refuses the registration.
   */
  setGeofences(geofences: Geofence[]): Promise<void>;
  /** Sets the receiver of geofence events. The background task lasts until its promise settles. */
  setGeofenceListener(listener: (event: GeofenceEvent) => Promise<void>): void;
  /** Requests a new fix. It has no timeout of its own, and rejects when location is off. */
  getCurrentFix(): Promise<LocationFix>;
  /** Resolves to a recent cached fix, or null. It costs no battery and never rejects. */
  getLastKnownFix(): Promise<LocationFix | null>;
  /** Resolves to the connected WiFi network's name, or null when there is none or it is withheld. */
  getWifiNetworkName(): Promise<string | null>;
}

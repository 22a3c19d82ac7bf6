import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { Geofence, LocationService } from '@/services/LocationService';
import type { GeofenceEvent, LocationFix } from '@/types/place';

const GEOFENCE_TASK_NAME = 'VoltnapGeofences';
/** An older fix could contradict a geofence event that came after it. */
const MAX_CACHED_FIX_AGE_MS = 2 * 60_000;

interface GeofenceTaskData {
  eventType: Location.LocationGeofencingEventType;
  region: Location.LocationRegion;
}

/** Returns null for a position without an accuracy, which cannot be compared with a radius. */
function toFix({ coords, timestamp }: Location.LocationObject): LocationFix | null {
  if (coords.accuracy === null) return null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    epochMs: timestamp,
  };
}

export class AndroidLocationService implements LocationService {
  private geofenceListener: ((event: GeofenceEvent) => Promise<void>) | null = null;

  registerGeofenceTask(): void {
    TaskManager.defineTask<GeofenceTaskData>(GEOFENCE_TASK_NAME, async ({ data, error }) => {
      if (error) {
        console.warn(`Geofencing failed: ${error.message}`);
      } else if (data.region.identifier !== undefined) {
        await this.geofenceListener?.({
          placeId: data.region.identifier,
          isInside: data.eventType === Location.LocationGeofencingEventType.Enter,
        });
      }
    });
  }

  async setGeofences(geofences: Geofence[]): Promise<void> {
    if (geofences.length === 0) {
      // `stopGeofencingAsync` rejects once the permission is revoked, and would leave the task.
      const isRegistered = await TaskManager.isTaskRegisteredAsync(GEOFENCE_TASK_NAME);
      if (isRegistered) await TaskManager.unregisterTaskAsync(GEOFENCE_TASK_NAME);
      return;
    }
    // With location off, expo-location registers nothing and still resolves.
    if (!(await Location.hasServicesEnabledAsync())) {
      throw new Error('Cannot register geofences while location is switched off');
    }
    await Location.startGeofencingAsync(
      GEOFENCE_TASK_NAME,
      geofences.map(({ id, lat, lng, radiusM }) => ({
        identifier: id,
        latitude: lat,
        longitude: lng,
        radius: radiusM,
      })),
    );
  }

  setGeofenceListener(listener: (event: GeofenceEvent) => Promise<void>): void {
    this.geofenceListener = listener;
  }

  async getCurrentFix(): Promise<LocationFix> {
    const fix = toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
    if (fix === null) throw new Error('The location fix has no accuracy');
    return fix;
  }

  async getLastKnownFix(): Promise<LocationFix | null> {
    const position = await Location.getLastKnownPositionAsync({
      maxAge: MAX_CACHED_FIX_AGE_MS,
    }).catch(() => null);
    return position && toFix(position);
  }

  async getWifiNetworkName(): Promise<string | null> {
    const state = await NetInfo.fetch('wifi');
    return (state.type === 'wifi' && state.details.ssid) || null;
  }
}

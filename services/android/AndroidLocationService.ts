import NetInfo from '@react-native-community/netinfo';
import { isEqual } from 'es-toolkit/predicate';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { z } from 'zod';

import type { Geofence, LocationService } from '@/services/LocationService';
import type { GeofenceEvent, LocationFix } from '@/types/place';

const GEOFENCE_TASK_NAME = 'VoltnapGeofences';
/** An older fix could contradict a geofence event that came after it. */
const MAX_CACHED_FIX_AGE_MS = 2 * 60_000;

interface GeofenceTaskData {
  eventType: Location.LocationGeofencingEventType;
  region: Location.LocationRegion;
}

/** Parsing drops the fields that expo-location adds to each region. */
const taskOptionsSchema = z.object({
  regions: z.array(
    z.object({
      identifier: z.string(),
      latitude: z.number(),
      longitude: z.number(),
      radius: z.number(),
    }),
  ),
});

async function areRegionsRegistered(regions: Location.LocationRegion[]): Promise<boolean> {
  const options = await TaskManager.getTaskOptionsAsync<unknown>(GEOFENCE_TASK_NAME);
  return isEqual(taskOptionsSchema.safeParse(options).data?.regions, regions);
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
    const regions = geofences.map(({ id, lat, lng, radiusM }) => ({
      identifier: id,
      latitude: lat,
      longitude: lng,
      radius: radiusM,
    }));
    // A registration sends events, and an event can start a new runtime, which calls this again.
    // Skipping an equal one ends that loop. expo-task-manager registers once per process by itself.
    if (await areRegionsRegistered(regions)) return;
    await Location.startGeofencingAsync(GEOFENCE_TASK_NAME, regions);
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

import type { Geofence, LocationService } from '@/services/LocationService';
import type { GeofenceEvent, LocationFix } from '@/types/place';

import { getConnectedNetworkName } from './deviceSnapshot';
import type { DeviceStore } from './deviceState';
import type { FakeProcess } from './FakeProcess';

export class FakeLocation implements LocationService {
  private listener: ((event: GeofenceEvent) => Promise<void>) | null = null;

  constructor(
    private readonly device: DeviceStore,
    private readonly process: FakeProcess,
  ) {}

  /** Reports the phone's position for `placeId`, if that is known and has a geofence. */
  emitGeofenceEvent(placeId: string): void {
    const { placePositions, geofenceIds } = this.device.getState();
    const isInside = placePositions[placeId];
    if (isInside === undefined || !geofenceIds.includes(placeId)) return;
    if (this.process.isAlive && this.listener) {
      this.process.trackTask(this.listener({ placeId, isInside }));
    }
  }

  setGeofenceListener(listener: (event: GeofenceEvent) => Promise<void>): void {
    this.listener = listener;
  }

  async setGeofences(geofences: Geofence[]): Promise<void> {
    const isFailing = this.device.getState().locationMode === 'failing' && geofences.length > 0;
    const geofenceIds = isFailing ? [] : geofences.map((geofence) => geofence.id);
    this.device.setState({ geofenceIds });
    if (isFailing) throw new Error('Simulated geofence registration failure');
    for (const placeId of geofenceIds) this.emitGeofenceEvent(placeId);
  }

  async getCurrentFix(): Promise<LocationFix> {
    const { locationMode, permissions, currentPosition, epochMs } = this.device.getState();
    if (locationMode === 'failing' || permissions.location !== 'granted') {
      throw new Error('Simulated location failure');
    }
    return locationMode === 'noFix' ? new Promise(() => {}) : { ...currentPosition, epochMs };
  }

  async getLastKnownFix(): Promise<LocationFix | null> {
    return this.device.getState().lastKnownFix;
  }

  async getWifiNetworkName(): Promise<string | null> {
    const state = this.device.getState();
    return state.permissions.location === 'granted' ? getConnectedNetworkName(state) : null;
  }
}

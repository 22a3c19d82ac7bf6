import { arePlacesInUse, type EngineConfig } from '@/lib/engine/config';
import type { LocationService } from '@/services/LocationService';
import type { Place } from '@/types/place';

const NO_PLACES: Place[] = [];

/** Keeps Android's geofences equal to the places in use. */
export class GeofenceRegistry {
  /** While true, no geofence reports, and the engine treats location as off. */
  hasFailed = false;
  private registeredPlaces: Place[] | null = null;

  constructor(private readonly location: LocationService) {}

  isRegistered(places: Place[]): boolean {
    return places === this.registeredPlaces;
  }

  /** Lets the next `update` repeat a registration that failed. */
  allowRetry(): void {
    if (this.hasFailed) this.registeredPlaces = null;
  }

  /** Resolves to whether `hasFailed` has changed. */
  async update(config: EngineConfig, isLocationAvailable: boolean): Promise<boolean> {
    const places = arePlacesInUse(config) && isLocationAvailable ? config.places : NO_PLACES;
    if (this.isRegistered(places)) return false;
    const hadFailed = this.hasFailed;
    this.registeredPlaces = places;
    try {
      await this.location.setGeofences(
        places.map(({ id, lat, lng, radiusM }) => ({ id, lat, lng, radiusM })),
      );
      this.hasFailed = false;
    } catch {
      this.hasFailed = places.length > 0;
    }
    return this.hasFailed !== hadFailed;
  }
}

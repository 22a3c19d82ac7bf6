import { normalizeNetworkName } from '@/lib/networkNames';
import type { ComponentState } from '@/types/component';
import type { Target } from '@/types/engineState';
import type { LocationFix, Place } from '@/types/place';

import { arePlacesInUse } from './config';
import { findOverride, isManaged, type Pass } from './pass';

const EARTH_RADIUS_M = 6_371_000;

function isPositionUsable({ config, snapshot }: Pass): boolean {
  return arePlacesInUse(config) && snapshot.isLocationAvailable;
}

/**
 * Invalidates the position while no geofence reports it. `insidePlaceIds` stays, so that the events
 * which a new registration repeats do not count as new entries.
 */
export function observePlaceAvailability(pass: Pass): void {
  if (!isPositionUsable(pass)) pass.state.positionEpochMs = null;
}

function setPosition(pass: Pass, place: Place, isInside: boolean, epochMs: number): void {
  const { state } = pass;
  state.positionEpochMs ??= epochMs;
  if (isInside === state.insidePlaceIds.includes(place.id)) return;
  state.positionEpochMs = epochMs;
  const otherIds = state.insidePlaceIds.filter((id) => id !== place.id);
  state.insidePlaceIds = isInside ? [...otherIds, place.id] : otherIds;

  const wifi = state.components.wifi;
  const isWifiRequested = isInside && place.wifiInside === 'on' && wifi.baselineState === 'off';
  if (isWifiRequested && isManaged(pass, 'wifi') && !findOverride(pass, 'wifi')) {
    wifi.baselineState = 'on';
    pass.hasRaisedWifiBaseline = true;
  }
}

export function applyGeofenceEvent(pass: Pass, placeId: string, isInside: boolean): void {
  const place = pass.config.places.find((candidate) => candidate.id === placeId);
  if (place && isPositionUsable(pass)) {
    setPosition(pass, place, isInside, pass.snapshot.capturedAt.epochMs);
  }
}

/** Returns the great-circle distance by the haversine formula. */
function getDistanceM(fix: LocationFix, place: Place): number {
  const radiansPerDegree = Math.PI / 180;
  const latTerm = Math.sin(((place.lat - fix.lat) * radiansPerDegree) / 2) ** 2;
  const lngTerm = Math.sin(((place.lng - fix.lng) * radiansPerDegree) / 2) ** 2;
  const lngScale = Math.cos(fix.lat * radiansPerDegree) * Math.cos(place.lat * radiansPerDegree);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latTerm + lngScale * lngTerm)));
}

/** Ignores a fix older than the position, and each place whose edge the accuracy circle crosses. */
export function applyLocationFix(pass: Pass, fix: LocationFix): void {
  const positionEpochMs = pass.state.positionEpochMs ?? 0;
  const wasClockSetBack = positionEpochMs > pass.snapshot.capturedAt.epochMs;
  if (!isPositionUsable(pass) || (fix.epochMs < positionEpochMs && !wasClockSetBack)) return;
  const clearPositions = pass.config.places
    .map((place) => ({ place, edgeDistanceM: getDistanceM(fix, place) - place.radiusM }))
    .filter(({ edgeDistanceM }) => Math.abs(edgeDistanceM) >= fix.accuracyM);
  // A first position must be clear for every place, since the others would count as outside.
  const isPartial = clearPositions.length < pass.config.places.length;
  if (isPartial && pass.state.positionEpochMs === null) return;
  for (const { place, edgeDistanceM } of clearPositions) {
    setPosition(pass, place, edgeDistanceM < 0, fix.epochMs);
  }
}

function isOnListedNetwork({ config, snapshot }: Pass): boolean {
  if (snapshot.wifiNetworkName === null) return false;
  const connectedName = normalizeNetworkName(snapshot.wifiNetworkName);
  return config.places.some((place) =>
    place.keepEnabledNetworks.some((name) => normalizeNetworkName(name) === connectedName),
  );
}

/** Returns WiFi's target by place, or null when no place decides. */
export function decideByPlace(pass: Pass, baseline: ComponentState): Target | null {
  const { config, state } = pass;
  if (state.positionEpochMs === null) return null;
  const insidePlaces = config.places.filter((place) => state.insidePlaceIds.includes(place.id));
  if (insidePlaces.some((place) => place.wifiInside === 'on') || isOnListedNetwork(pass)) {
    return { state: baseline, action: 'on', reason: 'place enter' };
  }
  if (insidePlaces.length > 0) return { state: 'off', action: 'off', reason: 'place enter' };
  if (config.places.some((place) => place.wifiInside === 'on')) {
    return { state: 'off', action: 'off', reason: 'place exit' };
  }
  return null;
}

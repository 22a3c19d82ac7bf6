import { MAX_PLACE_COUNT, type Place } from '@/types/place';

export const PLACE_LIMIT_TEXT = {
  title: `You have ${MAX_PLACE_COUNT} places`,
  message: "That's as many as Android can watch. Delete one to add another.",
};

/** Formats `meters` as "150 m" or "1.25 km", with a no-break space. */
export function formatDistance(meters: number): string {
  const wholeMeters = Math.round(meters);
  return wholeMeters < 1000
    ? `${wholeMeters}\u00a0m`
    : `${Math.round(wholeMeters / 10) / 100}\u00a0km`;
}

export function describePlace({
  wifiInside,
  radiusM,
}: Pick<Place, 'wifiInside' | 'radiusM'>): string {
  return `WiFi ${wifiInside} within ${formatDistance(radiusM)}`;
}

/** Returns the only name in `networkNames`, their count, or null when there is none. */
export function describeNetworks(networkNames: string[]): string | null {
  return networkNames.length > 1 ? `${networkNames.length} networks` : (networkNames[0] ?? null);
}

/** Says what `places` do to WiFi outside all of them. */
export function describeOutsideRule(places: Place[]): string {
  return places.some((place) => place.wifiInside === 'on')
    ? 'WiFi is on at your “on” places and off everywhere else.'
    : 'WiFi is off at these places and follows your profile everywhere else.';
}

/** Four decimal places resolve about 10 m. */
export function formatCoordinates({ lat, lng }: Pick<Place, 'lat' | 'lng'>): string {
  const latText = `${Math.abs(lat).toFixed(4)}°\u00a0${lat < 0 ? 'S' : 'N'}`;
  const lngText = `${Math.abs(lng).toFixed(4)}°\u00a0${lng < 0 ? 'W' : 'E'}`;
  return `${latText}, ${lngText}`;
}

import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';

import { normalizeNetworkName } from '@/lib/networkNames';
import { placeSchema, type Place } from '@/types/place';

export const placeFormSchema = placeSchema
  .omit({ id: true, lat: true, lng: true })
  .extend({ networkNameDraft: z.string() });
export type PlaceFormValues = z.infer<typeof placeFormSchema>;

export type Position = Pick<Place, 'lat' | 'lng'>;

const NEW_PLACE_VALUES: PlaceFormValues = {
  name: '',
  radiusM: 150,
  wifiInside: 'on',
  keepEnabledNetworks: [],
  networkNameDraft: '',
};

export function toFormValues(place: Place | undefined): PlaceFormValues {
  if (!place) return NEW_PLACE_VALUES;
  const { name, radiusM, wifiInside, keepEnabledNetworks } = place;
  return { name, radiusM, wifiInside, keepEnabledNetworks, networkNameDraft: '' };
}

/** Appends the trimmed `name`, unless it is blank or `names` has it in any case. */
export function addNetworkName(names: string[], name: string): string[] {
  return uniqBy([...names, name.trim()].filter(Boolean), normalizeNetworkName);
}

/** Includes a network name that was typed but not yet added. */
export function toPlace(values: PlaceFormValues, id: string, { lat, lng }: Position): Place {
  const { networkNameDraft, ...fields } = values;
  const keepEnabledNetworks = addNetworkName(fields.keepEnabledNetworks, networkNameDraft);
  return { ...fields, id, lat, lng, keepEnabledNetworks };
}

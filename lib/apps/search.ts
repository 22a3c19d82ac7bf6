import { partition } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';

import type { InstalledApp } from '@/types/appRule';

export interface IndexedApp extends InstalledApp {
  /** The normalised label, without whitespace. */
  searchKey: string;
}

/** Accents and vowel points of every script, and invisible format characters. */
const IGNORED_CHARACTERS = /[\p{Mn}\p{Cf}]/gu;
const WHITESPACE = /\s+/;

/** Splits `text` into words without case, accents or width variants. */
function splitNormalizedWords(text: string): string[] {
  const lowerCaseText = text.normalize('NFKD').replace(IGNORED_CHARACTERS, '').toLowerCase();
  // `deburr` maps letters with no decomposition, such as ß and ø. Greek has two lower-case sigmas.
  return deburr(lowerCaseText).replaceAll('ς', 'σ').split(WHITESPACE).filter(Boolean);
}

/** Returns `apps` in alphabetical order, each with the key that `searchApps` compares. */
export function buildAppIndex(apps: readonly InstalledApp[]): IndexedApp[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return apps
    .map((app) => ({ ...app, searchKey: splitNormalizedWords(app.label).join('') }))
    .sort((first, second) => collator.compare(first.label, second.label));
}

/** Returns the apps that contain every word of `query`, first those that start with it. */
export function searchApps(index: readonly IndexedApp[], query: string): IndexedApp[] {
  const words = splitNormalizedWords(query);
  const prefix = words.join('');
  const matches = index.filter(({ searchKey }) => words.every((word) => searchKey.includes(word)));
  return partition(matches, ({ searchKey }) => searchKey.startsWith(prefix)).flat();
}

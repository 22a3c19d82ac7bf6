import type { InstalledApp } from '@/types/appRule';

export interface AppCatalog {
  /** Launchable apps other than Voltnap, one per package, in no particular order. */
  listInstalledApps(): Promise<InstalledApp[]>;
  /** Resolves to an image URI, or null when the app has no icon or is no longer installed. */
  loadIconUri(packageId: string): Promise<string | null>;
}

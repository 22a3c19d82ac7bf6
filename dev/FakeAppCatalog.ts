import type { AppCatalog } from '@/services/AppCatalog';
import type { InstalledApp } from '@/types/appRule';

import type { DeviceStore } from './deviceState';

export const SAMPLE_APPS: InstalledApp[] = [
  { packageId: 'com.example.maps', label: 'Maps' },
  { packageId: 'com.example.messages', label: 'Messages' },
  { packageId: 'com.example.puzzle', label: 'Puzzle' },
  { packageId: 'com.example.weather', label: 'Weather' },
  { packageId: 'com.example.notes', label: 'Notes' },
  { packageId: 'com.example.browser', label: 'Browser' },
  { packageId: 'com.example.cafe', label: 'Café Finder' },
  { packageId: 'com.example.camera', label: 'Camera' },
  { packageId: 'com.example.mail', label: 'Mail' },
  { packageId: 'com.example.music', label: 'Music' },
  { packageId: 'com.example.news', label: 'Новости' },
  {
    packageId: 'com.example.transit',
    label: 'Transit Tickets and Timetables for the Whole Region',
  },
];

/** Every package ID counts as installed. */
export function getInstalledApp(packageId: string): InstalledApp {
  return SAMPLE_APPS.find((app) => app.packageId === packageId) ?? { packageId, label: packageId };
}

/** Its apps have no icons. */
export class FakeAppCatalog implements AppCatalog {
  constructor(private readonly device: DeviceStore) {}

  async listInstalledApps(): Promise<InstalledApp[]> {
    return Array.from(
      { length: this.device.getState().installedAppCount },
      (_, index) =>
        SAMPLE_APPS[index] ?? { packageId: `com.example.app${index}`, label: `App ${index}` },
    );
  }

  async loadIconUri(): Promise<string | null> {
    return null;
  }
}

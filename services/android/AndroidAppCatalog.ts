import { uniqBy } from 'es-toolkit/array';

import type { NativeSystemAccess } from '@/modules/power-system/src/NativeSystemAccess';
import type { AppCatalog } from '@/services/AppCatalog';
import type { InstalledApp } from '@/types/appRule';

export class AndroidAppCatalog implements AppCatalog {
  constructor(private readonly access: NativeSystemAccess) {}

  async listInstalledApps(): Promise<InstalledApp[]> {
    const entries = await this.access.listLaunchableApps();
    const otherApps = entries.filter(({ packageId }) => packageId !== this.access.packageId);
    return uniqBy(otherApps, ({ packageId }) => packageId);
  }

  loadIconUri(packageId: string): Promise<string | null> {
    return this.access.loadAppIcon(packageId);
  }
}

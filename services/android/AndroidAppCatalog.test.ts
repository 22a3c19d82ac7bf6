import { AndroidAppCatalog } from './AndroidAppCatalog';
import { mockSystemAccess } from './testing/nativeMocks';

const MAPS = { packageId: 'com.example.maps', label: 'Maps' };

function listApps(launcherEntries: (typeof MAPS)[]) {
  const access = mockSystemAccess();
  access.listLaunchableApps.mockResolvedValue(launcherEntries);
  return new AndroidAppCatalog(access).listInstalledApps();
}

test('an app with two launcher entries is listed once', async () => {
  await expect(listApps([MAPS, MAPS])).resolves.toEqual([MAPS]);
});

test('Voltnap itself is not listed', async () => {
  await expect(listApps([{ packageId: 'app.voltnap', label: 'Voltnap' }])).resolves.toEqual([]);
});

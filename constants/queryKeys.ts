/** Every react-query key. A key that starts with another is invalidated with it. */
export const QUERY_KEYS = {
  access: ['access'],
  permissions: ['access', 'permissions'],
  privilegeStatus: ['access', 'privilegeStatus'],
  tierOffers: ['tierOffers'],
  installedApps: ['installedApps'],
  appIcon: (packageId: string) => ['appIcon', packageId] as const,
  wifiNetworkName: ['wifiNetworkName'],
  currentFix: (requestId: string) => ['currentFix', requestId] as const,
} as const;

/** Returns the form in which WiFi network names are compared, ignoring case and outer spaces. */
export function normalizeNetworkName(name: string): string {
  return name.normalize('NFKC').trim().toLowerCase();
}

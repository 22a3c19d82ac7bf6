/** Android's network type bits per generation, fastest first. Bit 17 (IWLAN) belongs to none. */
export const NETWORK_GENERATIONS = [
  { name: '5G', mask: 0b1000_0000_0000_0000_0000 },
  { name: '4G', mask: 0b0100_0001_0000_0000_0000 },
  { name: '3G', mask: 0b0001_0110_1011_1011_0100 },
  { name: '2G', mask: 0b0000_1000_0100_0100_1011 },
] as const;

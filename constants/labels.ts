import type { Component } from '@/types/component';
import type { EngineStatus } from '@/types/engineSummary';

export const COMPONENT_NAMES: Record<Component, string> = {
  mobileData: 'Mobile data',
  wifi: 'WiFi',
  network2g3g: '2G/3G',
  bluetooth: 'Bluetooth',
  cpu: 'CPU',
  brightness: 'Brightness',
};

/** The names as they are written inside a sentence. */
export const INLINE_COMPONENT_NAMES: Record<Component, string> = {
  ...COMPONENT_NAMES,
  mobileData: 'mobile data',
  brightness: 'brightness',
};

export const STATUS_NAMES: Record<EngineStatus, string> = {
  idle: 'Starting',
  monitoring: 'Monitoring',
  saving: 'Saving',
  syncing: 'Syncing',
  stopped: 'Stopped',
};

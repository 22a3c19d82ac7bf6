import { z } from 'zod';

export const COMPONENTS = [
  'mobileData',
  'wifi',
  'network2g3g',
  'bluetooth',
  'cpu',
  'brightness',
] as const;
export const componentSchema = z.enum(COMPONENTS);
export type Component = z.infer<typeof componentSchema>;

/** The components that are either on or off. The others can only be lowered. */
export const RADIOS = ['mobileData', 'wifi', 'bluetooth'] as const;
export type Radio = (typeof RADIOS)[number];

export function isRadio(component: Component): component is Radio {
  return component === 'mobileData' || component === 'wifi' || component === 'bluetooth';
}

/** Builds a record with one `createValue` result per component. */
export function mapComponents<Value>(
  createValue: (component: Component) => Value,
): Record<Component, Value> {
  return {
    mobileData: createValue('mobileData'),
    wifi: createValue('wifi'),
    network2g3g: createValue('network2g3g'),
    bluetooth: createValue('bluetooth'),
    cpu: createValue('cpu'),
    brightness: createValue('brightness'),
  };
}

export const radioStateSchema = z.enum(['on', 'off']);
export type RadioState = z.infer<typeof radioStateSchema>;

/** `level` is on the phone's own scale, from 0 to `DeviceSnapshot.maxBrightnessLevel`. */
const brightnessStateSchema = z.object({ level: z.int().min(0), isAdaptive: z.boolean() });
export type BrightnessState = z.infer<typeof brightnessStateSchema>;

export interface ComponentStates {
  mobileData: RadioState;
  wifi: RadioState;
  /** Android's bitmask of allowed network types. */
  network2g3g: number;
  bluetooth: RadioState;
  /** Frequency cap as a percentage of each policy's maximum. 100 is uncapped. */
  cpu: number;
  brightness: BrightnessState;
}

export const componentStateSchema = z.union([radioStateSchema, z.int(), brightnessStateSchema]);
export type ComponentState = z.infer<typeof componentStateSchema>;

/** An instruction to put one component into the state type that `ComponentStates` gives it. */
export type Command = {
  [Name in Component]: { component: Name; state: ComponentStates[Name] };
}[Component];

import { z } from 'zod';

export const widgetConfigSchema = z.object({
  size: z.enum(['small', 'medium', 'large']),
  showBattery: z.boolean(),
  showProfile: z.boolean(),
  showSwitch: z.boolean(),
});
export type WidgetConfig = z.infer<typeof widgetConfigSchema>;
export type WidgetSize = WidgetConfig['size'];

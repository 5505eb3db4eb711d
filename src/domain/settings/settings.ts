import * as z from 'zod/mini';
import { DISTANCE_UNITS, HEIGHT_UNITS } from '../format';

export const DRINK_INTERVAL_RANGE_MIN = { min: 10, max: 120 } as const;

/** The settings that a backup carries to another phone. */
export const displaySettingsSchema = z.object({
  distanceUnit: z.enum(DISTANCE_UNITS),
  heightUnit: z.enum(HEIGHT_UNITS),
  theme: z.enum(['system', 'light', 'dark']),
});

export const settingsSchema = z.extend(displaySettingsSchema, {
  drinkOn: z.boolean(),
  drinkMin: z.int().check(z.gte(DRINK_INTERVAL_RANGE_MIN.min), z.lte(DRINK_INTERVAL_RANGE_MIN.max)),
  notificationsOn: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemePreference = Settings['theme'];
export type MeasurementSystem = 'metric' | 'uk' | 'us';

/** Returns first-run settings. The UK system pairs miles with metres, as road signs and maps do. */
export function getDefaultSettings(measurementSystem: MeasurementSystem): Settings {
  return {
    distanceUnit: measurementSystem === 'metric' ? 'km' : 'mi',
    heightUnit: measurementSystem === 'us' ? 'ft' : 'm',
    theme: 'system',
    drinkOn: false,
    drinkMin: 30,
    notificationsOn: false,
  };
}

import { z } from "zod";

export const MIN_OFF_TRACK_M = 20;
export const MAX_OFF_TRACK_M = 200;

export const settingsSchema = z.object({
  units: z.enum(["imperial", "metric"]).default("imperial"),
  offTrackM: z.number().min(MIN_OFF_TRACK_M).max(MAX_OFF_TRACK_M).default(50),
  vibrate: z.boolean().default(true),
  appearance: z.enum(["system", "light", "dark"]).default("system"),
  disclaimerAccepted: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type UnitSystem = Settings["units"];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

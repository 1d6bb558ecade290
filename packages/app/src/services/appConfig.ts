import { basemapMetadataSchema } from "@slipface/shared/basemap";
import { z } from "zod";

/** Build-time settings, passed in the `extra` field of the Expo config. */
export const appConfigSchema = z.object({
  version: z.string(),
  apiBaseUrl: z.url(),
  shareBaseUrl: z.url(),
  hasGoogleMapsKey: z.boolean(),
  basemap: basemapMetadataSchema,
});

export type AppConfig = z.infer<typeof appConfigSchema>;

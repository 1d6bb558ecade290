import * as z from "zod";

/** The contents of a basemap's metadata.json: written by the build tool, shown by the app. */
export const basemapMetadataSchema = z.object({
  /** "relief" is drawn from measurements alone; "aerial" is shading over photographs. */
  kind: z.enum(["relief", "aerial"]),
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
  minZoom: z.int(),
  maxZoom: z.int(),
  /** Ground size of one pixel at maxZoom. */
  resolutionM: z.number(),
  sources: z.array(
    z.object({
      role: z.enum(["elevation", "imagery"]),
      name: z.string(),
      /** When the data was measured, as text for riders; null if unknown. */
      acquired: z.string().nullable(),
      resolutionM: z.number(),
      credit: z.string().nullable(),
    }),
  ),
});

export type BasemapMetadata = z.infer<typeof basemapMetadataSchema>;

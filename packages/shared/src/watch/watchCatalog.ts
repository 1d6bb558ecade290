// The catalog that the watch app bundles. Catalog.swift is the other side of this format.
import { z } from "zod";
import { latLonSchema } from "../schemas";

const placeSchema = latLonSchema.extend({
  id: z.string(),
  name: z.string(),
  essentialOrder: z.int().nullable(),
  isApproximate: z.boolean(),
  notice: z.string().optional(),
  relocation: latLonSchema
    .extend({ startsAtMs: z.number(), endsAtMs: z.number(), notice: z.string() })
    .optional(),
});

const boundarySchema = z.object({
  name: z.string(),
  /** Rings or lines of [lon, lat] vertices. */
  paths: z.array(z.array(z.tuple([z.number(), z.number()]).readonly()).readonly()).readonly(),
});

export const watchCatalogSchema = z.object({
  places: z.array(placeSchema),
  closures: z.array(boundarySchema),
  hazards: z.array(boundarySchema),
});

export type WatchPlace = z.infer<typeof placeSchema>;
export type WatchCatalog = z.infer<typeof watchCatalogSchema>;

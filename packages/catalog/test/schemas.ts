import { z } from "zod";

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const textSchema = z.string().min(1);
const timestampSchema = z.iso.datetime({ offset: true });

export const placeSchema = z.strictObject({
  id: idSchema,
  name: textSchema.max(40),
  aliases: z.array(textSchema),
  category: z.enum(["camp", "poi", "vendor", "food", "ranger"]),
  lat: z.number(),
  lon: z.number(),
  elevationFt: z.int().min(-250).max(2500),
  positionAccuracyM: z.int().positive(),
  positionConfidence: z.enum(["high", "medium", "low", "estimated"]),
  positionNote: textSchema.optional(),
  story: textSchema,
  notice: textSchema.optional(),
  closureId: idSchema.optional(),
  relocation: z
    .strictObject({
      placeId: idSchema,
      startsAt: timestampSchema,
      endsAt: timestampSchema,
      notice: textSchema,
    })
    .optional(),
  photoAsset: z.string().endsWith(".jpg"),
  photoCredit: textSchema.optional(),
  essential: z.boolean(),
  essentialOrder: z.int().positive().nullable(),
  sources: z.array(textSchema).min(1),
});

// Geometry is clipped to the area's bounds plus 0.02°.
const vertexSchema = z.tuple([
  z.number().min(-115.42).max(-114.66),
  z.number().min(32.66).max(33.27),
]);

export const closureSchema = z.strictObject({
  id: idSchema,
  name: textSchema,
  kind: z.enum(["wilderness", "ohvClosure"]),
  polygon: z.array(z.array(vertexSchema).min(4)).min(1),
});

export const roadSchema = z.strictObject({
  id: idSchema,
  name: textSchema,
  kind: z.enum(["highway", "road", "railway"]),
  paths: z.array(z.array(vertexSchema).min(2)).min(1),
});

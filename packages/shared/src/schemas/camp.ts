import { z } from "zod";
import { latLonSchema } from "./position";

export const campSchema = latLonSchema.extend({ markedAt: z.iso.datetime() });

export type Camp = z.infer<typeof campSchema>;

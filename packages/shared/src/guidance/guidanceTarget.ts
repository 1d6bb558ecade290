import { z } from "zod";
import { latLonSchema } from "../schemas";

export const guidanceTargetSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("camp") }),
  z.object({ type: z.literal("place"), refId: z.string() }),
  z.object({ type: z.literal("waypoint"), refId: z.string() }),
  // A spot from a shared link is stored nowhere else, so the target carries it.
  latLonSchema.extend({ type: z.literal("spot"), name: z.string() }),
  z.object({
    type: z.literal("track"),
    refId: z.string(),
    direction: z.enum(["forward", "reverse"]),
  }),
]);

export type GuidanceTarget = z.infer<typeof guidanceTargetSchema>;

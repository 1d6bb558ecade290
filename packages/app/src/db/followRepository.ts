import { FOLLOW_DIRECTIONS, followStateSchema } from "@slipface/shared/following";
import { z } from "zod";
import { defineDocument } from "./documentRepository";

const followProgressSchema = z.object({
  trackId: z.string(),
  direction: z.enum(FOLLOW_DIRECTIONS),
  /** The points that existed when following began; Back To Start must not follow the ride home. */
  pointCount: z.int().nonnegative(),
  state: followStateSchema,
});

export type FollowProgress = z.infer<typeof followProgressSchema>;

export const followProgressDocument = defineDocument("followProgress", followProgressSchema);

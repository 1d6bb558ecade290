import { recorderStateSchema } from "@slipface/shared/recording";
import { z } from "zod";
import { defineDocument } from "./documentRepository";

/** The ride in progress. Its points are the `track_points` rows under `trackDraftId`. */
export const rideDraftDocument = defineDocument(
  "rideDraft",
  z.object({
    status: z.enum(["recording", "paused"]),
    trackDraftId: z.string(),
    endReason: z.enum(["stopped", "interrupted"]).nullable(),
    timer: z.object({ startedAtMs: z.number(), checkpointAtMs: z.number(), elapsedMs: z.number() }),
    recorder: recorderStateSchema,
  }),
);

/** Set once the rider has answered the explanation of background location, which is shown only once. */
export const backgroundLocationAskedDocument = defineDocument(
  "backgroundLocationAsked",
  z.literal(true),
);

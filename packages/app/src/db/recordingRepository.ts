import { recorderStateSchema } from "@slipface/shared/recording";
import { z } from "zod";
import { defineDocument } from "./documentRepository";

const rideTimerSchema = z.object({
  startedAtMs: z.number(),
  /** The clock at the last accepted fix or change of status. */
  checkpointAtMs: z.number(),
  /** The time spent recording up to `checkpointAtMs`. */
  elapsedMs: z.number(),
});

export type RideTimer = z.infer<typeof rideTimerSchema>;

/** The ride in progress. Its points are the `track_points` rows under `trackDraftId`. */
export const rideDraftDocument = defineDocument(
  "rideDraft",
  z.object({
    status: z.enum(["recording", "paused"]),
    trackDraftId: z.string(),
    endReason: z.enum(["stopped", "interrupted"]).nullable(),
    timer: rideTimerSchema,
    recorder: recorderStateSchema,
  }),
);

/** Set once the rider has answered the explanation of background location, which is shown only once. */
export const backgroundLocationAskedDocument = defineDocument(
  "backgroundLocationAsked",
  z.literal(true),
);

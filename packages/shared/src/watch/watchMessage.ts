// What the watch sends. WatchMessage.swift is the other side of this format.
import { z } from "zod";
import { latLonSchema } from "../schemas";

/** Increment it for any change that an older receiver would misread. An added field needs none. */
export const WATCH_PROTOCOL_VERSION = 1;

/** Later times have no four-digit ISO 8601 year. */
const MAX_EPOCH_MS = Date.UTC(9999, 0);

const epochMsSchema = z.int().min(0).max(MAX_EPOCH_MS);
/** Swift's JSONEncoder omits a nil value. */
const optionalNumberSchema = z.number().nullable().default(null);

const envelopeSchema = z.object({ version: z.literal(WATCH_PROTOCOL_VERSION), id: z.uuid() });
const newerEnvelopeSchema = z.object({ version: z.int().gt(WATCH_PROTOCOL_VERSION) });

const pointSchema = latLonSchema.extend({
  t: epochMsSchema,
  altM: optionalNumberSchema,
  speedMps: optionalNumberSchema,
  accuracyM: z.number().nonnegative(),
  segmentIndex: z.int().nonnegative(),
});

const rideMessageSchema = envelopeSchema.extend({
  type: z.literal("ride"),
  points: z.array(pointSchema).min(2),
});

export const watchCampSchema = latLonSchema.extend({ markedAtMs: epochMsSchema });

const watchMessageSchema = z.discriminatedUnion("type", [
  rideMessageSchema,
  envelopeSchema.extend({ type: z.literal("camp"), camp: watchCampSchema }),
]);

export type WatchCamp = z.infer<typeof watchCampSchema>;
export type WatchRideMessage = z.infer<typeof rideMessageSchema>;
export type WatchMessage = z.infer<typeof watchMessageSchema>;
export type WatchMessageError = "malformed" | "unsupportedVersion";

export type WatchMessageResult =
  { isValid: true; message: WatchMessage } | { isValid: false; error: WatchMessageError };

export function parseWatchMessage(text: string): WatchMessageResult {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { isValid: false, error: "malformed" };
  }
  const { data: message } = watchMessageSchema.safeParse(json);
  if (message) return { isValid: true, message };
  const isNewer = newerEnvelopeSchema.safeParse(json).success;
  return { isValid: false, error: isNewer ? "unsupportedVersion" : "malformed" };
}

/** Reads the id from "<messageId>_<transferId>.json", which works even if the content is unreadable. */
export function getWatchMessageId(fileName: string): string {
  return fileName.replace(/_.*/, "");
}

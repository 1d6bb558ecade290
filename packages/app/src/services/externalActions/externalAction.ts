import { z } from "zod";

/** The names also appear in app-intents/ and in plugins/rideActions.js. */
export const externalActionSchema = z.discriminatedUnion("name", [
  z.object({ name: z.enum(["mark-camp", "drop-waypoint", "record-ride"]) }),
  // `destination` is "camp", a place id or a spoken name.
  z.object({ name: z.literal("navigate"), destination: z.string().trim().default("") }),
]);

export type ExternalAction = z.infer<typeof externalActionSchema>;
export type ButtonActionName = Exclude<ExternalAction["name"], "navigate">;

/** One press or spoken command, not yet validated. */
export interface ActionRequest {
  id: string;
  createdAtMs: number;
  name: string;
  destination?: unknown;
  /** True if no web page or other app could have made the request. */
  isTrusted: boolean;
  /** The token of a widget link, which makes the request trusted if it matches. */
  linkToken?: string;
}

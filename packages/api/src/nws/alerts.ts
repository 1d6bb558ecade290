import { ALERT_SEVERITIES, type WeatherAlert } from "@slipface/shared/weather";
import { z } from "zod";
import { timestampSchema } from "./quantities";

const messageSchema = z.object({
  id: z.string(),
  status: z.string(),
  messageType: z.string(),
  event: z.string(),
  headline: z.string().nullish(),
  severity: z.enum(ALERT_SEVERITIES).catch("Unknown"),
  onset: timestampSchema.nullish(),
  ends: timestampSchema.nullish(),
  expires: timestampSchema,
  description: z.string().nullish(),
  instruction: z.string().nullish(),
});

function convertToAlert(message: z.infer<typeof messageSchema>): WeatherAlert {
  return {
    id: message.id,
    event: message.event,
    headline: message.headline ?? message.event,
    severity: message.severity,
    onset: message.onset ?? null,
    // `expires` is when the message lapses, which is often before the hazard ends.
    expires: message.ends ?? message.expires,
    description: message.description ?? "",
    instruction: message.instruction ?? null,
  };
}

function compareSeverity(left: WeatherAlert, right: WeatherAlert): number {
  return ALERT_SEVERITIES.indexOf(left.severity) - ALERT_SEVERITIES.indexOf(right.severity);
}

/** The body of /alerts/active, most severe first, without test messages and cancellations. */
export const alertsSchema = z
  .object({ features: z.array(z.object({ properties: messageSchema })) })
  .transform(({ features }) =>
    features
      .map((feature) => feature.properties)
      .filter(({ status, messageType }) => status === "Actual" && messageType !== "Cancel")
      .map(convertToAlert)
      .sort(compareSeverity),
  );

import { z } from "zod";

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, "Expected 32 hexadecimal bytes separated by colons");

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  NWS_BASE_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/\/+$/, ""))
    .default("https://api.weather.gov"),
  NWS_USER_AGENT: z
    .string()
    .regex(/^[ -~]+$/, "Expected printable ASCII")
    .default("Slipface/1.0"),
  GOOGLE_MAPS_BROWSER_KEY: z.string().optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, "Expected 10 upper-case letters or digits")
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(","))
    .pipe(z.array(fingerprintSchema))
    .optional(),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Validates the environment variables. A blank value counts as unset. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const entries = Object.entries(variables).map(([name, value]) => [name, value?.trim()]);
  const result = environmentSchema.safeParse(
    Object.fromEntries(entries.filter(([, value]) => value)),
  );
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}

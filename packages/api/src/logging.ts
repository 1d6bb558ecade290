/** Receives upstream failures only. No message may hold a query, a coordinate or a client address. */
export type Logger = Pick<Console, "warn">;

export function describeError(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

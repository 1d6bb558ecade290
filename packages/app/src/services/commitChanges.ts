import type { AppDatabase } from "../db/database";
import type { Services } from "./types";

/**
 * Runs `writeChanges` in one transaction and returns whether it committed. A failure rolls back and
 * shows the storage banner until a later write succeeds or the rider dismisses it.
 */
export function commitChanges(
  services: Services,
  writeChanges: (transaction: AppDatabase) => void,
): boolean {
  try {
    services.database.transaction(writeChanges);
  } catch (error) {
    reportWriteError(services, error);
    return false;
  }
  clearWriteError(services);
  return true;
}

export function reportWriteError({ stores }: Services, error: unknown): void {
  stores.session.setState({ writeError: String(error) });
}

export function clearWriteError({ stores }: Services): void {
  if (stores.session.getState().writeError !== null) stores.session.setState({ writeError: null });
}

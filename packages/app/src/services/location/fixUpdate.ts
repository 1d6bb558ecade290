import type { LocationFix } from "@slipface/shared/location";
import type { AppDatabase } from "../../db/database";
import type { RiderAlert } from "../devices";
import type { Services } from "../types";

/** One feature's result for a batch of fixes, applied by `processFixes` in the order of these fields. */
export interface FixUpdate {
  /** Runs inside the batch's one transaction. */
  writeChanges: (transaction: AppDatabase) => void;
  /** Also runs after a failed write: guidance and warnings must work on a full disk. */
  updateStores: (isCommitted: boolean) => void;
  alerts?: RiderAlert[];
  /** Other device calls. They are awaited, and a rejection affects no other feature. */
  runEffects?: () => Promise<unknown>;
}

/** Runs a feature's reducer over `fixes` without side effects. Null means that nothing changed. */
export type FixStage = (services: Services, fixes: readonly LocationFix[]) => FixUpdate | null;

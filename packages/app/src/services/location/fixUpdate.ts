import type { AppDatabase } from "../../db/database";
import type { RiderAlert } from "../devices";

/**
 * One feature's result for a batch of fixes. Its `prepare…Update` function builds it without side
 * effects, and `processFixes` applies it in the order of these fields.
 */
export interface FixUpdate {
  /** Runs inside the batch's one transaction. */
  writeChanges: (transaction: AppDatabase) => void;
  /** Also runs after a failed write: guidance and warnings must work on a full disk. */
  updateStores: (isCommitted: boolean) => void;
  alerts?: RiderAlert[];
  /** Other device calls. They are awaited, and a rejection affects no other feature. */
  runEffects?: () => Promise<unknown>;
}

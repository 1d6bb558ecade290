import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "@slipface/shared/schemas";
import { settingsDocument } from "../../db/settingsRepository";
import { commitChanges } from "../commitChanges";
import type { Services } from "../types";

export function loadSettings({ database, stores }: Services): void {
  stores.settings.setState(settingsDocument.read(database) ?? DEFAULT_SETTINGS);
}

/** The change applies even if the write fails, so that a full disk cannot block the disclaimer. */
export function updateSettings(services: Services, changes: Partial<Settings>): void {
  const settings = settingsSchema.parse({ ...services.stores.settings.getState(), ...changes });
  commitChanges(services, (transaction) => settingsDocument.write(transaction, settings));
  services.stores.settings.setState(settings);
}

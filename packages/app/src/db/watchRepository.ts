import { z } from "zod";
import type { AppDatabase } from "./database";
import { defineDocument } from "./documentRepository";

/** Kept apart from the tracks, so that a deleted ride does not return with a repeated delivery. */
const receivedIdsDocument = defineDocument("watchReceivedIds", z.array(z.string()));

/** The ids of unreadable messages whose banner the rider has closed. */
export const dismissedIdsDocument = defineDocument("watchDismissedIds", z.array(z.string()));

/** Lists the id of every stored message, from the least to the most recently received. */
export function listReceivedIds(database: AppDatabase): string[] {
  return receivedIdsDocument.read(database) ?? [];
}

/** Makes `messageId` the most recently received id. */
export function appendReceivedId(database: AppDatabase, messageId: string): void {
  const otherIds = listReceivedIds(database).filter((id) => id !== messageId);
  receivedIdsDocument.write(database, [...otherIds, messageId]);
}

import type { Waypoint } from "@slipface/shared/schemas";
import { desc, eq } from "drizzle-orm";
import type { AppDatabase } from "./database";
import { waypoints } from "./schema/waypoints";

/** Lists the waypoints from newest to oldest. */
export function listWaypoints(database: AppDatabase): Waypoint[] {
  return database.select().from(waypoints).orderBy(desc(waypoints.createdAt)).all();
}

export function upsertWaypoint(database: AppDatabase, waypoint: Waypoint): void {
  database
    .insert(waypoints)
    .values(waypoint)
    .onConflictDoUpdate({ target: waypoints.id, set: waypoint })
    .run();
}

export function deleteWaypointRow(database: AppDatabase, waypointId: string): void {
  database.delete(waypoints).where(eq(waypoints.id, waypointId)).run();
}

import type { GuidanceTarget } from "@slipface/shared/guidance";
import { router } from "expo-router";
import { startGuidance } from "../../services/guidance/guidanceService";
import type { Services } from "../../services/types";

/** Starts guidance and opens its screen: the arrow, or Track Follow for a track. */
export async function openGuidance(services: Services, target: GuidanceTarget): Promise<void> {
  if (await startGuidance(services, target))
    router.navigate(target.type === "track" ? "/follow" : "/guidance");
}

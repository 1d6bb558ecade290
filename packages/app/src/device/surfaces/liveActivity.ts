import { createLiveActivity } from "expo-widgets";
import type { GuidanceContent, GuidanceSurface } from "../../services/surfaces/surfaceDevices";
import { GuidanceActivity } from "../../widgets/ios/GuidanceActivity";
import { buildLayoutProps } from "../../widgets/widgetTheme";

function getStaleDate({ staleAtMs }: GuidanceContent): Date | undefined {
  return staleAtMs === null ? undefined : new Date(staleAtMs);
}

export function createLiveActivitySurface(): GuidanceSurface {
  const factory = createLiveActivity("GuidanceActivity", GuidanceActivity);

  /** `getInstances` includes an activity from an earlier process, and omits a dismissed one. */
  async function updateActivity(content: GuidanceContent): Promise<void> {
    await factory.getInstances()[0]?.update(buildLayoutProps(content), getStaleDate(content));
  }

  return {
    async start(content) {
      if (factory.getInstances().length > 0) await updateActivity(content);
      else factory.start(buildLayoutProps(content), undefined, getStaleDate(content));
    },
    update: updateActivity,
    async stop() {
      await Promise.all(factory.getInstances().map((activity) => activity.end("immediate")));
    },
  };
}

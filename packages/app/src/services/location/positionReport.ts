import { findNearestLandmark } from "@slipface/catalog";
import { computeOffset } from "@slipface/shared/geo";
import { ARRIVAL_RADIUS_M } from "@slipface/shared/guidance";
import type { LocationFix } from "@slipface/shared/location";
import { formatDecimalDegrees } from "@slipface/shared/units";
import { createFormatter } from "../../i18n/createFormatter";
import { showToast } from "../toasts";
import type { Services } from "../types";

/** Describes `fix` from the nearest landmark, as shown and as spoken: "0.4 mi NE of Oldsmobile Hill". */
export function describeRelativePosition(
  { stores, t }: Services,
  fix: LocationFix,
): { text: string; spoken: string } {
  const { name, ...landmark } = findNearestLandmark(fix, fix.t);
  const offset = computeOffset(landmark, fix);
  if (offset.distanceM <= ARRIVAL_RADIUS_M) {
    const text = t("whereAmI.atPlace", { name });
    return { text, spoken: text };
  }
  const { text, spoken } = createFormatter(t, stores.settings.getState().units).formatOffset(
    offset,
  );
  return {
    text: t("whereAmI.relativePosition", { offset: text, name }),
    spoken: t("whereAmI.relativePosition", { offset: spoken, name }),
  };
}

/** Copies the bare coordinates, which any map app accepts. */
export async function copyPosition(services: Services, fix: LocationFix): Promise<void> {
  await services.devices.system.copyText(formatDecimalDegrees(fix));
  showToast(services, { message: services.t("whereAmI.copied") });
}

import { buildShareLink, type SharedSpot } from "@slipface/shared/shareLinks";
import { formatDecimalDegrees } from "@slipface/shared/units";
import type { Services } from "../types";

/** Opens the share sheet with the spot's name, its plain coordinates and its link. */
export async function shareSpot({ config, devices }: Services, spot: SharedSpot): Promise<void> {
  await devices.system.shareText(
    [spot.name, formatDecimalDegrees(spot), buildShareLink(config.shareBaseUrl, spot)].join("\n"),
  );
}

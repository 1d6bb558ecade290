import { buildShareMessage, type SharedSpot } from "@slipface/shared/shareLinks";
import { showToast } from "../toasts";
import type { Services } from "../types";

/** Opens the share sheet with the spot's name, its plain coordinates and its link. */
export async function shareSpot(services: Services, spot: SharedSpot): Promise<void> {
  try {
    await services.devices.system.shareText(buildShareMessage(services.config.shareBaseUrl, spot));
  } catch {
    showToast(services, { message: services.t("sharing.failed") });
  }
}

import { showToast } from "./toasts";
import type { Services } from "./types";

/** Opens the dialer with `phoneNumber` entered; the rider places the call. */
export async function openDialer(services: Services, phoneNumber: string): Promise<void> {
  try {
    await services.devices.system.openDialer(phoneNumber);
  } catch {
    showToast(services, { message: services.t("errors.dialerUnavailable", { phoneNumber }) });
  }
}

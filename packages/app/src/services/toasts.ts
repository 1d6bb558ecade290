import type { Toast } from "../stores/sessionStore";
import type { Services } from "./types";

export function showToast({ stores }: Services, toast: Toast): void {
  stores.session.setState({ pendingToast: toast });
}

export function clearPendingToast({ stores }: Services): void {
  stores.session.setState({ pendingToast: null });
}

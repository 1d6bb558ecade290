import type { ButtonActionName, ExternalAction } from "./externalAction";

const WIDGET_LINK_PATTERN = /^slipface:\/\/widget\/([a-z-]+)\?token=([\w-]+)$/;

export const CONFIRMATION_PATH = "/confirm-action";

export function buildWidgetLink(name: ButtonActionName, linkToken: string): string {
  return `slipface://widget/${name}?token=${linkToken}`;
}

export function parseWidgetLink(url: string): { name: string; linkToken: string } | null {
  const [, name, linkToken] = WIDGET_LINK_PATTERN.exec(url) ?? [];
  return name && linkToken ? { name, linkToken } : null;
}

export function buildConfirmationRoute(action: ExternalAction): string {
  return `${CONFIRMATION_PATH}?${new URLSearchParams(action).toString()}`;
}

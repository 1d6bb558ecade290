import type { ReactNode } from "react";

export function RecordingDialogs(): ReactNode {
  return null;
}

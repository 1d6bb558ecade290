import type { ReactNode } from "react";

export function FollowBar(): ReactNode {
  return null;
}

import type { ReactNode } from "react";
import { Pill } from "../ui";
import { useGpsStatus } from "./useGpsStatus";

/** The fix's accuracy, its age once it is stale, or the reason that there is none. */
export function GpsPill(): ReactNode {
  const { isGood, icon, label, spokenLabel } = useGpsStatus();
  return (
    <Pill
      icon={icon}
      label={label}
      accessibilityLabel={spokenLabel}
      tone={isGood ? "neutral" : "warningTint"}
    />
  );
}

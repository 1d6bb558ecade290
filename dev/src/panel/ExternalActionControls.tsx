import type { ExternalAction } from "@slipface/app/src/services/externalActions/externalAction";
import { handleExternalAction } from "@slipface/app/src/services/externalActions/handleExternalAction";
import type { Services } from "@slipface/app/src/services/types";
import type { ReactNode } from "react";
import { ControlGroup, type Control } from "./ControlGroup";

const ACTIONS_BY_LABEL: Record<string, ExternalAction> = {
  "Mark camp": { name: "mark-camp" },
  Waypoint: { name: "drop-waypoint" },
  Record: { name: "record-ride" },
  "Navigate to camp": { name: "navigate", destination: "camp" },
  "Navigate to Oldsmobile Hill": { name: "navigate", destination: "Oldsmobile Hill" },
};

export function ExternalActionControls({ services }: { services: Services }): ReactNode {
  const { clock, createUuid } = services.devices;

  function buildControls(isTrusted: boolean): Control[] {
    return Object.entries(ACTIONS_BY_LABEL).map(([label, action]) => ({
      label,
      onPress: () =>
        void handleExternalAction(services, {
          ...action,
          id: createUuid(),
          createdAtMs: clock.getNowMs(),
          isTrusted,
        }),
    }));
  }

  return (
    <>
      <ControlGroup title="Widget, control or voice" controls={buildControls(true)} />
      <ControlGroup title="Link from another app" controls={buildControls(false)} />
    </>
  );
}

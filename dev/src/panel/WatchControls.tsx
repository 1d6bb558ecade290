import { SECOND_MS } from "@slipface/shared/units";
import { WATCH_PROTOCOL_VERSION, type WatchMessage } from "@slipface/shared/watch";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import type { Simulator } from "../simulator/createSimulator";
import { generateSampleRide } from "../simulator/sampleRide";
import { deliverWatchFile } from "../standIns/watch";
import { ControlGroup } from "./ControlGroup";

const RIDE_DURATION_S = 480;

function buildRideMessage({ store, clock }: Simulator): WatchMessage {
  const points = generateSampleRide({
    start: store.getState().position,
    startTimeMs: clock.getNowMs() - RIDE_DURATION_S * SECOND_MS,
    durationS: RIDE_DURATION_S,
    directionRad: 2,
  }).map((point) => ({ ...point, t: point.t ?? 0, accuracyM: point.accuracyM ?? 0 }));
  return { version: WATCH_PROTOCOL_VERSION, id: randomUUID(), type: "ride", points };
}

export function WatchControls({ simulator }: { simulator: Simulator }): ReactNode {
  function markCamp(): void {
    const camp = { ...simulator.store.getState().position, markedAtMs: simulator.clock.getNowMs() };
    deliverWatchFile({ version: WATCH_PROTOCOL_VERSION, id: randomUUID(), type: "camp", camp });
  }

  function sendRideTwice(): void {
    const message = buildRideMessage(simulator);
    deliverWatchFile(message);
    deliverWatchFile(message);
  }

  function sendTruncatedRide(): void {
    const message = buildRideMessage(simulator);
    deliverWatchFile(message, JSON.stringify(message).slice(0, -100));
  }

  return (
    <ControlGroup
      title="Watch"
      controls={[
        {
          label: "Send a watch ride",
          onPress: () => deliverWatchFile(buildRideMessage(simulator)),
        },
        { label: "Mark camp on the watch", onPress: markCamp },
        { label: "Send a ride twice", onPress: sendRideTwice },
        { label: "Send a truncated ride", onPress: sendTruncatedRide },
      ]}
    />
  );
}

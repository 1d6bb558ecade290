import { Section, Text } from "@slipface/app/src/components/ui";
import type { Services } from "@slipface/app/src/services/types";
import { SPACING } from "@slipface/app/src/theme/tokens";
import { normalizeDegrees } from "@slipface/shared/geo";
import { HOUR_MS } from "@slipface/shared/units";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import type { Simulator } from "../simulator/createSimulator";
import { loadSampleData } from "../simulator/loadSampleData";
import { POSITION_PRESETS } from "../simulator/presets";
import { startRideToDestination, startSampleRide } from "../simulator/rideActions";
import { rideTrackFile } from "../simulator/rideTrackFile";
import type { SimulatorState } from "../simulator/simulatorStore";
import { ControlGroup, type Control } from "./ControlGroup";
import { ExternalActionControls } from "./ExternalActionControls";
import { WatchControls } from "./WatchControls";

export function SimulatorPanel({
  simulator,
  services,
}: {
  simulator: Simulator;
  services: Services;
}): ReactNode {
  const { store } = simulator;
  const state = useStore(store);

  function buildChoices<Key extends keyof SimulatorState>(
    key: Key,
    values: (SimulatorState[Key] & (string | number))[],
  ): Control[] {
    return values.map((value) => ({
      label: String(value),
      isSelected: state[key] === value,
      onPress: () => store.setState({ [key]: value }),
    }));
  }

  function buildToggle(
    label: string,
    key: "isOnline" | "isLocked" | "usesLocalApi" | "hasCompass",
  ): Control {
    return { label, isSelected: state[key], onPress: () => store.setState({ [key]: !state[key] }) };
  }

  function buildTurn(label: string, angleDeg: number): Control {
    return {
      label,
      onPress: () => store.setState({ headingDeg: normalizeDegrees(state.headingDeg + angleDeg) }),
    };
  }

  const presetControls = Object.entries(POSITION_PRESETS).map(([label, position]) => ({
    label,
    onPress(): void {
      simulator.stopRide();
      store.setState({ position });
    },
  }));

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ControlGroup title="Move to" controls={presetControls} />
      <ControlGroup
        title="Ride"
        controls={[
          { label: "Sample ride", onPress: () => startSampleRide(simulator) },
          { label: "GPX file", onPress: () => void rideTrackFile(simulator, services) },
          {
            label: "To the destination",
            onPress: () => startRideToDestination(simulator, services),
          },
          { label: "Park", onPress: simulator.stopRide },
        ]}
      />
      <ControlGroup title="Ride rate (×)" controls={buildChoices("rideRate", [1, 5, 20, 100])} />
      <ControlGroup
        title="Heading"
        controls={[
          buildTurn("Turn left", -30),
          buildTurn("Turn right", 30),
          buildToggle("Compass works", "hasCompass"),
        ]}
      />
      <ControlGroup title="GPS" controls={buildChoices("gps", ["good", "weak", "lost"])} />
      <ControlGroup
        title="Phone"
        controls={[
          buildToggle("Online", "isOnline"),
          buildToggle("Locked", "isLocked"),
          buildToggle("Local API", "usesLocalApi"),
          {
            label: "Skip 6 hours",
            onPress: () => store.setState({ clockOffsetMs: state.clockOffsetMs + 6 * HOUR_MS }),
          },
          { label: "Load sample data", onPress: () => loadSampleData(services) },
        ]}
      />
      <ControlGroup
        title="Location access"
        controls={buildChoices("locationAccess", [
          "granted",
          "approximate",
          "denied",
          "disabled",
          "undetermined",
        ])}
      />
      <ControlGroup
        title="Notifications"
        controls={buildChoices("notifications", ["granted", "denied", "undetermined"])}
      />
      <ControlGroup
        title="Answer to permission dialogs"
        controls={buildChoices("permissionAnswer", ["granted", "denied"])}
      />
      <ExternalActionControls services={services} />
      <WatchControls simulator={simulator} />
      <Section title="Log">
        <Text selectable variant="caption" color="mutedText">
          {state.log.join("\n")}
        </Text>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, padding: SPACING.md } });

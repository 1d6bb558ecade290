import { Icon, Text, Touchable } from "@slipface/app/src/components/ui";
import type { AppDependencies } from "@slipface/app/src/providers/AppContext";
import { ThemeProvider } from "@slipface/app/src/providers/ThemeProvider";
import type { Services } from "@slipface/app/src/services/types";
import { DARK_COLORS } from "@slipface/app/src/theme/colors";
import { RADIUS, SPACING } from "@slipface/app/src/theme/tokens";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { Simulator } from "../simulator/createSimulator";
import { SimulatorPanel } from "./SimulatorPanel";

interface SimulatorFrameProps {
  simulator: Simulator;
  dependenciesPromise: Promise<AppDependencies>;
  children: ReactNode;
}

function LatestLogLine({ simulator }: { simulator: Simulator }): ReactNode {
  const line = useStore(simulator.store, ({ log }) => log[0]);
  return (
    <Text variant="caption" color="mutedText" numberOfLines={1} style={styles.fill}>
      {line}
    </Text>
  );
}

/** Collapsed, the simulator is a handle on the screen's left edge. Expanded, it takes space below the app. */
export function SimulatorFrame({
  simulator,
  dependenciesPromise,
  children,
}: SimulatorFrameProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => {
    void dependenciesPromise.then((dependencies) => setServices(dependencies.services));
  }, [dependenciesPromise]);

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      <ThemeProvider isDark fontScale={1}>
        {services && !isExpanded && (
          <Touchable
            aria-label="Open simulator"
            hitSlop={{ right: SPACING.md }}
            onPress={() => setIsExpanded(true)}
            style={styles.handle}
          >
            <Icon name="tune-vertical" size={18} />
          </Touchable>
        )}
        {services && isExpanded && (
          <View style={styles.panel}>
            <Touchable
              aria-label="Close simulator"
              onPress={() => setIsExpanded(false)}
              style={styles.header}
            >
              <Text variant="bodyStrong">Simulator</Text>
              <LatestLogLine simulator={simulator} />
              <Icon name="chevron-down" />
            </Touchable>
            <SimulatorPanel simulator={simulator} services={services} />
          </View>
        )}
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  handle: {
    position: "absolute",
    top: "42%",
    justifyContent: "center",
    width: 28,
    height: 64,
    backgroundColor: DARK_COLORS.card,
    borderTopRightRadius: RADIUS.small,
    borderBottomRightRadius: RADIUS.small,
  },
  panel: { height: "36%", backgroundColor: DARK_COLORS.card },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
});

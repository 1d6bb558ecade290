import { useMemo, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../hooks/useLayout";
import { RADIUS } from "../../theme/tokens";

/** Holds a map or picture next to a panel, with the insets that remain once the panel takes an edge. */
export function SidePane({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const paneInsets = useMemo(
    // On a phone, the panel's rounded corners overlap the bottom of the pane.
    () => (isWide ? { ...insets, left: 0 } : { ...insets, bottom: RADIUS.panel }),
    [insets, isWide],
  );
  return (
    <View style={[styles.pane, style]}>
      <SafeAreaInsetsContext value={paneInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flexGrow: 1, flexBasis: 0, overflow: "hidden" } });

import { Tabs } from "expo-router/js-tabs";
import { useMemo, type ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { TabBar, TABS } from "../../components/shell/TabBar";

export function TabsLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset, so the screens above it have none.
  const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) => (
          <TabBar selectedRouteName={state.routes[state.index]?.name} insets={insets} />
        )}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}
